{% extends "layout.html" %}
{% block title %}{{ view.display_name }}{% endblock %}

{% macro show_media(item) %}
{% set url = token ~ "/media/" ~ item.id %}
<figure>
  {% if item.kind == "video" %}
  <video controls playsinline preload="none" src="{{ url }}" poster="{{ url }}?variant=poster" aria-label="{{ item.title }}"></video>
  {% elif item.kind == "image" %}
  <a href="{{ url }}"><img loading="lazy" src="{{ url }}?variant=poster" alt="{{ item.title }}"></a>
  {% elif item.kind == "audio" %}
  <div class="tile"><audio controls preload="none" src="{{ url }}" aria-label="{{ item.title }}"></audio></div>
  {% else %}
  <a class="tile" href="{{ url }}">Open PDF</a>
  {% endif %}
  <figcaption>{{ join_details(item.title, item.duration_sec and format_duration(item.duration_sec)) }}</figcaption>
</figure>
{% endmacro %}

{% macro show_row(lead, aside, detail="") %}
<li><span>{{ lead }}{% if detail %}<small>{{ detail }}</small>{% endif %}</span><span class="aside">{{ aside }}</span></li>
{% endmacro %}

{% block content %}
<main>
  <section class="hero">
    {% if view.featured_media %}{{ show_media(view.featured_media) }}{% endif %}
    <div class="summary">
      <div class="identity">
        {% if view.photo %}<img src="{{ token }}/media/{{ view.photo.id }}?variant=poster" alt="">{% endif %}
        <div>
          <h1>{{ view.display_name }}</h1>
          <p class="muted">{{ join_details(view.discipline_label, view.location) }}</p>
          {% if view.school_name %}<p class="muted">{{ view.school_name }}</p>{% endif %}
        </div>
      </div>
      {% if view.position_or_focus %}
      <ul class="chips">{% for position in view.position_or_focus %}<li>{{ position }}</li>{% endfor %}</ul>
      {% endif %}
      <ul class="figures">
        {% if view.grad_year %}<li><b>{{ view.grad_year }}</b>Class</li>{% endif %}
        {% if view.gpa is not none %}<li><b>{{ "%.2f" | format(view.gpa) }}</b>GPA / {{ view.gpa_scale }}.0</li>{% endif %}
        {% for stat in view.featured_stats %}<li><b>{{ stat.value }}</b>{{ stat.label }}</li>{% endfor %}
      </ul>
      {% if view.bio %}<p class="bio">{{ view.bio }}</p>{% endif %}
    </div>
  </section>

  {% if gallery %}
  <section class="gallery" aria-label="Gallery">{% for item in gallery %}{{ show_media(item) }}{% endfor %}</section>
  {% endif %}

  <div class="details">
    {% for season, lines in group_stats_by_season(view).items() %}
    <section class="card"><h2>{{ season or "Stats" }}</h2>
      <ul>{% for line in lines %}{{ show_row(line.label, line.value) }}{% endfor %}</ul>
    </section>
    {% endfor %}
    {% if view.credits %}
    <section class="card"><h2>Credits</h2>
      <ul>{% for credit in view.credits %}{{ show_row(credit.role, credit.year, credit.production) }}{% endfor %}</ul>
    </section>
    {% endif %}
    {% if view.test_scores %}
    <section class="card"><h2>Test scores</h2>
      <ul>{% for test in view.test_scores %}{{ show_row(test.name, test.score) }}{% endfor %}</ul>
    </section>
    {% endif %}
    {% if view.awards %}
    <section class="card"><h2>Awards</h2>
      <ul>{% for award in view.awards %}{{ show_row(award.title, award.year) }}{% endfor %}</ul>
    </section>
    {% endif %}
    {% if view.upcoming_events %}
    <section class="card"><h2>Coming up</h2>
      <ul>{% for event in view.upcoming_events %}{{ show_row(event.title, format_date(event.starts_at.astimezone(time_zone))) }}{% endfor %}</ul>
    </section>
    {% endif %}
    {% if view.film_links %}
    <section class="card"><h2>More to watch</h2>
      <ul>{% for link in view.film_links %}<li><a href="{{ link.url }}" target="_blank" rel="noopener noreferrer nofollow">{{ link.title }}</a><span class="aside">{{ link.host }}</span></li>{% endfor %}</ul>
    </section>
    {% endif %}
  </div>
</main>
<footer>Shared privately with you. Please don't forward this link. To get in touch, reply to the student's email or join Marquee as a verified recruiter.</footer>
{% endblock %}
