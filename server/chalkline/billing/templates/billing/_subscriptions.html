{% for subscription in subscriptions %}
  <section class="card summary">
    <div>
      <p class="overline">Your subscription</p>
      <h2 class="heading">{{ subscription.plan_name }}</h2>
    </div>
    {% with end_date=subscription.period_ends_at|date:"j F Y" %}
      {% if not subscription.is_renewing %}
        <p class="secondary">Ends on {{ end_date }}. Everything you logged stays.</p>
      {% elif subscription.has_period_ended %}
        <p class="secondary">We’re waiting for the payment that was due on {{ end_date }}.</p>
      {% else %}
        <p class="secondary">Renews on {{ end_date }}. If you cancel, it stays yours until then.</p>
      {% endif %}
    {% endwith %}
    {% if subscription.is_purchased %}
      <form method="post">
        {% csrf_token %}
        {% if subscription.is_renewing %}
          <button class="button" formaction="{% url 'checkout:cancel' subscription.id %}">Cancel subscription</button>
        {% else %}
          <button class="button primary" formaction="{% url 'checkout:resume' subscription.id %}">Resume subscription</button>
        {% endif %}
      </form>
    {% endif %}
  </section>
{% endfor %}
