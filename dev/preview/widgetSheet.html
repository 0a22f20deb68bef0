<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Goldwick widget sheet</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./widgetSheet/widgetSheet.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./widgetSheet/main.tsx"></script>
  </body>
</html>
