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
    <meta name="theme-color" content="#0a0a0a" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-title" content="Peer Peer" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black" />
    <link rel="icon" href="/app/icon.png" />
    <link rel="apple-touch-icon" href="/app/icon-180.png" />
    <link rel="manifest" href="/app/manifest.json" />
    <script src="/app/threshold.js" async></script>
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
        display: none;
      }
      #outdated {
        padding-top: 25vh;
      }
      /* Safari gained this in 15.0, so it tells the browsers that can run the app. */
      @supports (aspect-ratio: 1) {
        #root {
          display: flex;
        }
        #outdated {
          display: none;
        }
      }
      .threshold {
        margin: auto;
        padding: 20px;
        max-width: 320px;
        color: #9ca3af;
        font:
          16px/1.45 system-ui,
          sans-serif;
        text-align: center;
      }
      .threshold h1 {
        margin: 20px 0 8px;
        color: #818cf8;
        font-size: 15px;
        letter-spacing: 5px;
        text-transform: uppercase;
      }
      .threshold h2 {
        margin: 24px 0 0;
        color: #fff;
        font-size: 20px;
      }
      .threshold button {
        padding: 16px 28px;
        border: 0;
        border-radius: 12px;
        background: #4f46e5;
        color: #fff;
        font: inherit;
        font-weight: 700;
      }
      .threshold button:active {
        opacity: 0.65;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <!-- Shown until the script has arrived. -->
      <main class="threshold">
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
        <div id="stalled" role="alert" hidden>
          <h2>This page hasn't loaded</h2>
          <p>Check your connection. Trying again won't use up your link.</p>
          <button type="button">Try again</button>
        </div>
      </main>
    </div>
    <main id="outdated" class="threshold">
      <h1>Peer Peer</h1>
      <h2>Please update your browser</h2>
      <p>
        The club needs iOS 15, Safari 15 or a recent Chrome, Edge or Firefox. On
        an iPhone, open Settings, General, Software Update.
      </p>
      <p>You can also open the same link on another device.</p>
    </main>
  </body>
</html>
