{% extends "base.html" %}
{% block title %}Sent SMS and e-mail{% endblock %}
{% block content %}
<p><a href="/">Refresh</a></p>
{% for message in messages %}
<article>
  <small>{{ message.channel }} to {{ message.recipient }}</small>
  <p dir="auto"><strong>{{ message.subject }}</strong></p>
  {% if message.html %}
  <iframe sandbox title="HTML part" srcdoc="{{ message.html }}" loading="lazy" style="width: 100%; height: 32rem; border: 0"></iframe>
  <details><summary>Text part</summary><p dir="auto">{{ message.text }}</p></details>
  {% else %}
  <p dir="auto">{{ message.text }}</p>
  {% endif %}
</article>
{% else %}
<p>Nothing has been sent yet.</p>
{% endfor %}
{% endblock %}
