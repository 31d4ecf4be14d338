{% extends "layout.html" %}
{% block title %}Delete this account?{% endblock %}
{% block content %}
<form class="panel stack" method="post" action="/delete-account/confirm">
  <h1>Delete this account?</h1>
  <p class="muted">
    <strong>{{ email }}</strong> and its cards, locations, decks, wanted list and share link will be
    deleted, and its devices signed out.
  </p>
  <p class="warning">This can't be undone. To keep a copy, export your collection in the app first.</p>
  <input type="hidden" name="token" value="{{ token }}">
  <button class="button button-destructive">Delete account and data</button>
  <p class="muted small">Changed your mind? Close this page and nothing will be deleted.</p>
</form>
{% endblock %}
