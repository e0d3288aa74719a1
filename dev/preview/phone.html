<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Foyer</title>
    <style>
      html,
      body,
      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      input {
        outline: none;
      }
      .lock-screen {
        display: flex;
        flex: 1;
        flex-direction: column;
        gap: 8px;
        padding: 96px 16px 32px;
        background: linear-gradient(#312e81, #0f172a);
        color: #fff;
        font:
          16px/24px system-ui,
          sans-serif;
        text-align: center;
      }
      .lock-screen h1 {
        margin: 0;
      }
      .lock-screen button {
        padding: 14px 20px;
        border: 0;
        border-radius: 20px;
        background: #ffffff29;
        color: inherit;
        font: inherit;
        cursor: pointer;
      }
      .notification {
        display: grid;
        text-align: left;
      }
      .open-app {
        margin-top: auto;
      }
      /* react-native-web ignores a switch's thumbColor while it is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone.tsx"></script>
  </body>
</html>
