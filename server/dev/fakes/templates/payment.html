{% extends "base.html" %}
{% block title %}Test payment gateway{% endblock %}
{% block content %}
<article><small>Request {{ order.reference }}</small><strong>{{ order.currency }} {{ order.amount }}</strong></article>
<form method="post">
  <button name="outcome" value="pay" class="primary">Pay now</button>
  <button name="outcome" value="fail">Decline the card</button>
  <button name="outcome" value="pending">Leave it pending</button>
  <button name="outcome" value="delay">Confirm after {{ delay_seconds }} seconds</button>
  <button name="outcome" value="pay_without_callback">Charge, but send no callback</button>
</form>
{% endblock %}
