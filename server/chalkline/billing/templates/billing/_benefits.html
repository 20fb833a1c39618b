<span class="benefits">
  {% for benefit in offer.benefits %}<span>{{ benefit }}</span>{% endfor %}
</span>
