{% extends "layout.html" %}
{% block title %}Privacy{% endblock %}
{% block content %}
<article class="panel prose">
  <h1>Privacy</h1>
  <p>Ninepocket keeps what it needs to sync your collection. It doesn't sell your data or track you.</p>

  <h2>What we store</h2>
  <ul>
    <li>Your email, display name and a hash of your password, or the identifier and token that Apple gives us if you sign in with Apple.</li>
    <li>Your cards, with their notes, locations and purchase prices, and your decks and wanted list.</li>
    <li>Your collection's value over time, and your share link if you made one.</li>
  </ul>
  <p>Everything is encrypted in transit. We email you only when you ask for a link.</p>

  <h2>The camera</h2>
  <p>Cards are read on your phone. No picture leaves it.</p>

  <h2>Shared binders</h2>
  <p>
    Sharing is off until you turn it on. Anyone with the link then sees your display name, cards and
    their value, but never your email, notes, locations or purchase prices. Turning sharing off ends
    the link at once.
  </p>

  <h2>Who else is involved</h2>
  <ul>
    <li>Card pictures load from the card catalogue's image host, which sees your IP address.</li>
    <li>If the app crashes, it sends a technical report to Firebase Crashlytics, without your email or password.</li>
    <li>Ads come from our own server, and aren't chosen from anything about you.</li>
  </ul>

  <h2>Your choices</h2>
  <p>
    Export your collection from the app at any time. Delete your account in Settings or
    <a href="/delete-account">on the web</a>: your data is removed from our server at once, and from
    backups as they expire.
  </p>
  {% if contact_email %}
  <p>Questions? Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
  {% endif %}
</article>
{% endblock %}
