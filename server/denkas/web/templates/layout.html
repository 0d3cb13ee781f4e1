{% set other_language = "en" if language == "tr" else "tr" -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Denkas</title>
    <style>{% include "styles.css" %}</style>
  </head>
  <body>
    <header>
      <span class="logo">
        <svg viewBox="0 0 32 32" aria-hidden="true">
          <path d="M5 12.5H27L20.5 6" />
          <path d="M27 19.5H5L11.5 26" />
        </svg>
        denkas
      </span>
      <a href="{% block path %}/delete-account{% endblock %}?language={{ other_language }}" lang="{{ other_language }}">{{ texts.other_language }}</a>
    </header>
    <main>
      {% block icon %}{% endblock %}
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <a href="/terms?language={{ language }}">{{ texts.terms }}</a>
      <a href="/privacy?language={{ language }}">{{ texts.privacy }}</a>
      <a href="/delete-account?language={{ language }}">{{ texts.deletion }}</a>
      <a href="mailto:{{ support_email }}">{{ support_email }}</a>
    </footer>
  </body>
</html>
