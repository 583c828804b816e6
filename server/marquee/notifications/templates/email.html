<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #181727; color: #ffffff; font-family: Poppins, -apple-system, 'Segoe UI', Roboto, sans-serif">
    <div style="max-width: 480px; margin: 0 auto">
      <p style="margin: 0 0 20px; font-size: 20px; font-weight: 700"><span style="color: #f3c44b">&#10022;</span> Marquee</p>
      <div style="padding: 28px 24px; border: 1px solid #34364a; border-radius: 28px">
        <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 1.3">{{ content.heading }}</h1>
        {% for paragraph in content.paragraphs %}
        <p style="margin: 0 0 14px; font-size: 15px; line-height: 1.55; color: #d6d6de">{{ paragraph }}</p>
        {% endfor %}
        {% if content.code %}
        <p style="margin: 20px 0 0; padding: 16px; border-radius: 14px; background: #262748; font-size: 26px; font-weight: 700; letter-spacing: 4px; text-align: center">{{ content.code }}</p>
        {% endif %}
        {% if content.action %}
        <a href="{{ content.action.url }}" style="display: block; margin-top: 20px; padding: 15px; border-radius: 14px; background: #5d3eda; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{ content.action.label }}</a>
        {% endif %}
      </div>
      <p style="margin: 20px 8px 0; font-size: 12px; line-height: 1.5; color: #b0b0b0">{{ content.footer or "Get seen for what you do best." }}</p>
    </div>
  </body>
</html>
