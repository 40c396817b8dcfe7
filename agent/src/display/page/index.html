<!doctype html>
<html lang="en" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Boothline display</title>
    <link rel="stylesheet" href="page.css" />
    <script src="page.js" defer></script>
  </head>
  <body>
    <section id="guestBar" class="screen" hidden>
      <p id="counter"><strong id="counter-value"></strong><span id="counter-label"></span></p>
      <button class="pad-button" data-pin="shutdown" aria-label="Shut down">
        <svg><use href="#power-icon" /></svg>
      </button>
      <button class="pad-button" data-pin="staff" aria-label="Staff">
        <svg><use href="#key-icon" /></svg>
      </button>
    </section>

    <section id="lock" class="screen" hidden>
      <div class="photo-strips" aria-hidden="true">
        <div><i></i><i></i><i></i></div>
        <div><i></i><i></i><i></i></div>
      </div>
      <img id="lock-image" alt="" hidden />
      <div id="lock-caption">
        <h1 id="lock-title" dir="auto"></h1>
        <p id="lock-detail"></p>
      </div>
      <button class="pad-button" data-pin="shutdown" aria-label="Shut down">
        <svg><use href="#power-icon" /></svg>
      </button>
      <button class="pad-button" data-pin="staff" aria-label="Staff">
        <svg><use href="#key-icon" /></svg>
      </button>
    </section>

    <section id="message" class="screen" role="alert" hidden>
      <img id="message-image" alt="" hidden />
      <div id="message-box"><p id="message-text" dir="auto"></p></div>
      <p class="hint">Tap anywhere to close</p>
    </section>

    <section id="pinPad" class="screen" hidden>
      <div id="pin-entry">
        <div class="prompt">
          <h1 id="pin-title"></h1>
          <p id="pin-status" role="status"></p>
          <p id="pin-dots" role="img"></p>
          <button id="cancel-pin" class="text-button">Cancel</button>
        </div>
        <fieldset id="keypad" aria-label="PIN">
          <button value="1">1</button>
          <button value="2">2</button>
          <button value="3">3</button>
          <button value="4">4</button>
          <button value="5">5</button>
          <button value="6">6</button>
          <button value="7">7</button>
          <button value="8">8</button>
          <button value="9">9</button>
          <button value="Backspace" aria-label="Delete">
            <svg><use href="#delete-icon" /></svg>
          </button>
          <button value="0">0</button>
          <button id="submit-pin" value="Enter" aria-label="Confirm">
            <svg><use href="#check-icon" /></svg>
          </button>
        </fieldset>
      </div>
      <div id="staff-menu" class="notice" hidden>
        <svg><use href="#check-icon" /></svg>
        <h1>The booth is unlocked</h1>
        <p id="unlock-detail"></p>
        <div class="actions">
          <button id="open-setup">Open setup</button>
          <button id="close-staff-menu" class="primary">Done</button>
        </div>
      </div>
    </section>

    <section id="shuttingDown" class="screen notice" role="status" hidden>
      <svg><use href="#power-icon" /></svg>
      <h1>Shutting down</h1>
      <p>Wait for the screen to turn off before you unplug the booth.</p>
    </section>

    <svg hidden>
      <symbol id="power-icon" viewBox="0 0 24 24">
        <path d="M12 3v9M7 6a8.2 8.2 0 1 0 10 0" />
      </symbol>
      <symbol id="key-icon" viewBox="0 0 24 24">
        <circle cx="15.5" cy="8.5" r="4.5" />
        <path d="m12.3 11.7-8.3 8.3m1.5-1.5 2.2 2.2m.8-5.2 2.2 2.2" />
      </symbol>
      <symbol id="delete-icon" viewBox="0 0 24 24">
        <path d="M8 5h12a1.5 1.5 0 0 1 1.5 1.5v11a1.5 1.5 0 0 1-1.5 1.5H8l-6-7zm3 4 6 6m0-6-6 6" />
      </symbol>
      <symbol id="check-icon" viewBox="0 0 24 24"><path d="m4.5 13 5 5 10-12" /></symbol>
    </svg>
  </body>
</html>
