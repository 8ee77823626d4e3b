<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <meta name="color-scheme" content="dark">
    <meta name="theme-color" content="#141415">
    <title>Spatial Mixer</title>
    <link rel="icon" href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E%3Crect width='32' height='32' rx='7' fill='%23141415'/%3E%3Cg fill='none' stroke='%23727279' stroke-width='1.5'%3E%3Ccircle cx='16' cy='16' r='10'/%3E%3C/g%3E%3Ccircle cx='16' cy='16' r='3.5' fill='%23F3F1EF'/%3E%3Ccircle cx='23' cy='9' r='4.5' fill='%23FF5238'/%3E%3C/svg%3E">
    <style>
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; overscroll-behavior: none; background: #141415; -webkit-font-smoothing: antialiased; }
      #root { display: flex; }
      #status { margin: auto; padding: 24px; font: 1rem system-ui, sans-serif; color: #A3A1A2; text-align: center; }
      * { scrollbar-width: thin; scrollbar-color: #8885 transparent; -webkit-tap-highlight-color: transparent; }
      /* With no specificity, so that a view that shows its own focus can turn this off. */
      :where(:focus-visible) { outline: 2px solid #FFF; outline-offset: -2px; }
      [tabindex="-1"]:focus-visible { outline: none; }
    </style>
  </head>
  <body>
    <div id="root"><p id="status" role="status">Loading…</p></div>
  </body>
</html>
