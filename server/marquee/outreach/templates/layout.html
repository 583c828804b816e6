<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow, noarchive">
<meta name="color-scheme" content="dark">
<link rel="icon" href="data:,">
<title>{% block title %}{% endblock %} · Marquee</title>
<style>{% include "share.css" %}</style>
</head>
<body>
<header class="brand"><span aria-hidden="true">&#10022;</span> Marquee</header>
{% block content %}{% endblock %}
</body>
</html>
