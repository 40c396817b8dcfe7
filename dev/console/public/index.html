<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Boothline console</title>
    <link rel="icon" href="icon.png" />
    <link rel="stylesheet" href="console.css" />
    <script type="module" src="console.js"></script>
  </head>
  <body>
    <header>
      <img src="icon.png" alt="" width="44" height="44" />
      <div>
        <p class="secondary">Boothline</p>
        <h1>Development console</h1>
      </div>
    </header>
    <p id="offline" class="notice warning" role="status" hidden>
      The development host is not answering. Start it with npm run dev.
    </p>

    <main>
      <section aria-labelledby="booths-title">
        <h2 id="booths-title">Simulated booths</h2>
        <form id="pairing" class="card">
          <label class="field"
            >Pairing code
            <input name="code" required autocomplete="off" placeholder="From Add Booth" />
          </label>
          <label class="field"
            >Booth name
            <input name="name" required autocomplete="off" maxlength="60" />
          </label>
          <button>Pair booth</button>
          <p class="notice danger" role="alert" hidden></p>
        </form>
        <div
          id="booths"
          data-empty="No booths yet. Tap Add Booth in the app and type its code here."
        ></div>
      </section>
      <aside>
        <h2>Mail</h2>
        <ul id="emails" class="card" data-empty="No mail yet. Sign-in codes arrive here."></ul>
        <h2>Pushes</h2>
        <ul id="pushes" class="card" data-empty="No pushes yet."></ul>
      </aside>
    </main>

    <template id="booth-template">
      <form class="card booth">
        <div class="booth-title">
          <h3></h3>
          <span class="badge"></span>
        </div>
        <p class="secondary"></p>
        <div class="switches">
          <label><input type="checkbox" name="isPoweredOn" /> Power</label>
          <label><input type="checkbox" name="isNetworkConnected" /> Network</label>
          <label><input type="checkbox" name="isSoftwareRunning" /> Software running</label>
          <label><input type="checkbox" name="isLaunchFailing" /> Launch fails</label>
        </div>
        <div class="printer">
          <label class="field"
            >Paper %
            <input type="number" name="paperPct" min="0" max="100" placeholder="—" />
          </label>
          <label class="field"
            >Ribbon %
            <input type="number" name="ribbonPct" min="0" max="100" placeholder="—" />
          </label>
          <label class="field"
            >Printer error
            <select name="errorCode">
              <option value="">None</option>
            </select>
          </label>
        </div>
        <button type="button" name="guestSession">Guest session</button>
        <button type="button" name="crash">Crash</button>
        <a class="display-link" target="_blank" rel="noreferrer">Open the booth’s display</a>
        <p class="notice danger" role="alert" hidden></p>
      </form>
    </template>

    <template id="message-template">
      <li>
        <strong></strong>
        <p class="secondary"></p>
        <p class="message-body"></p>
      </li>
    </template>
  </body>
</html>
