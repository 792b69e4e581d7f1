<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#081624" />
    <title>Porchlight</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #081624;
      }
      #root {
        display: flex;
        user-select: none;
      }
    </style>
  </head>
  <body>
    <noscript>Porchlight needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
