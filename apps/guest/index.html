<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#2D6A4F" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="description" content="Tap what you had and see your share, with tax and tip." />
    <title>Split the bill</title>
    <link rel="icon" href="./src/icon.svg" />
  </head>
  <body>
    <div id="page"></div>
    <noscript>Turn on JavaScript to claim your items.</noscript>
    <!-- prettier-ignore -->
    <script type="application/json" id="bill"><!--bill--></script>
    <script type="module" src="./src/main.tsx"></script>
  </body>
</html>
