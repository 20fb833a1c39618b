<footer><a class="button primary" href="{{ return_url }}">Back to Chalkline</a></footer>
