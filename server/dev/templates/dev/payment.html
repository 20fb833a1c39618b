{% extends "billing/base.html" %}

{% block title %}Test payment{% endblock %}

{% block content %}
  <h1>Test <em>payment.</em></h1>
  <p class="introduction">In production, this is the payment provider’s page. No money is taken here.</p>
  <section class="card">
    <p class="row"><span>{{ plan|title }}, first month</span> <strong>{{ amount }}</strong></p>
  </section>
  <footer>
    <form method="post">
      {% csrf_token %}
      <button class="button primary">Pay {{ amount }}</button>
    </form>
    <a class="button" href="{{ cancel_url }}">Cancel payment</a>
  </footer>
{% endblock %}
