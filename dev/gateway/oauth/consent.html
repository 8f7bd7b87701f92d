<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Sign in</title>
  <link rel="icon" href="data:," />
  <style>
    :root {
      color-scheme: light dark;
      font:
        17px system-ui,
        sans-serif;
    }
    form,
    label {
      display: grid;
      gap: 12px;
    }
    form {
      max-width: 320px;
      margin: 48px auto;
    }
    input,
    button {
      min-height: 44px;
      padding: 0 12px;
      font: inherit;
    }
  </style>
  <form method="post">
    <h1>Let Braid use your mail?</h1>
    <label>Email <input name="email" type="email" value="$email" /></label>
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny">Deny</button>
  </form>
</html>
