<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <title>Korak test logins</title>
    <style>
      body {
        max-width: 28rem;
        margin: 3rem auto;
        padding: 0 1.25rem;
        font-family: system-ui, sans-serif;
      }
      button {
        display: block;
        width: 100%;
        margin-block: 0.75rem;
        padding: 1rem;
        font: inherit;
        text-align: left;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Test logins</h1>
      <p>Choose a seeded account. Only the development server has this page.</p>
      <div id="logins"></div>
      <p id="error" role="alert"></p>
    </main>
    <script type="module" src="/showLogins.ts"></script>
  </body>
</html>
