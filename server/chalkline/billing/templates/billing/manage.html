{% extends "billing/base.html" %}

{% block title %}Your subscription{% endblock %}

{% block content %}
  <h1>Manage <em>your plan.</em></h1>
  <p class="introduction">For {{ email }}</p>
  {% include "billing/_subscriptions.html" %}
  {% for offer in offers %}
    {% if purchased_subscription.is_renewing and offer.monthly_amount and offer.plan.key != purchased_subscription.plan %}
      <form class="card" method="post" action="{% url 'checkout:change' %}">
        {% csrf_token %}
        <div class="row">{% include "billing/_price.html" %}</div>
        {% include "billing/_benefits.html" %}
        <button class="button" name="plan" value="{{ offer.plan.key }}">Switch to {{ offer.plan.name }}</button>
        <small>Starts now. The difference for this month is charged or credited.</small>
      </form>
    {% endif %}
  {% endfor %}
  {% include "billing/_return.html" %}
{% endblock %}
