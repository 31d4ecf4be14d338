{% macro card(line) %}
<li class="card">
  {# The frame shows while the image loads, and when it is missing or fails. #}
  <div class="card-picture" aria-hidden="true">
    <div class="frame tint-{{ line.colors | tint }}">
      <div class="frame-title">{{ line.name }}</div>
      <div class="frame-art">
        {% for symbol in line.mana_cost | mana_symbols %}
        <span class="mana tint-{{ symbol | tint }}">{{ symbol }}</span>
        {% endfor %}
      </div>
      <div class="frame-type">{{ line.type_line }}</div>
    </div>
    {% if line.image_url %}
    <img src="{{ line.image_url }}" alt="" loading="lazy">
    {% endif %}
  </div>
  <h2 class="card-name">{{ line.name }}</h2>
  <p class="muted small">
    <span title="{{ line.set_name }}">{{ line.set_code | upper }} #{{ line.collector_number }}</span>
    · <abbr title="{{ line.condition | condition_label }}">{{ line.condition }}</abbr>
    {% if line.language != "en" %}
    · {{ line.language | upper }}
    {% endif %}
    {% if line.finish != "nonfoil" %}
    <span class="badge badge-{{ line.finish }}">{{ line.finish | capitalize }}</span>
    {% endif %}
  </p>
  <p class="card-value">
    <strong>{{ line.value_cents | cents }}</strong>
    <span class="muted small">
      {% if line.quantity > 1 and line.unit_cents is not none %}
      {{ line.quantity | integer }} × {{ line.unit_cents | cents }}
      {% else %}
      {{ line.quantity | count_of("copy", "copies") }}
      {% endif %}
    </span>
  </p>
</li>
{% endmacro %}
