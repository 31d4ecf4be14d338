{% extends "layout.html" %}
{% from "parts.html" import mark %}
{% from "binder_card.html" import card %}
{% block title %}{{ binder.display_name }}’s binder{% endblock %}
{% block body_class %}wide{% endblock %}

{% block head %}
<link rel="stylesheet" href="/static/binder.css">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Ninepocket">
<meta property="og:title" content="{{ binder.display_name }}’s binder">
<meta property="og:description" content="{{ binder.totals.card_count | count_of('card') }} worth {{ binder.totals.value_cents | cents }}">
<meta property="og:url" content="{{ binder_url }}">
<meta property="og:image" content="{{ preview_image_url }}">
<meta name="twitter:card" content="summary">
{% endblock %}

{% block content %}
<h1><bdi>{{ binder.display_name }}</bdi>’s binder</h1>

<section class="panel summary" aria-label="Total value">
  <p class="muted small">Total value</p>
  <p class="total">{{ binder.totals.value_cents | cents }}</p>
  <p class="muted small">
    {{ binder.totals.card_count | count_of("card") }}
    {% if binder.totals.unpriced_count %}
    · {{ binder.totals.unpriced_count | count_of("card") }} unpriced
    {% endif %}
  </p>
  {% if binder.prices_as_of %}
  <p class="muted small price-time">Prices as of {{ binder.prices_as_of | utc_time }}</p>
  {% endif %}
</section>

{% if binder.totals.card_count %}
<div class="toolbar">
  <form class="search" role="search">
    <input type="search" name="q" value="{{ query.q }}" maxlength="{{ max_search_length }}" placeholder="Search this binder" aria-label="Search this binder">
    <input type="hidden" name="sort" value="{{ query.sort }}">
    <button aria-label="Search">
      <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="10" cy="10" r="6"/><path d="m14.5 14.5 6 6"/></svg>
    </button>
  </form>
  <nav class="segments" aria-label="Sort by">
    {% for sort, label in sort_labels.items() %}
    <a href="{{ query.build_link(sort=sort) }}"{% if sort == query.sort %} aria-current="true"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
</div>
{% endif %}

{% if binder.lines %}
{% if query.q %}
<p class="muted result-count">
  {{ binder.totals.match_count | count_of("result") }} for “<bdi>{{ query.q }}</bdi>” ·
  <a href="?sort={{ query.sort }}">Show all</a>
</p>
{% endif %}
<ul class="cards" aria-label="Cards">
  {% for line in binder.lines %}
  {{ card(line) }}
  {% endfor %}
</ul>
{% if binder.page_count > 1 %}
<nav class="pager" aria-label="Pages">
  {% if query.page > 1 %}
  <a class="button button-tonal" rel="prev" href="{{ query.build_link(page=query.page - 1) }}">Previous</a>
  {% else %}
  <a class="button button-tonal" role="link" aria-disabled="true">Previous</a>
  {% endif %}
  <span class="muted">Page {{ query.page | integer }} of {{ binder.page_count | integer }}</span>
  {% if query.page < binder.page_count %}
  <a class="button button-tonal" rel="next" href="{{ query.build_link(page=query.page + 1) }}">Next</a>
  {% else %}
  <a class="button button-tonal" role="link" aria-disabled="true">Next</a>
  {% endif %}
</nav>
{% endif %}
{% else %}
<section class="notice">
  {{ mark("mark-large") }}
  {% if binder.totals.card_count %}
  <h2>No cards match “<bdi>{{ query.q }}</bdi>”</h2>
  <p class="muted">Check the spelling, or try part of the name.</p>
  <a class="button button-tonal" href="?sort={{ query.sort }}">Show all cards</a>
  {% else %}
  <h2>No cards here yet</h2>
  <p class="muted">Cards appear as soon as they're added to the collection.</p>
  {% endif %}
</section>
{% endif %}
{% endblock %}
