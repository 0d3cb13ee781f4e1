{% if error_message %}<p id="error" class="error" role="alert">{{ error_message }}</p>{% endif %}
