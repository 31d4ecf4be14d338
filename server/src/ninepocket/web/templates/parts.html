{% macro mark(class) %}
<svg class="mark {{ class }}" viewBox="0 0 41 55.25" aria-hidden="true">
  {% for row in range(3) %}
  {% for column in range(3) %}
  <rect x="{{ column * 14.5 }}" y="{{ row * 19.25 }}" width="12" height="16.75" rx="2"{% if not (row == 1 and column == 1) %} opacity="0.25"{% endif %}/>
  {% endfor %}
  {% endfor %}
</svg>
{% endmacro %}

{% macro field(name, label, type, autocomplete, value="", error=none, min_length=none) %}
<label class="field">
  <span>{{ label }}</span>
  <input name="{{ name }}" type="{{ type }}" value="{{ value }}" autocomplete="{{ autocomplete }}" required
    {%- if min_length %} minlength="{{ min_length }}"{% endif %}
    {%- if error %} aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}>
</label>
{% if error %}
<p class="field-error" id="{{ name }}-error" role="alert">{{ error }}</p>
{% endif %}
{% endmacro %}
