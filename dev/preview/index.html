<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Foyer development</title>
  </head>
  <body>
    <iframe title="Phone" src="/phone.html" width="390" height="844"></iframe>
  </body>
</html>
