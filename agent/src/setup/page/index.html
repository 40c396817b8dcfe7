<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Boothline setup</title>
    <link rel="icon" href="icon.svg" />
    <link rel="stylesheet" href="page.css" />
    <script src="page.js" defer></script>
  </head>
  <body>
    <header>
      <p class="brand"><img src="icon.svg" alt="" width="44" height="44" />Boothline</p>
      <p class="tagline">Every booth, in your pocket.</p>
      <p id="version"></p>
    </header>

    <main>
      <p id="notice" class="notice" role="alert" hidden></p>

      <section id="restricted-view" hidden>
        <h1>Staff only</h1>
        <p id="restriction" class="lead"></p>
        <form id="unlock-form" class="card" autocomplete="off" novalidate>
          <div class="field">
            <label for="pin">Staff PIN</label>
            <input
              id="pin"
              name="pin"
              type="password"
              inputmode="numeric"
              autocomplete="off"
              aria-describedby="pin-error"
            />
            <p id="pin-error" class="error" data-error="pin"></p>
          </div>
          <p class="error" data-error="form" role="alert"></p>
          <div class="actions">
            <button type="submit">Unlock</button>
          </div>
        </form>
      </section>

      <section id="pair-view" hidden>
        <h1>Pair this booth</h1>
        <p class="lead">In the Boothline app, open Fleet and tap Add Booth to get a code.</p>
        <form id="pair-form" class="card" autocomplete="off" spellcheck="false" novalidate>
          <div class="field">
            <label for="server-url">Server address</label>
            <input
              id="server-url"
              name="serverUrl"
              inputmode="url"
              placeholder="https://"
              aria-describedby="server-url-error"
            />
            <p id="server-url-error" class="error" data-error="serverUrl"></p>
          </div>
          <div class="field">
            <label for="code">Pairing code</label>
            <input
              id="code"
              name="code"
              autocapitalize="characters"
              aria-describedby="code-error"
            />
            <p id="code-error" class="error" data-error="code"></p>
          </div>
          <div class="field">
            <label for="name">Booth name</label>
            <input
              id="name"
              name="name"
              placeholder="For example, Mirror 1"
              aria-describedby="name-error"
            />
            <p id="name-error" class="error" data-error="name"></p>
          </div>
          <div class="field">
            <label for="software">Booth software</label>
            <input
              id="software"
              name="softwarePath"
              aria-describedby="software-error software-hint"
            />
            <p id="software-error" class="error" data-error="softwarePath"></p>
            <p id="software-hint" class="hint">
              The program that Start and Stop control. In Windows, Shift+right-click it, choose
              “Copy as path” and paste here.
            </p>
          </div>
          <p class="error" data-error="form" role="alert"></p>
          <div class="actions">
            <button type="submit">Pair booth</button>
            <button type="button" id="cancel-pairing" class="secondary" hidden>Cancel</button>
          </div>
        </form>
      </section>

      <section id="status-view" hidden>
        <div class="title-row">
          <h1 id="booth-name"></h1>
          <span id="connection" class="badge" role="status"></span>
        </div>
        <p class="lead">You can close this page. Boothline keeps running.</p>
        <dl class="card">
          <dt>Status</dt>
          <dd><span id="state" class="badge"></span></dd>
          <dt>Server</dt>
          <dd id="server"></dd>
        </dl>
        <div id="restart-warning" class="notice" hidden>
          <strong>Restart would not bring this booth back</strong>
          <p id="autostart-warning">Start at logon is off. Turn it on below and save.</p>
          <p id="logon-warning">
            This PC does not log on automatically. Turn on automatic logon for the booth’s user
            account.
          </p>
        </div>
        <div id="display-warning" class="notice" hidden>
          <strong>This booth cannot show its lock, messages or PIN pad</strong>
          <p id="display-warning-text"></p>
        </div>
        <div id="sleep-warning" class="notice" hidden>
          <strong>This PC may go to sleep</strong>
          <p>Boothline could not keep it awake. Turn sleep off in the PC’s power settings.</p>
        </div>
        <form id="settings-form" class="card" autocomplete="off" spellcheck="false" novalidate>
          <div class="field">
            <label for="program">Program to start and stop</label>
            <input id="program" name="softwarePath" aria-describedby="program-error" />
            <p id="program-error" class="error" data-error="softwarePath"></p>
          </div>
          <div class="switch-row">
            <div>
              <label for="autostart">Start at logon</label>
              <p id="autostart-hint" class="hint">Opens Boothline whenever this user logs on.</p>
            </div>
            <input
              id="autostart"
              name="isAutostartEnabled"
              type="checkbox"
              role="switch"
              aria-describedby="autostart-hint"
            />
          </div>
          <p class="error" data-error="form" role="alert"></p>
          <div class="actions">
            <button type="submit">Save</button>
            <span class="saved" role="status"></span>
            <button type="button" id="pair-again" class="secondary">Use a new code</button>
          </div>
        </form>

        <form id="photos-form" class="card" autocomplete="off" spellcheck="false" novalidate>
          <div class="title-row">
            <h2>Photos</h2>
            <span id="upload-state" class="badge" role="status"></span>
          </div>
          <p id="upload-summary" class="hint"></p>
          <div id="refusal-warning" class="notice" hidden>
            <strong id="refusal-title"></strong>
            <ul id="refused-files" class="file-list"></ul>
          </div>
          <ul id="directory-list" class="file-list"></ul>
          <div class="field">
            <label for="output-directories">Photo folders</label>
            <textarea
              id="output-directories"
              name="outputDirectories"
              rows="2"
              placeholder="For example, C:\dslrBooth"
              aria-describedby="output-directories-error output-directories-hint"
            ></textarea>
            <p id="output-directories-error" class="error" data-error="outputDirectories"></p>
            <p id="output-directories-hint" class="hint">
              Where the booth software saves finished photos, one folder per line. For dslrBooth,
              C:\dslrBooth covers the Prints and Singles of every event. Boothline never changes or
              deletes these files.
            </p>
          </div>
          <p class="error" data-error="form" role="alert"></p>
          <div class="actions">
            <button type="submit">Save folders</button> <span class="saved" role="status"></span>
          </div>
        </form>

        <form id="printer-form" class="card" autocomplete="off" spellcheck="false" novalidate>
          <div class="title-row">
            <h2>Printer</h2>
            <span id="printer-state" class="badge" role="status"></span>
          </div>
          <p id="printer-missing" class="hint">
            Connect the printer and switch it on. If it is listed below, choose it there.
          </p>
          <div id="printer-fault" class="notice" hidden>
            <strong id="printer-fault-title"></strong>
            <p id="printer-fault-advice"></p>
          </div>
          <div id="printer-summary" class="level" hidden>
            <strong id="printer-level"></strong>
            <strong id="printer-percentage"></strong>
            <progress id="printer-bar" max="100" value="0" aria-hidden="true"></progress>
            <p id="printer-details" class="hint"></p>
          </div>
          <fieldset>
            <legend>Read the printer from</legend>
            <label id="automatic-source" class="option"
              ><input type="radio" name="sourceId" value="automatic" />
              Automatic
              <small>The best source that finds a DNP or Citizen printer. Never USB.</small>
              <small id="automatic-finding" class="finding"></small
            ></label>

            <label id="statusFile-source" class="option" hidden
              ><input type="radio" name="sourceId" value="statusFile" />
              DNP Hot Folder Print
              <small>Exact levels, while Hot Folder Print is open.</small>
              <small id="statusFile-finding" class="finding"></small
            ></label>

            <label id="cups-source" class="option" hidden
              ><input type="radio" name="sourceId" value="cups" />
              CUPS
              <small>The levels that the driver read with the last print.</small>
              <small id="cups-finding" class="finding"></small
            ></label>

            <label id="spooler-source" class="option" hidden
              ><input type="radio" name="sourceId" value="spooler" />
              Windows print queue
              <small>Errors, and a level estimated by counting prints.</small>
              <small id="spooler-finding" class="finding"></small
            ></label>

            <label id="usb-source" class="option" hidden
              ><input type="radio" name="sourceId" value="usb" />
              USB, straight from the printer
              <small
                >Exact levels from DNP and Citizen printers. It shares the cable with print jobs, so
                make a few test prints before an event.</small
              >
              <small id="usb-finding" class="finding"></small
            ></label>
          </fieldset>
          <div id="printer-name-field" class="field" hidden>
            <label for="printer-name">Printer to watch</label>
            <select id="printer-name" name="printerName"></select>
          </div>
          <p class="error" data-error="form" role="alert"></p>
          <div class="actions">
            <button type="submit">Use this source</button> <span class="saved" role="status"></span>
          </div>
        </form>

        <form id="roll-form" class="card" autocomplete="off" spellcheck="false" novalidate hidden>
          <h2>Paper roll</h2>
          <p class="hint">
            Windows can’t tell how much paper is left, so Boothline counts the prints that the booth
            software reports under Guest activity. Tell it each time you change the roll.
          </p>
          <div class="columns">
            <div class="field">
              <label for="capacity">Prints on a full roll</label>
              <input
                id="capacity"
                name="capacity"
                inputmode="numeric"
                aria-describedby="capacity-error capacity-hint"
              />
              <p id="capacity-error" class="error" data-error="capacity"></p>
              <p id="capacity-hint" class="hint">
                For 4x6: 700 in an RX1 or CY-02, 400 in a DS620 or CX-02.
              </p>
            </div>

            <div class="field">
              <label for="remaining">Prints left</label>
              <input
                id="remaining"
                name="remainingPrints"
                inputmode="numeric"
                placeholder="Full roll"
                aria-describedby="remaining-error remaining-hint"
              />
              <p id="remaining-error" class="error" data-error="remainingPrints"></p>
              <p id="remaining-hint" class="hint">Only for a roll that is partly used.</p>
            </div>
          </div>
          <p class="error" data-error="form" role="alert"></p>
          <div class="actions">
            <button type="submit">New roll loaded</button> <span class="saved" role="status"></span>
          </div>
        </form>

        <div class="card stack">
          <div class="title-row">
            <h2>Guest activity</h2>
            <span id="last-event" class="badge" role="status"></span>
          </div>
          <div id="port-warning" class="notice" hidden>
            <strong>These addresses are temporary</strong>
            <p>
              Boothline is not on its usual port, so addresses you copied before don’t work now.
              Close the program that took the port, then restart this PC.
            </p>
          </div>
          <div class="field">
            <h3>dslrBooth and LumaBooth</h3>
            <div class="address">
              <code id="trigger-url"></code>
              <button
                type="button"
                class="secondary"
                data-copy="trigger-url"
                aria-describedby="trigger-url-hint"
              >
                Copy
              </button>
            </div>
            <p id="trigger-url-hint" class="hint">
              Paste this as the trigger URL in the booth software’s settings.
            </p>
          </div>

          <div class="field">
            <h3>Self-built booths</h3>
            <div class="address">
              <code id="base-url"></code>
              <button
                type="button"
                class="secondary"
                data-copy="base-url"
                aria-describedby="base-url-hint"
              >
                Copy
              </button>
            </div>
            <p id="base-url-hint" class="hint">
              Add /view, /session or /print?copies=2&amp;file=photo.jpg. Keep both addresses to
              yourself.
            </p>
          </div>
        </div>

        <div class="card stack">
          <div class="title-row">
            <h2>Template</h2>
            <span id="template-state" class="badge" role="status"></span>
          </div>
          <p id="template-summary" class="hint"></p>
          <div class="field">
            <h3>Overlay file</h3>
            <div class="address">
              <code id="overlay-path"></code>
              <button
                type="button"
                class="secondary"
                data-copy="overlay-path"
                aria-describedby="overlay-path-hint"
              >
                Copy
              </button>
            </div>
            <p id="overlay-path-hint" class="hint">
              Choose this file as the overlay in the booth software. Each new template replaces it.
              Beside it, sheet.png has a strip twice on a 4×6 sheet.
            </p>
          </div>
        </div>

        <form id="guestbook-form" class="card" autocomplete="off" novalidate>
          <div class="title-row">
            <h2>Guestbook</h2>
            <span id="guestbook-state" class="badge" role="status"></span>
          </div>
          <div class="switch-row">
            <div>
              <label for="guestbook-enabled">Let guests record messages</label>
              <p id="guestbook-hint" class="hint">
                Shows a Guestbook button on the booth during events that have an album.
              </p>
            </div>
            <input
              id="guestbook-enabled"
              name="isEnabled"
              type="checkbox"
              role="switch"
              aria-describedby="guestbook-hint"
            />
          </div>
          <div class="field">
            <label for="camera">Camera</label>
            <select
              id="camera"
              name="cameraLabel"
              aria-describedby="guestbook-devices-hint"
            ></select>
            <p id="guestbook-devices-hint" class="hint"></p>
          </div>
          <div class="field">
            <label for="microphone">Microphone</label>
            <select id="microphone" name="microphoneLabel"></select>
          </div>
          <div class="field">
            <label for="time-limit">Time limit</label>
            <select id="time-limit" name="timeLimitSec"></select>
          </div>
          <p class="error" data-error="form" role="alert"></p>
          <div class="actions">
            <button type="submit">Save guestbook</button> <span class="saved" role="status"></span>
          </div>
        </form>

        <form id="location-form" class="card" autocomplete="off" spellcheck="false" novalidate>
          <div class="title-row">
            <h2>Location</h2>
            <span id="location-origin" class="badge" role="status"></span>
          </div>
          <p id="location-summary" class="hint"></p>
          <div class="field">
            <label for="coordinates">Coordinates</label>
            <input
              id="coordinates"
              name="coordinates"
              placeholder="For example, 51.5074, -0.1278"
              aria-describedby="coordinates-error coordinates-hint"
            />
            <p id="coordinates-error" class="error" data-error="coordinates"></p>
            <p id="coordinates-hint" class="hint">
              Copy them from any map. Leave this empty to let the PC find its own location.
            </p>
          </div>

          <p class="error" data-error="form" role="alert"></p>
          <div class="actions">
            <button type="submit">Save location</button> <span class="saved" role="status"></span>
          </div>
        </form>
      </section>
    </main>
  </body>
</html>
