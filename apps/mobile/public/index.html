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
      /* The server writes an offer's figures here, for whoever follows its link. */
      #offer {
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
      #offer h1,
      #offer dd,
      #offer a {
        font-weight: bold;
      }
      #offer h1 {
        font-size: 20px;
      }
      #offer strong {
        color: #117d39;
        color: light-dark(#117d39, #22c55e);
        font-size: 32px;
      }
      #offer dl {
        display: grid;
        grid-template-columns: auto auto;
        gap: 12px;
        margin: 12px 0;
        text-align: start;
      }
      #offer dd {
        text-align: end;
      }
      #offer a {
        padding: 14px;
        border: 1px solid gray;
        border-radius: 16px;
      }
      #offer #sign-up {
        border-color: #117d39;
        background: #117d39;
        color: white;
      }
      #offer progress {
        width: 100%;
        color: #117d39;
      }
      #offer + #starting,
      #offer progress {
        display: none;
      }
      #offer :target ~ progress {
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
