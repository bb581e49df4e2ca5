<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#92DDF6" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Fieldframe</title>
  </head>
  <body>
    <noscript>Fieldframe needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="/index.web.js"></script>
  </body>
</html>
