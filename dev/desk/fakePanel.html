<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Flagfall API fake</title>
    <link rel="stylesheet" href="desk.css" />
    <script type="module" src="fakePanel.js"></script>
  </head>
  <body></body>
</html>
