{% extends "layout.html" %}
{% block title %}{{ texts.deleted_title if had_account else texts.no_account_title }}{% endblock %}
{% block content %}
{% if had_account %}
<p>{{ texts.deleted }}</p>
{% else %}
<p>{{ texts.no_account }}</p>
<p><a href="/delete-account?language={{ language }}">{{ texts.try_another }}</a></p>
{% endif %}
{% endblock %}
