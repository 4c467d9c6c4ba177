<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>Pintele</title>
    <style>
      html {
        display: grid;
        place-items: center;
        height: 100%;
        background: #152039;
      }
      /* The transform keeps dialogs, which are fixed to the body, inside the frame. */
      body {
        width: 100%;
        height: 100dvh;
        margin: 0;
        overflow: hidden;
        transform: translate(0);
        background: #afc1d0;
      }
      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
      }
      @media (min-width: 600px) {
        body {
          width: 412px;
          height: min(915px, 100dvh - 32px);
          border-radius: 20px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
