{# Mail clients drop style sheets and SVG, so the styles are inline and the mark is a table. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ subject }}</title>
</head>
<body style="margin: 0; padding: 24px 16px; background: #F4F5F7; color: #16181D; font: 15px/22px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
  <div style="max-width: 480px; margin: 0 auto">
    <table role="presentation" cellpadding="0" cellspacing="0" style="margin-bottom: 16px">
      <tr>
        <td>
          <table role="presentation" cellpadding="0" cellspacing="1">
            {% for row in range(3) %}
            <tr>
              {% for column in range(3) %}
              <td style="width: 6px; height: 8px; border-radius: 1px; background: {{ '#1268BB' if row == 1 and column == 1 else '#BBD2E8' }}"></td>
              {% endfor %}
            </tr>
            {% endfor %}
          </table>
        </td>
        <td style="padding-left: 10px; font-size: 19px; font-weight: 700">Ninepocket</td>
      </tr>
    </table>
    <div style="padding: 24px; border-radius: 12px; background: #FFFFFF">
      <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 28px">{{ subject }}</h1>
      <p style="margin: 0">{{ body }}</p>
      {% if action_url is defined %}
      <p style="margin: 24px 0">
        <a href="{{ action_url }}" style="display: inline-block; padding: 13px 24px; border-radius: 12px; background: #1268BB; color: #FFFFFF; font-weight: 600; text-decoration: none">{{ action_label }}</a>
      </p>
      <p style="margin: 0; color: #5F6672; font-size: 13px; line-height: 18px">
        Or paste this address into your browser:<br>
        <span style="word-break: break-all">{{ action_url }}</span>
      </p>
      {% endif %}
    </div>
    <p style="margin: 16px 0 0; color: #5F6672; font-size: 13px; line-height: 18px">{{ footnote }}</p>
  </div>
</body>
</html>
