<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#086547" />
    <title>Beckon</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #086547;
      }
      #root {
        display: flex;
      }
      noscript {
        color: #ffffff;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to show the alert board.</noscript>
    <div id="root"></div>
  </body>
</html>
