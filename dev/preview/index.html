<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Campanile preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Ionicons;
        src: url('/Ionicons.ttf');
      }
      body {
        display: flex;
        height: 100dvh;
        margin: 0;
        overflow: hidden;
      }
      #phone {
        display: flex;
        flex: 1;
        min-width: 0;
        overflow: clip;
        transform: translateZ(0);
      }
      #phone input,
      #phone textarea,
      #phone select {
        outline: none;
      }
      #panel {
        display: none;
      }
      @media (min-width: 760px) {
        body {
          align-items: center;
          justify-content: center;
          gap: 32px;
          background: #d8dbe2;
        }
        #phone {
          flex: none;
          width: 390px;
          height: min(844px, 94dvh);
          border: 8px solid #111827;
          border-radius: 32px;
        }
        #panel {
          display: grid;
          gap: 12px;
          width: 280px;
          max-height: 94dvh;
          overflow: auto;
          font: 14px system-ui;
        }
        #panel fieldset {
          display: grid;
          gap: 6px;
          min-width: 0;
          border: 0;
          border-radius: 12px;
          padding: 12px;
          background: #fff;
        }
        #panel legend {
          float: left;
          font-weight: 700;
        }
      }
    </style>
  </head>
  <body>
    <div id="phone">
      <p style="margin: auto; font: 14px system-ui">Building the app. The first build takes a minute.</p>
    </div>
    <div id="panel"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=false&minify=false"></script>
  </body>
</html>
