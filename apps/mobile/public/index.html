<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#141511" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; background: #141511; }
      #root { display: flex; }
    </style>
    <!-- The content policy forbids eval, which zod would otherwise try. -->
    <script>globalThis.__zod_globalConfig = { jitless: true }</script>
  </head>
  <body>
    <noscript>Cargo Booking needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
