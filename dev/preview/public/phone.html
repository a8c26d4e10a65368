<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Townlane preview</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: light-dark(#c3ccd0, #273136);
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 40px);
        border: 8px solid #12191c;
        border-radius: 52px;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Townlane"></iframe>
  </body>
</html>
