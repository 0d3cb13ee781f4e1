{% extends "layout.html" %}
{% block title %}{{ texts.deleted_title if had_account else texts.no_account_title }}{% endblock %}
{% block icon %}
{% if had_account %}
<svg class="success" viewBox="0 0 64 64" aria-hidden="true"><path d="M21 33L29 41L43 25" /></svg>
{% endif %}
{% endblock %}
{% block content %}
{% if had_account %}
<p>{{ texts.deleted }}</p>
{% else %}
<p>{{ texts.no_account }}</p>
<p><a href="/delete-account?language={{ language }}">{{ texts.try_another }}</a></p>
{% endif %}
{% endblock %}
