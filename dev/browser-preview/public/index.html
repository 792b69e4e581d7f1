<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #081624;
      }
      #root {
        display: flex;
        height: 100%;
      }

      /* The rules below make browser controls behave as their native counterparts do. */
      * {
        scrollbar-width: none;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      select {
        appearance: none;
      }
      option {
        color: #0f172a;
      }
      [data-testid='drag-handle'] {
        touch-action: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
