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
    <style>
      #too-old {
        position: fixed;
        top: 0;
        right: 0;
        bottom: 0;
        left: 0;
        z-index: 1;
        padding: 24px;
        background: #fff;
        color: #003a60;
        font: 18px/1.4 sans-serif;
      }
      /* This property came in the very versions that the app is built for. */
      @supports (accent-color: auto) {
        #too-old {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Fieldframe needs JavaScript.</noscript>
    <div id="too-old">
      <p>
        This browser is too old for Fieldframe. Update it, or use another: Chrome 93, Safari 15.4
        (iOS 15.4), Firefox 92, or later.
      </p>
      <p lang="fr">
        Ce navigateur est trop ancien pour Fieldframe. Mettez-le à jour, ou utilisez-en un
        autre&nbsp;: Chrome 93, Safari 15.4 (iOS 15.4), Firefox 92, ou plus récent.
      </p>
    </div>
    <div id="root"></div>
    <script type="module" src="/index.web.js"></script>
  </body>
</html>
