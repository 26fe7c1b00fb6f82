<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Cradlenote</title>
    <script src="/api-url.js" defer></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* What a phone's system would draw: pickers, prompts, notifications and share sheets. */
      dialog {
        border: 1px solid #8888;
        border-radius: 16px;
        box-shadow: 0 8px 32px #0006;
        box-sizing: border-box;
        font:
          16px/1.4 system-ui,
          sans-serif;
        padding: 16px;
        pointer-events: auto;
        width: min(340px, 92vw);
        z-index: 10000;
      }
      dialog:not(:modal) {
        position: fixed;
        top: 8px;
      }
      dialog h2 {
        font-size: 17px;
        margin: 0;
      }
      dialog p {
        margin: 4px 0;
        overflow-wrap: anywhere;
        white-space: pre-line;
      }
      dialog label {
        align-items: center;
        display: flex;
        gap: 16px;
        justify-content: space-between;
        min-height: 48px;
      }
      dialog footer {
        display: flex;
        gap: 8px;
        justify-content: end;
        margin-top: 12px;
      }
      dialog :is(button, input) {
        font: inherit;
        min-height: 48px;
        min-width: 24px;
        padding: 0 16px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
