{% extends "layout.html" %}
{% block content %}
<p style="margin: 0 0 24px">{{ message }}</p>
<a href="{{ url }}" style="display: block; padding: 14px; background: #1a508c; border-radius: 12px; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{ action_label }}</a>
<p style="margin: 24px 0 0; color: #5b6b82; font-size: 13px; line-height: 18px">{{ footnote }}</p>
{% endblock %}
