<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#FF8A3C" />
    <meta
      name="description"
      content="Send songs to the DJ, live at the venue." />
    <title>Live Requests</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <div id="root">
      <div class="splash">
        <img src="/favicon.svg" alt="" width="72" height="72" />
        Live Requests
        <noscript>Turn on JavaScript to join in.</noscript>
      </div>
    </div>
  </body>
</html>
