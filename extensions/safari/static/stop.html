<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Kithbell</title>
    <link rel="stylesheet" href="colors.css" />
    <link rel="stylesheet" href="stop.css" />
    <script defer src="stop.js"></script>
  </head>
  <body>
    <main>
      <p class="brand"><img src="icon.png" alt="" />Kithbell</p>
      <h1 id="title"></h1>
      <section>
        <h2>
          <svg viewBox="0 0 24 24" aria-hidden="true"><path id="glyph" /></svg>
          <span id="verdict"></span>
        </h2>
        <p id="site"></p>
        <ul id="reasons"></ul>
        <p id="sources" class="caption"></p>
        <div class="advice">
          <p id="nextStep"></p>
          <p id="realSite"></p>
        </div>
      </section>
      <button id="close" type="button"></button>
      <p id="mistake" class="caption"></p>
    </main>
  </body>
</html>
