<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Quartile preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        background: #e8e7e1;
      }
      iframe {
        width: 100%;
        height: 100%;
        border: 0;
      }
      @media (min-width: 600px) {
        iframe {
          width: 390px;
          height: min(844px, 100dvh - 40px);
          border: 8px solid #111;
          border-radius: 36px;
        }
      }
    </style>
  </head>
  <body>
    <!-- A frame gives the app a phone's window size, which its layout reads. -->
    <iframe title="Quartile" src="/app.html"></iframe>
  </body>
</html>
