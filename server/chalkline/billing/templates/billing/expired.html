{% extends "billing/base.html" %}

{% block title %}Link expired{% endblock %}

{% block content %}
  <h1>This link <em>has expired.</em></h1>
  <p class="introduction">Go back to the app and choose Manage subscription in Settings for a new one.</p>
  {% include "billing/_return.html" %}
{% endblock %}
