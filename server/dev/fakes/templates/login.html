{% extends "base.html" %}
{% block title %}Test sign-in ({{ provider | capitalize }}){% endblock %}
{% block content %}
<form method="post">
  {% for login in logins %}
  <button name="email" value="{{ login.email }}">{{ login.full_name }} <small>{{ login.description }}</small></button>
  {% endfor %}
</form>
<form method="post">
  <label>Another e-mail address <input name="email" type="email" required></label>
  <button class="primary">Sign in</button>
</form>
<form method="post"><button>Cancel</button></form>
{% endblock %}
