{% extends "billing/base.html" %}

{% block title %}Confirming your payment{% endblock %}

{% block head %}<meta http-equiv="refresh" content="3" />{% endblock %}

{% block content %}
  <h1>Confirming <em>your payment.</em></h1>
  <p class="introduction" role="status">
    This usually takes a few seconds. You can go back to the app: {{ offer.plan.name }} starts as soon as the payment is confirmed.
  </p>
  {% include "billing/_return.html" %}
{% endblock %}
