<!doctype html>
<title>Signing in</title>
