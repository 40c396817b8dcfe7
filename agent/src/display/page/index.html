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
      <button id="open-guestbook">
        <svg><use href="#microphone-icon" /></svg>Guestbook
      </button>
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

    <section id="guestbook" class="screen" hidden>
      <div id="recorder-choice">
        <button id="choose-video">
          <svg><use href="#camera-icon" /></svg>
          <strong>Video</strong><span>Say it to the camera</span>
        </button>
        <button id="choose-audio">
          <svg><use href="#microphone-icon" /></svg>
          <strong>Voice</strong><span>Sound only</span>
        </button>
      </div>
      <div id="recorder-stage">
        <video id="recorder-player" disablepictureinpicture></video>
        <div id="level-meter" role="meter" aria-label="Sound level" aria-valuemax="1"></div>
        <p id="recorder-countdown" role="timer"></p>
        <div id="recorder-spinner"></div>
        <div id="recorder-icon">
          <svg><use id="recorder-icon-use" /></svg>
        </div>
        <div id="recorder-timeline">
          <button id="recorder-play" aria-label="Play">
            <svg><use href="#play-icon" /></svg>
          </button>
          <button id="recorder-pause" aria-label="Pause">
            <svg><use href="#pause-icon" /></svg>
          </button>
          <progress id="recorder-progress" aria-labelledby="recorder-time"></progress>
          <span id="recorder-time"></span>
        </div>
      </div>
      <div id="recorder-panel">
        <div id="recorder-prompt" aria-live="polite">
          <p class="eyebrow">Guestbook</p>
          <h1 id="recorder-title"></h1>
          <p id="recorder-detail"></p>
        </div>
        <div id="recorder-actions">
          <button id="recorder-primary"></button>
          <button id="recorder-secondary"></button>
          <button id="recorder-tertiary"></button>
        </div>
      </div>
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
      <symbol id="camera-icon" viewBox="0 0 24 24">
        <rect x="2.5" y="6" width="13.5" height="12" rx="2.5" />
        <path d="m16 10.5 5.5-3v9l-5.5-3" />
      </symbol>
      <symbol id="microphone-icon" viewBox="0 0 24 24">
        <rect x="9" y="2.5" width="6" height="12" rx="3" />
        <path d="M5.5 11.5a6.5 6.5 0 0 0 13 0M12 18v3.5" />
      </symbol>
      <symbol id="play-icon" viewBox="0 0 24 24"><path d="M8 5v14l11-7z" /></symbol>
      <symbol id="pause-icon" viewBox="0 0 24 24"><path d="M7 5h3v14H7zm7 0h3v14h-3z" /></symbol>
      <symbol id="heart-icon" viewBox="0 0 24 24">
        <path d="M12 20.5 4.4 13a5 5 0 0 1 7.1-7.1l.5.6.5-.6a5 5 0 0 1 7.1 7.1z" />
      </symbol>
      <symbol id="warning-icon" viewBox="0 0 24 24">
        <path d="M12 3 2.5 19.5h19zm0 6.5v4.5m0 2.7v.1" />
      </symbol>
      <symbol id="check-icon" viewBox="0 0 24 24"><path d="m4.5 13 5 5 10-12" /></symbol>
    </svg>
  </body>
</html>
