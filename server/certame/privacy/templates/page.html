<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Certame</title>
    <style>
      body { margin: 0; background: #f8fafc; color: #1e293b; font: 16px/24px Inter, Helvetica, Arial, sans-serif; }
      header { background: linear-gradient(90deg, #1a508c, #0d3b66); color: #ffffff; }
      h1, main { max-width: 640px; margin: 0 auto; padding: 24px 16px; }
      h1 { font-size: 24px; }
      h2 { margin: 24px 0 8px; font-size: 18px; }
    </style>
  </head>
  <body>
    <header><h1>{{ self.title() }}</h1></header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
