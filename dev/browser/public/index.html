<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Handrail</title>
    <script>
      // This page is the app itself, and runs only in the iframe of simulator.html.
      if (window === window.parent) {
        window.stop();
        location.replace(`/simulator.html${location.search}`);
      }
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: clip;
      }

      #root {
        display: flex;
      }

      /* A phone has no persistent scroll bars, and a drag selects no text. */
      * {
        scrollbar-width: none;
      }

      body {
        user-select: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
