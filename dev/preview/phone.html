<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Kithbell</title>
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        flex-direction: column;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phoneEntry.tsx"></script>
  </body>
</html>
