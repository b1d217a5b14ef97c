<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Beckon dev console</title>
    <link rel="icon" href="logo.svg" />
    <link rel="stylesheet" href="styles.css" />
    <script src="main.js" defer></script>
  </head>
  <body>
    <header class="page-header">
      <div class="brand">
        <img src="logo.svg" alt="" width="44" height="44" />
        <div>
          <h1>Beckon dev console</h1>
          <p id="site-name"></p>
        </div>
      </div>
      <ol class="steps">
        <li>
          <span>Sign in on Phone 1 with PIN <strong id="first-pin"></strong></span>
        </li>
        <li><button id="raise-samples" class="button on-header">Raise sample alerts</button></li>
        <li>
          <span>Tap <strong>Accept</strong></span>
        </li>
      </ol>
      <button id="add-device" class="button translucent">Add a device</button>
    </header>

    <main>
      <div id="phones"></div>
      <div class="side-column">
        <div id="boards"></div>
        <section class="card" aria-labelledby="hub-title">
          <div class="card-header">
            <h2 id="hub-title">Call points</h2>
            <select id="zone" aria-label="Zone"></select>
          </div>
          <ul id="call-points" class="rows"></ul>
        </section>
        <section class="card" aria-labelledby="pins-title">
          <div class="card-header"><h2 id="pins-title">Test PINs</h2></div>
          <ul id="staff" class="rows" tabindex="0" aria-labelledby="pins-title"></ul>
        </section>
      </div>
    </main>

    <dialog id="provisioning" aria-labelledby="provisioning-title">
      <h2 id="provisioning-title">Add a device</h2>
      <p class="secondary">
        Copy a code, open a blank device and enter the code there. A real phone scans it.
      </p>
      <div id="codes"></div>
      <form method="dialog">
        <button id="renew-codes" type="button" class="button">New codes</button>
        <button class="button primary" autofocus>Done</button>
      </form>
    </dialog>

    <p id="status" role="status" popover="manual"></p>
  </body>
</html>
