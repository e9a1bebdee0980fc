<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="theme-color"
      content="#F2EDE8"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#1A1917"
      media="(prefers-color-scheme: dark)"
    />
    <title>Shooting Sport Training</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Pulling down must not reload the page under a form. */
      html,
      body {
        overflow: hidden;
        overscroll-behavior-y: none;
      }
      /* Screens keep clear of the top and bottom edges themselves. */
      #root {
        display: flex;
        padding: 0 env(safe-area-inset-right) 0 env(safe-area-inset-left);
      }
      #splash {
        position: fixed;
        inset: 0;
        display: flex;
        flex-direction: column;
        align-items: center;
        gap: 16px;
        padding: 34vh 32px 0;
        background: #f2ede8;
        color: #1a1512;
        font:
          15px/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      #splash strong {
        font-size: 19px;
        font-weight: 600;
      }
      #splash svg {
        animation: splash-pulse 0.8s infinite alternate;
      }
      /* Timed in CSS, so that it shows even when no script arrives. */
      #splash .trouble {
        visibility: hidden;
        animation: splash-reveal 0s 10s forwards;
      }
      #splash.failed .trouble {
        visibility: visible;
      }
      #splash.failed svg {
        animation: none;
      }
      #splash.failed .slow,
      #splash:not(.failed) .failure,
      html[lang='en'] #splash [lang='es'],
      html[lang='es'] #splash [lang='en'] {
        display: none;
      }
      #splash a {
        display: inline-block;
        margin-top: 16px;
        padding: 13px 24px;
        border-radius: 16px;
        background: #ff4d00;
        color: #1a1512;
        font-weight: 600;
        text-decoration: none;
      }
      #splash a:active {
        opacity: 0.8;
      }
      @keyframes splash-pulse {
        to {
          opacity: 0.6;
        }
      }
      @keyframes splash-reveal {
        to {
          visibility: visible;
        }
      }
      @media (prefers-color-scheme: dark) {
        #splash {
          background: #1a1917;
          color: #f0ece8;
        }
      }
      @media (prefers-reduced-motion) {
        #splash svg {
          animation: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <svg width="72" height="72" viewBox="0 0 100 100" aria-hidden="true">
        <rect width="100" height="100" rx="26" fill="#252422" />
        <g fill="none" stroke="#F0ECE8" stroke-width="5">
          <circle cx="50" cy="50" r="30" />
          <circle cx="50" cy="50" r="17" />
        </g>
        <circle cx="52.5" cy="47.5" r="7" fill="#FF4D00" />
      </svg>
      <strong>Shooting Sport Training</strong>
      <noscript
        >This app needs JavaScript. Esta aplicación necesita
        JavaScript.</noscript
      >
      <div class="trouble" role="alert" lang="en">
        <p class="slow">Loading is taking longer than usual.</p>
        <p class="failure">The app could not be downloaded.</p>
        <p>Check the connection.</p>
        <a href="" role="button">Try again</a>
      </div>
      <div class="trouble" role="alert" lang="es">
        <p class="slow">La carga está tardando más de lo normal.</p>
        <p class="failure">No se ha podido descargar la aplicación.</p>
        <p>Comprueba la conexión.</p>
        <a href="" role="button">Reintentar</a>
      </div>
    </div>
  </body>
</html>
