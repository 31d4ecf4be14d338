{% extends "layout.html" %}
{% from "parts.html" import field %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<form class="panel stack" method="post" action="/delete-account">
  <h1>Delete your account</h1>
  <p class="muted">
    This removes your Ninepocket account with its cards, locations, decks, wanted list and share
    link. We'll email you a link to confirm.
  </p>
  {{ field("email", "Email", "email", "email", email, error) }}
  <button class="button">Email me a link</button>
  <p class="muted small">
    If you signed in with Apple and hid your email, use the relay address from your Apple account
    settings. You can also delete your account in the app, under Settings.
  </p>
</form>
{% endblock %}
