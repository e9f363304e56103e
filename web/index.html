<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
    <title>Outfit Finder (demo)</title>
  </head>
  <body>
    <aside>
      <p class="name">Outfit Finder</p>
      <p>
        This is the phone app, running in your browser. Upload a photo of an outfit to find lookalikes within
        your budget.
      </p>
    </aside>
    <main>
      <p class="mark"><b>Demo</b> Sign-in and payment are simulated</p>
      <div id="root"></div>
    </main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
