<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ title }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f8fafc; font-family: Inter, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: {% block max_width %}480px{% endblock %}; background: #ffffff; border: 1px solid #e2e8f0; border-radius: 16px">
      <tr>
        <td style="padding: 24px; background: #1a508c; border-radius: 15px 15px 0 0; color: #ffffff; font-size: 24px; font-weight: 700">
          Certame<span style="color: #ecad0d">.</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; color: #1e293b; font-size: 15px; line-height: 22px; overflow-wrap: anywhere">
          <h1 style="margin: 0 0 12px; font-size: 20px; line-height: 26px">{{ title }}</h1>
          {% block content %}{% endblock %}
        </td>
      </tr>
    </table>
  </body>
</html>
