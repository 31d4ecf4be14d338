{% from "parts.html" import mark %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex, nofollow">
  <title>{% block title %}{% endblock %} · Ninepocket</title>
  <link rel="icon" href="/static/icon.svg" type="image/svg+xml">
  <link rel="stylesheet" href="/static/site.css">
  {% block head %}{% endblock %}
</head>
<body id="app" class="{% block body_class %}narrow{% endblock %}">
  <header class="brand">{{ mark("mark-small") }} Ninepocket</header>
  <main>
    {% block content %}{% endblock %}
  </main>
  <footer>
    <nav aria-label="About Ninepocket">
      <a href="/privacy">Privacy</a>
      <a href="/delete-account">Delete an account</a>
    </nav>
    <p>
      Ninepocket is unofficial Fan Content permitted under the Fan Content Policy. Not
      approved/endorsed by Wizards. Portions of the materials used are property of Wizards of the
      Coast. ©Wizards of the Coast LLC.
    </p>
  </footer>
</body>
</html>
