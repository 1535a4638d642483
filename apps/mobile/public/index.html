<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#28785A" media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#2D6A4F" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
    <script>
      // A browser takes a while over its first use of these. Here that overlaps the download.
      try {
        (1e4).toLocaleString();
        new Date().toLocaleDateString();
        localStorage.getItem('');
      } catch {}
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: rgb(var(--page));
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: rgb(var(--brand));
      }
      #root:empty::after {
        content: 'Receipt Splitting';
        margin: auto;
        color: #fff;
        font: bold 24px sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Receipt Splitting needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
