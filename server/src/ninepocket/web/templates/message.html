{% extends "layout.html" %}
{% from "parts.html" import mark %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<section class="panel notice">
  {{ mark("mark-large") }}
  <h1>{{ title }}</h1>
  <p class="muted">{{ message }}</p>
</section>
{% endblock %}
