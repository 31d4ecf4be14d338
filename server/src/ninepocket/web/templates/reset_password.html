{% extends "layout.html" %}
{% from "parts.html" import field %}
{% block title %}Choose a new password{% endblock %}
{% block content %}
<form class="panel stack" method="post" action="/reset-password">
  <h1>Choose a new password</h1>
  <p class="muted">
    For <strong>{{ email }}</strong>. Use at least {{ min_length }} characters. Your devices will
    ask you to sign in again, and keep their cards.
  </p>
  <input type="hidden" name="token" value="{{ token }}">
  <input hidden readonly autocomplete="username" value="{{ email }}">
  {{ field("password", "New password", "password", "new-password", min_length=min_length) }}
  {{ field("confirmation", "Repeat new password", "password", "new-password", error=error) }}
  <button class="button">Change password</button>
</form>
{% endblock %}
