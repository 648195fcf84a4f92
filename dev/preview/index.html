<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rooftop Radar preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame/frame.css" />
  </head>
  <body>
    <div id="frame"></div>
    <script type="module" src="./framePage.jsx"></script>
  </body>
</html>
