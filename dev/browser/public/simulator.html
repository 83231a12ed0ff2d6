<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Handrail simulator</title>
    <link rel="stylesheet" href="/styles/page.css" />
    <link rel="stylesheet" href="/styles/phone.css" />
    <link rel="stylesheet" href="/styles/panel.css" />
    <link rel="stylesheet" href="/styles/controls.css" />
  </head>
  <body>
    <main id="phone">
      <iframe name="app" title="Handrail" src="/"></iframe>
      <div id="overlay">
        <p class="launch-message">
          Starting Handrail…<small>The first build takes a minute.</small>
        </p>
      </div>
    </main>
    <aside id="panel" aria-label="Simulator"></aside>
  </body>
</html>
