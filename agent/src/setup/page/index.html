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
            <span id="saved" role="status"></span>
            <button type="button" id="pair-again" class="secondary">Use a new code</button>
          </div>
        </form>
      </section>
    </main>
  </body>
</html>
