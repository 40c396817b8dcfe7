<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <title>{{title}}</title>
    <link rel="icon" href="/assets/icon.svg" />
    <link rel="stylesheet" href="/assets/styles.css" />
    <meta property="og:title" content="{{title}}" />
    <meta property="og:description" content="{{credit}}" />
    <link
      rel="preload"
      href="/assets/playfair-display-latin-wght-normal.woff2"
      as="font"
      crossorigin
    />
    <script type="module" src="/assets/main.js"></script>
  </head>
  <body>
    <div id="page">
      <header id="cover" class="cover">
        <div class="cover-text">
          <p class="cover-operator">{{credit}}</p>
          <h1 id="title" dir="auto">{{title}}</h1>
          <p id="cover-details" class="cover-details"></p>
        </div>
        <p id="live-badge" class="live-badge" hidden>Live</p>
      </header>
      <main>
        <noscript><p class="list-status">Turn on JavaScript to see the photos.</p></noscript>
        <div id="toolbar" class="toolbar" hidden>
          <button id="download-all" class="button primary" type="button" aria-haspopup="dialog">
            <svg class="icon" aria-hidden="true"><use href="#icon-download" /></svg>
            <span id="download-all-label">Download all</span>
          </button>
          <div id="tabs" class="tabs" role="tablist" aria-label="Album">
            <button id="photos-tab" type="button" role="tab" aria-controls="photos">Photos</button>
            <button id="clips-tab" type="button" role="tab" aria-controls="clips">Guestbook</button>
          </div>
        </div>
        <section id="photos" role="tabpanel" aria-labelledby="photos-tab"></section>
        <section id="clips" role="tabpanel" aria-labelledby="clips-tab" hidden></section>
      </main>
      <footer>
        <p>{{credit}}</p>
        <p>Anyone with this link can see the album.</p>
      </footer>
    </div>

    <!-- Ionicons, MIT licence. -->
    <svg class="sprite" aria-hidden="true">
      <symbol id="icon-download" viewBox="0 0 512 512">
        <path
          d="M336 176h40a40 40 0 0140 40v208a40 40 0 01-40 40H136a40 40 0 01-40-40V216a40 40 0 0140-40h40M176 272l80 80 80-80M256 48v288"
        />
      </symbol>
      <symbol id="icon-close" viewBox="0 0 512 512">
        <path d="M368 368L144 144M368 144L144 368" />
      </symbol>
      <symbol id="icon-back" viewBox="0 0 512 512"><path d="M328 112L184 256l144 144" /></symbol>
      <symbol id="icon-forward" viewBox="0 0 512 512"><path d="M184 112l144 144-144 144" /></symbol>
      <symbol id="icon-up" viewBox="0 0 512 512">
        <path d="M112 244l144-144 144 144M256 120v292" />
      </symbol>
      <symbol id="icon-checkmark" viewBox="0 0 512 512">
        <path d="M416 128L192 384l-96-96" />
      </symbol>
      <symbol id="icon-search" viewBox="0 0 512 512">
        <path d="M221 64a157 157 0 10157 157A157 157 0 00221 64zM338 338l110 110" />
      </symbol>
      <symbol id="icon-play" viewBox="0 0 512 512">
        <path
          fill="currentColor"
          d="M144 111v290c0 17 17 29 31 20l248-148c12-7 12-27 0-34L175 91c-14-9-31 3-31 20z"
        />
      </symbol>
    </svg>
    <script id="album-data" type="application/json">
      {{data}}
    </script>
  </body>
</html>
