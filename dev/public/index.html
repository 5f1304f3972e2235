<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Loadline</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        overflow: hidden;
        background: #e1e4ea;
      }
      #root {
        display: flex;
      }
      /* The body is the phone's screen. The transform confines modals to it; the simulator panel sits to its right. */
      @media (min-width: 720px) {
        body {
          width: min(100vw - 360px, 390px);
          margin-left: max(0px, 50vw - 375px);
          transform: translateZ(0);
        }
        [role='dialog'] {
          overflow: clip;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
