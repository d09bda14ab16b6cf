{% extends "layout.html" %}
{% block max_width %}600px{% endblock %}
{% block content %}
<p style="margin: 0; color: #5b6b82">{{ summary }}</p>
{% for legal_name, sections in organizations %}
<h2 style="margin: 24px 0 0; padding: 10px 12px; background: #e6eef7; border-radius: 12px; color: #1a508c; font-size: 16px">{{ legal_name }}</h2>
  {% for section in sections %}
<h3 style="margin: 18px 0 6px; font-size: 12px; letter-spacing: 0.5px; text-transform: uppercase">{{ section.heading }} ({{ section.total_count }})</h3>
    {% for row in section.rows %}
<div style="padding: 10px 0; border-top: 1px solid #e2e8f0; color: #5b6b82; font-size: 13px; line-height: 20px">
<b{% if row.is_urgent %} style="color: #c62828"{% endif %}>{{ row.label }}</b>
<a href="{{ build_url(row.target) }}" style="display: block; color: #1a508c; font-size: 15px; font-weight: 600; text-decoration: none">{{ row.title }}</a>
{{ row.details }}
</div>
    {% endfor %}
    {% if section.omitted_count %}
<a href="{{ build_url(section.target) }}" style="display: block; padding: 11px 0; color: #1a508c; font-size: 14px">{{ texts.more.format(count=section.omitted_count) }}</a>
    {% endif %}
  {% endfor %}
{% endfor %}
<p style="margin: 16px 0 0; padding-top: 16px; border-top: 1px solid #e2e8f0; color: #5b6b82; font-size: 13px; line-height: 18px">
{{ texts.footnote }}
<a href="{{ unsubscribe_url }}" style="display: block; padding: 13px 0; color: #1a508c">{{ texts.unsubscribe }}</a>
</p>
{% endblock %}
