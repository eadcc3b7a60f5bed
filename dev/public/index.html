<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Mewtrition</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      body {
        background: #dde5e4;
      }
      /* The preview is as wide as a large phone. */
      #root {
        position: relative;
        display: flex;
        max-width: 430px;
        margin: 0 auto;
      }
      /* Fields draw their own focus border. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
