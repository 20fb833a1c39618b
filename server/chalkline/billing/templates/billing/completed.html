{% extends "billing/base.html" %}

{% block title %}Thank you{% endblock %}

{% block content %}
  <h1>You’re on <em>{{ offer.plan.name }}.</em></h1>
  <p class="introduction">Thank you. You can manage it in Settings.</p>
  <section class="card summary">
    <p class="overline">Ready to use</p>
    {% include "billing/_benefits.html" %}
  </section>
  {% include "billing/_return.html" %}
{% endblock %}
