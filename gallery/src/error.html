<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <title>The album didn’t load</title>
    <link rel="icon" href="/assets/icon.svg" />
    <link rel="stylesheet" href="/assets/styles.css" />
  </head>
  <body>
    <main class="notice">
      <div class="prints" aria-hidden="true"><i></i><i></i><i></i></div>
      <h1>The album didn’t load</h1>
      <p>Something went wrong on our side. Please try again in a minute.</p>
      <a class="button primary" href="">Try again</a>
    </main>
  </body>
</html>
