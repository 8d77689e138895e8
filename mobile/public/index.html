<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #080f19;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      /* Drawn inside the control, since lists and cards clip what lies outside it. */
      :where(:focus-visible) {
        outline: 2px solid CanvasText;
        outline-offset: -2px;
      }
      /* Sets the ring off from a light button. */
      button:focus-visible {
        box-shadow: inset 0 0 0 4px Canvas;
      }
      /* For controls with no shape of their own. */
      :where(button:focus-visible, [role='radio']:focus-visible, [role='switch']) {
        border-radius: 16px;
      }
      [role='switch']:focus-visible {
        outline-offset: 2px;
      }
      /* Bars cover the top and bottom of a map's ring. */
      canvas:focus-visible {
        outline-width: 5px;
        outline-offset: -5px;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
