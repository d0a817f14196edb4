<!doctype html>
<script>
  // The browser preview cannot observe navigation inside a cross-origin frame, so it is told.
  parent.postMessage({ navigatedTo: {{ url | tojson }} }, '*');
  location.replace({{ url | tojson }});
</script>
