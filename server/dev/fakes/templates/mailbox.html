{% extends "base.html" %}
{% block title %}Sent SMS and e-mail{% endblock %}
{% block content %}
<meta http-equiv="refresh" content="3">
{% for message in messages %}
<article>
  <small>{{ message.channel }} to {{ message.recipient }}</small>
  <p dir="auto"><strong>{{ message.subject }}</strong></p>
  <p dir="auto">{{ message.text }}</p>
</article>
{% else %}
<p>Nothing has been sent yet.</p>
{% endfor %}
{% endblock %}
