{% extends "layout.html" %}
{% block title %}{{ texts.deletion }}{% endblock %}
{% block content %}
<p>{{ texts.code_sent }} <strong class="identifier">{{ identifier }}</strong></p>
<form method="post" action="/delete-account/confirmation?language={{ language }}">
  <input type="hidden" name="identifier" value="{{ identifier }}" />
  <label for="code">{{ texts.code_label }}</label>
  <input id="code" name="code" required autofocus inputmode="numeric" autocomplete="one-time-code" aria-describedby="error" />
  {% include "field_error.html" %}
  <p class="summary"><strong>{{ texts.irreversible }}</strong> {{ texts.erased }}</p>
  <button>{{ texts.confirm }}</button>
  <button class="secondary" formaction="/delete-account?language={{ language }}" formnovalidate>{{ texts.resend }}</button>
</form>
{% endblock %}
