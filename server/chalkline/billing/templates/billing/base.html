{% load static %}<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Chalkline</title>
    <link rel="icon" href="{% static 'billing/logo.svg' %}" />
    <link rel="stylesheet" href="{% static 'billing/theme.css' %}" />
    <link rel="stylesheet" href="{% static 'billing/checkout.css' %}" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <img src="{% static 'billing/logo.svg' %}" alt="" width="34" height="34" />
      <span class="heading">Chalkline</span>
      {% if return_url %}<a class="text-button" href="{{ return_url }}">Done</a>{% endif %}
    </header>
    <main>
      {% for message in messages %}
        <p class="banner {{ message.level_tag }}" role="alert">{{ message }}</p>
      {% endfor %}
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
