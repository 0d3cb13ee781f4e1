{% extends "layout.html" %}
{% block title %}{{ texts.deletion }}{% endblock %}
{% block content %}
<p>{{ texts.deletion_introduction }}</p>
<form method="post" action="/delete-account?language={{ language }}">
  <label for="identifier">{{ texts.identifier_label if is_phone_accepted else texts.email_label }}</label>
  <input id="identifier" name="identifier" value="{{ identifier }}" required inputmode="email" autocomplete="username" autocapitalize="none" spellcheck="false" aria-describedby="error" />
  {% include "field_error.html" %}
  <button>{{ texts.send_code }}</button>
</form>
<h2>{{ texts.erased_title }}</h2>
<p>{{ texts.erased }}</p>
<h2>{{ texts.kept_title }}</h2>
<p>{{ texts.kept }}</p>
{% endblock %}
