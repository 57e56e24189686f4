<!doctype html>
<html lang="zh-HK">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dino Steps 小恐龍學堂</title>
    <link rel="icon" href="data:," />
    <style>
      /* FONT_FACES */
    </style>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        background: #fef7ea;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // A phone has every font from launch, so load them before they are used.
      document.fonts.forEach(font => font.load());
    </script>
    <script src="/dev/index.bundle?BUNDLE_QUERY"></script>
  </body>
</html>
