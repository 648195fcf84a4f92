<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file:; style-src 'self' file:; font-src 'self' file:; base-uri 'none'; form-action 'none'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover"
    />
    <meta name="color-scheme" content="dark" />
    <title>Rooftop Radar</title>
    <link rel="stylesheet" href="index.css" />
  </head>
  <body>
    <div id="map"></div>
    <div id="overlay">
      <canvas id="background"></canvas>
      <canvas id="foreground"></canvas>
    </div>
    <div id="attribution"></div>
    <script src="index.js"></script>
  </body>
</html>
