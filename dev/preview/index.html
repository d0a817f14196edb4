<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Maydan preview</title>
    <style>
      html {
        background: #4a464b;
      }
      body {
        /* The transform makes sheets, which are fixed, stay inside the phone's frame. */
        transform: translateZ(0);
        max-width: 430px;
        height: 100dvh;
        margin: 0 auto;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
      }
      input,
      textarea {
        outline: none;
      }
      .system-dialog {
        width: min(86vw, 380px);
        padding: 12px;
        border: 0;
        border-radius: 12px;
        font: 16px system-ui;
      }
      .system-dialog iframe {
        width: 100%;
        height: 75dvh;
        border: 0;
      }
      .system-dialog > button {
        min-height: 44px;
        margin-top: 8px;
        padding: 0 20px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./index.tsx"></script>
  </body>
</html>
