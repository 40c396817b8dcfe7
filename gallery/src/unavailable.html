<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <title>Album unavailable</title>
    <link rel="icon" href="/assets/icon.svg" />
    <link rel="stylesheet" href="/assets/styles.css" />
  </head>
  <body>
    <main class="notice">
      <div class="prints" aria-hidden="true"><i></i><i></i><i></i></div>
      <h1>Album unavailable</h1>
      <p>
        This link may have expired or been switched off. Ask the person who shared it for a new one.
      </p>
    </main>
  </body>
</html>
