{% extends "billing/base.html" %}

{% block title %}Checkout{% endblock %}

{% block content %}
  <h1>Choose <em>your plan.</em></h1>
  <p class="introduction">For {{ email }}</p>
  {% include "billing/_subscriptions.html" %}
  {% if not has_payment_provider and not promo_code.is_full_discount %}
    <p class="banner">Paid plans aren’t on sale yet. A code for a free month still works.</p>
  {% endif %}

  <form class="order" method="post" action="{% url 'checkout:page' %}">
    {% csrf_token %}
    <fieldset aria-label="Plan">
      {% for offer in offers %}
        <label class="card">
          <span class="row">
            {% include "billing/_price.html" %}
            <input type="radio" name="plan" value="{{ offer.plan.key }}" required {% if offer.plan.key == form.plan.value %}checked{% endif %} />
          </span>
          <span class="details">
            {% include "billing/_benefits.html" %}
            {% if offer.first_amount %}
              <span class="row total">
                <span>Due today</span>
                {% if promo_code %}<s class="secondary">{{ offer.monthly_amount }}</s>{% endif %}
                <strong>{{ offer.first_amount }}</strong>
              </span>
            {% endif %}
          </span>
        </label>
      {% endfor %}
    </fieldset>
    {% for error in form.plan.errors %}<small class="error" role="alert">{{ error }}</small>{% endfor %}

    <div class="field">
      <input
        name="promo_code"
        value="{{ form.promo_code.value|default:'' }}"
        maxlength="{{ form.promo_code.field.max_length }}"
        placeholder="Promo code"
        aria-label="Promo code"
        aria-invalid="{{ form.promo_code.errors|yesno:'true,false' }}"
        autocapitalize="characters"
        autocomplete="off"
        spellcheck="false"
      />
      <button class="text-button">Apply</button>
    </div>
    {% for error in form.promo_code.errors %}<small class="error" role="alert">{{ error }}</small>{% endfor %}
    {% if promo_code %}
      <small class="success" role="status">{{ promo_code.code }}: {{ promo_code.percent_off }}% off your first month</small>
    {% endif %}

    <footer>
      {% if promo_code.is_full_discount %}
        <button class="button primary" formaction="{% url 'checkout:order' %}">Start my free month</button>
        <small>No payment details needed. It ends by itself.</small>
      {% elif has_payment_provider %}
        <button class="button primary" formaction="{% url 'checkout:order' %}">Continue to payment</button>
        <small>Renews each month at the full price until you cancel.</small>
      {% endif %}
    </footer>
  </form>
{% endblock %}
