<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- title -->
    <title>Garasi</title>
    <!-- /title -->
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fff;
      }
      .dark body {
        background: #000;
      }
      #root {
        display: flex;
      }
      /* Laid out like the Sign-in screen, which takes its place. */
      #launch {
        box-sizing: border-box;
        width: 100%;
        max-width: 448px;
        margin: 0 auto;
        padding: 64px 24px 24px;
        overflow-y: auto;
        overflow-wrap: break-word;
        font: 15px/20px sans-serif;
        color: #0e0e11;
      }
      .dark #launch {
        color: #f6f6f7;
      }
      #launch img,
      #launch svg {
        display: block;
        border-radius: 16px;
        background: #052e16;
      }
      #launch svg {
        margin: 28vh auto 0;
      }
      #launch svg ~ * {
        text-align: center;
      }
      #launch h1 {
        margin: 24px 0 8px;
        font: bold 28px/36px sans-serif;
      }
      #launch h2 {
        margin: 0 0 8px;
        font: bold 18px/24px sans-serif;
      }
      #launch p {
        margin: 0;
        opacity: 0.7;
      }
      #launch section {
        margin-top: 28px;
      }
      #launch a {
        display: inline-block;
        margin-top: 16px;
        padding: 14px 24px;
        border-radius: 12px;
        background: #22c55e;
        color: #052e16;
        font-weight: bold;
        text-decoration: none;
      }
      html[lang="en"] #launch [lang="id"],
      html[lang="id"] #launch [lang="en"] {
        display: none;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <main id="launch">
        <!-- logo -->
        <svg
          role="img"
          aria-label="Garasi"
          width="64"
          height="64"
          viewBox="0 0 1024 1024"
          fill="none"
          stroke="#22c55e"
          stroke-width="56"
          stroke-linecap="round"
          stroke-linejoin="round"
        >
          <path d="M712 412 512 292 312 412v288h400V548H540M420 548h8" />
        </svg>
        <!-- /logo -->
        <section id="loading" hidden>
          <p><span lang="en">Opening…</span><span lang="id">Membuka…</span></p>
        </section>
        <section id="failed" hidden>
          <div lang="en">
            <h2>Garasi could not be loaded</h2>
            <p>Check your connection.</p>
            <a href="">Retry</a>
          </div>
          <div lang="id">
            <h2>Garasi gagal dimuat</h2>
            <p>Cek koneksi internet Anda.</p>
            <a href="">Coba lagi</a>
          </div>
        </section>
        <section id="too-old" hidden>
          <div lang="en">
            <h2>This browser is too old</h2>
            <p>
              Update it, or open this link in a recent Chrome or Firefox. An
              iPhone needs iOS 15.4 or later.
            </p>
          </div>
          <div lang="id">
            <h2>Browser ini perlu diperbarui</h2>
            <p>
              Perbarui dulu, atau buka link ini di Chrome atau Firefox versi
              baru. iPhone perlu iOS 15.4 ke atas.
            </p>
          </div>
        </section>
        <noscript>
          <section>
            Garasi needs JavaScript. Garasi memerlukan JavaScript.
          </section>
        </noscript>
      </main>
    </div>
    <script>
      // In ES5, so that it also runs in the browsers that it turns away.
      (function () {
        var html = document.documentElement;
        var chosen = {};
        try {
          chosen = JSON.parse(localStorage.preferences).state;
        } catch (nothingChosen) {}
        function choice(name, automatic) {
          var value = chosen[name];
          return value && value !== "system" ? value : automatic;
        }
        var indonesian = /^i[dn]\b/.test(navigator.language);
        var light = matchMedia("(prefers-color-scheme: light)").matches;
        html.lang = choice("language", indonesian ? "id" : "en");
        html.className = choice("theme", light ? "light" : "dark");

        function show(id) {
          var sections = document.querySelectorAll("#launch > section");
          for (var at = 0; at < sections.length; at++)
            sections[at].hidden = sections[at].id !== id;
        }
        function onError(event) {
          if (event.target.tagName === "SCRIPT") show("failed");
          else if (event.error instanceof SyntaxError) show("too-old");
        }

        // The newest features that the app uses: see docs/reference/browsers.md.
        if ([].findLast && AbortSignal.prototype.throwIfAborted) {
          show("loading");
          addEventListener("error", onError, true);
        } else {
          show("too-old");
          stop();
        }
      })();
    </script>
  </body>
</html>
