<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/favicon.png" />
    <title>Tarn</title>
  </head>
  <body style="margin-top: 40vh; font-family: system-ui, sans-serif; text-align: center">
    <p>Tarn is open in another tab.</p>
    <a href="/">Use it here</a>
  </body>
</html>
