<!doctype html>
<title>Back to Chalkline</title>
<script>
  // The browser preview opens the checkout in a pop-up window, and has no URL scheme.
  if (window.opener) window.close();
  else location.replace('{{ app_url|escapejs }}');
</script>
