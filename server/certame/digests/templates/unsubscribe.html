{% extends "layout.html" %}
{% block content %}
<p style="margin: 0">{{ message }}</p>
{% if action_label %}
<form method="post">
  <button style="width: 100%; margin-top: 24px; padding: 14px; background: #1a508c; border: 0; border-radius: 12px; color: #ffffff; font: inherit; font-weight: 600">{{ action_label }}</button>
</form>
{% endif %}
{% endblock %}
