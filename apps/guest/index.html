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
    <!-- The first frame waits for the whole screen, which is laid out once rather than in pieces. -->
    <link rel="expect" href="#end" blocking="render" />
    <link rel="icon" href="./src/icon.svg" />
  </head>
  <body>
    <!--early-->
    <div id="page"><!--page--></div>
    <noscript id="end">Turn on JavaScript to claim your items.</noscript>
    <!-- prettier-ignore -->
    <script type="application/json" id="data"><!--data--></script>
    <script type="module" src="./src/main.tsx"></script>
  </body>
</html>
