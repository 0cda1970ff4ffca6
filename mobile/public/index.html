<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="dark light" />
    <title>Peer Peer</title>
    <link rel="icon" href="/app/icon.png" />
    <meta
      name="description"
      content="A community of women who lend and borrow designer fashion from one another, by invitation."
    />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="Peer Peer: great wardrobes, shared" />
    <meta
      property="og:description"
      content="A community of women who lend and borrow designer fashion from one another, by invitation."
    />
    <meta property="og:image" content="%CLUB_ADDRESS%/app/preview.jpg" />
    <meta name="twitter:card" content="summary_large_image" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        margin: 0;
        background: #0a0a0a;
      }
      #root {
        display: flex;
      }
      #threshold {
        margin: auto;
        padding: 20px;
        max-width: 320px;
        color: #9ca3af;
        font:
          16px/1.45 system-ui,
          sans-serif;
        text-align: center;
      }
      #threshold h1 {
        margin: 20px 0 8px;
        color: #818cf8;
        font-size: 15px;
        letter-spacing: 5px;
        text-transform: uppercase;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <!-- Shown until the script has arrived. -->
      <main id="threshold">
        <svg
          aria-hidden="true"
          viewBox="20 16 60 68"
          width="96"
          fill="none"
          stroke="#f4dfa6"
          stroke-linecap="round"
          stroke-linejoin="round"
        >
          <path d="M22 82V46a28 28 0 0 1 56 0v36z" fill="#332c9e" />
          <path
            d="M45 42a5 5 0 1 1 8 4c-2 2-3 3-3 6L31 64h38L50 52"
            stroke-width="2"
          />
        </svg>
        <h1>Peer Peer</h1>
        <p>
          A community of women who lend and borrow designer fashion from one
          another, by invitation.
        </p>
        <noscript>Turn on JavaScript to come in.</noscript>
      </main>
    </div>
  </body>
</html>
