<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <script>
      // The key of context/theme.tsx. The app takes seconds to arrive, and must not be white until then.
      if (localStorage.getItem('poultry-market.device.preference.theme') === 'dark')
        document.documentElement.style.colorScheme = 'dark';
      // Someone who has been here may be signed in, or have chosen another language.
      document.documentElement.classList.toggle('returning', localStorage.length > 0);
    </script>
    <style>
      /* Screens scroll inside themselves, as on a phone. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #starting {
        display: grid;
        gap: 12px;
        margin: auto;
        color: #117d39;
        color: light-dark(#117d39, #22c55e);
        font: bold 24px sans-serif;
        text-align: center;
      }
      progress {
        /* Tailwind's reset would turn the browser's moving bar into a still, grey block. */
        all: revert;
        accent-color: currentColor;
      }
      /* The server writes Welcome here, or an offer's figures for whoever follows its link. */
      #first {
        display: grid;
        flex: 1;
        gap: 12px;
        align-content: start;
        max-width: 480px;
        margin: 0 auto;
        padding: 24px 16px;
        overflow: auto;
        font: 16px/1.6 sans-serif;
        text-align: center;
      }
      #first h1,
      #first dd,
      #first a {
        font-weight: bold;
      }
      #first h1 {
        font-size: 20px;
      }
      #first strong {
        color: #117d39;
        color: light-dark(#117d39, #22c55e);
        font-size: 32px;
      }
      #first dl {
        display: grid;
        grid-template-columns: auto auto;
        gap: 12px;
        margin: 12px 0;
        text-align: start;
      }
      #first dd {
        text-align: end;
      }
      #first a {
        padding: 14px;
        border: 1px solid gray;
        border-radius: 16px;
      }
      #first #sign-up {
        border-color: #117d39;
        background: #117d39;
        color: white;
      }
      #first progress {
        width: 100%;
        color: #117d39;
      }
      .returning #first.welcome,
      #first + #starting,
      #first progress {
        display: none;
      }
      .returning #first.welcome + #starting {
        display: grid;
      }
      #first :target ~ progress {
        display: block;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p lang="ar" dir="rtl">فعّل JavaScript لاستعمال سوق الدواجن.</p>
      <p lang="fr" dir="ltr">Activez JavaScript pour utiliser Marché Avicole.</p>
      <p lang="en" dir="ltr">Turn on JavaScript to use Poultry Market.</p>
    </noscript>
    <div id="root">
      <!-- A first visit on a weak signal takes seconds. The app replaces this when it arrives. -->
      <label id="starting"
        ><p lang="ar">سوق الدواجن</p>
        <progress></progress
      ></label>
    </div>
  </body>
</html>
