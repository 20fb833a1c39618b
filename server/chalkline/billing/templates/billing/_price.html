<span class="heading">{{ offer.plan.name }}</span>
{% if offer.monthly_amount %}
  <span><strong>{{ offer.monthly_amount }}</strong> <small>a month</small></span>
{% endif %}
