<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{% block title %}{% endblock %}</title>
<style>
  body { max-width: 32rem; margin: 0 auto; padding: 20px; background: #f4f5f7; color: #1d1719; font: 16px/1.4 system-ui; }
  h1 { font-size: 22px; }
  button, input, article { display: block; box-sizing: border-box; width: 100%; margin: 8px 0; padding: 12px; border: 1px solid #c9ccd3; border-radius: 8px; background: #fff; font: inherit; text-align: start; }
  button { cursor: pointer; }
  button.primary { border: 0; background: #14532d; color: #fff; text-align: center; }
  small { display: block; color: #555; }
  article p { margin: 4px 0; white-space: pre-line; }
</style>
<main>
  <h1>{{ self.title() }}</h1>
  {% block content %}{% endblock %}
</main>
</html>
