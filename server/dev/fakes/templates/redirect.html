<!doctype html>
<script>
  // The browser preview cannot observe navigation inside a cross-origin frame, so post a message.
  parent.postMessage({ navigatedTo: {{ url | tojson }} }, '*');
  location.replace({{ url | tojson }});
</script>
