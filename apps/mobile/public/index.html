<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="A professional network and job marketplace in which no application disappears."
    />
    <title>Rung</title>
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1a2332" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: rgb(var(--page));
        word-spacing: 0.05em;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid rgb(var(--accent));
        outline-offset: -2px;
      }
      @media (prefers-reduced-motion: no-preference) {
        .rise {
          animation: rise 160ms ease-out;
        }
      }
      @keyframes rise {
        from {
          transform: translateY(16px);
        }
      }
    </style>
  </head>
  <body>
    <noscript>Rung needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
