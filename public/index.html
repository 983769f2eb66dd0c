<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="strict-origin" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* A swipe on a card must not reload the page or go back. */
        overscroll-behavior: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #170b2b;
        -webkit-font-smoothing: antialiased;
      }
      div {
        text-rendering: geometricPrecision;
        text-wrap-style: pretty;
      }
      [role='heading'] {
        text-wrap-style: balance;
      }
      /* A dialog that opens by itself moves the focus, which a browser rings even on a touch screen. */
      html:not([data-keyboard]) :focus-visible {
        outline: none;
      }
      #root {
        display: flex;
      }
      noscript {
        display: block;
        padding: 24px;
        color: #fbf6ec;
        font: 16px system-ui;
        text-align: center;
      }
    </style>
    <script>
      for (const type of ['keydown', 'pointerdown']) {
        const note = () =>
          document.documentElement.toggleAttribute('data-keyboard', type === 'keydown');
        addEventListener(type, note, true);
      }
    </script>
  </head>
  <body>
    <noscript>Akoma needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
