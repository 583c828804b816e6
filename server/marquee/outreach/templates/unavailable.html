{% extends "layout.html" %}
{% block title %}Link unavailable{% endblock %}
{% block content %}
<main class="card notice">
  <h1>This link is no longer available</h1>
  <p class="muted">It may have expired or been turned off. Ask the student for a new one.</p>
</main>
{% endblock %}
