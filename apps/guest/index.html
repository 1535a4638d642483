<!doctype html>
<html lang="<!--language-->">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#2D6A4F" />
    <meta name="format-detection" content="telephone=no" />
    <!--head-->
    <!--script-->
    <!-- The first frame waits for the whole screen, which is laid out once rather than in pieces. -->
    <link rel="expect" href="#end" blocking="render" />
    <!--styles-->
  </head>
  <body>
    <!--early-->
    <!-- prettier-ignore -->
    <script type="application/json" id="taps"><!--taps--></script>
    <div id="page"><!--page--></div>
    <noscript id="end"><!--noScript--></noscript>
    <!-- prettier-ignore -->
    <script type="application/json" id="data"><!--data--></script>
  </body>
</html>
