const CHECK_TIMEOUT_MS = 10_000;

/**
 * The code is in the link's fragment, which browsers keep out of requests and so out of logs.
 * This posts it and shows the markup that the server answers with.
 */
export const SCRIPT = `"use strict";
const root = document.documentElement;
const [checking, failed, result] = ["checking", "failed", "result"].map((id) =>
  document.getElementById(id),
);
const show = (shown) => {
  for (const part of [checking, failed, result]) part.hidden = part !== shown;
};

let latest;
async function check() {
  latest?.abort();
  const request = (latest = new AbortController());
  const timer = setTimeout(() => request.abort(), ${CHECK_TIMEOUT_MS});
  show(checking);
  try {
    const response = await fetch(location.pathname, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ code: location.hash.slice(0, 2000) }),
      signal: request.signal,
    });
    if (!response.ok) throw new Error(response.statusText);
    result.innerHTML = await response.text();
    for (const time of result.querySelectorAll("time")) {
      time.textContent = new Date(time.dateTime).toLocaleString(
        time.closest("[lang]").lang,
        { dateStyle: "medium", timeStyle: "medium" },
      );
    }
    show(result);
  } catch {
    if (request === latest) show(failed);
  } finally {
    clearTimeout(timer);
  }
}

if (navigator.language.startsWith("id")) root.lang = "id";
document.getElementById("language").onclick = () => {
  root.lang = root.lang === "id" ? "en" : "id";
};
document.getElementById("retry").onclick = check;
onhashchange = check;
check();
`;

/** The app's colours, in the system's typeface: a font would be larger than the whole page. */
export const STYLES = `:root {
  color-scheme: light dark;
  --canvas: #fff; --card: #f6f6f9; --line: #e5e5eb; --text: #0e0e11; --quiet: #53535a;
}
@media (prefers-color-scheme: dark) {
  :root { --canvas: #000; --card: #0f0f12; --line: #2e2e36; --text: #f6f6f7; --quiet: #9b9ba4; }
}
.good { background: #22c55e; color: #052e16; }
.doubt { background: #f5a623; color: #2b1a00; }
.bad { background: #b91c1c; color: #fff; }
html[lang="en"] [lang="id"], html[lang="id"] [lang="en"] { display: none; }
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 28rem; margin: auto; padding: 1rem; background: var(--canvas); color: var(--text);
  font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere;
}
header { display: flex; align-items: center; justify-content: space-between; gap: 1rem; margin-bottom: 1rem; }
header b { display: block; font-size: 1.25rem; line-height: 1.2; }
button {
  flex: none; min-height: 44px; padding: 0 1rem; border: 1px solid var(--line); border-radius: 22px;
  background: var(--card); color: inherit; font: inherit; font-size: .875rem; font-weight: 600; cursor: pointer;
}
button:active { background: var(--line); }
article { overflow: hidden; border: 1px solid var(--line); border-radius: 28px; background: var(--card); text-align: center; }
.verdict, .member { padding: 1.5rem 1.25rem; }
.verdict button { margin-top: 1rem; }
svg { width: 4rem; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
h1 { margin-bottom: .25rem; font-size: 2rem; line-height: 1.15; }
img { width: 9rem; height: 9rem; margin-bottom: .5rem; border-radius: 28px; }
h2 { font-size: 1.375rem; line-height: 1.25; }
.printed { padding: .625rem 1rem; font-weight: 700; }
.stripe { display: block; width: 4rem; height: .375rem; margin: .5rem auto 0; border-radius: 3px; outline: 1px solid var(--line); stroke: none; }
dl div { flex: 1 1 40%; }
dl { display: flex; flex-wrap: wrap; gap: 1rem; margin-top: 1.25rem; padding-top: 1.25rem; border-top: 1px solid var(--line); }
dt { color: var(--quiet); font-size: .6875rem; font-weight: 700; letter-spacing: .06em; text-transform: uppercase; }
dd { font-size: 1.125rem; font-weight: 700; font-variant-numeric: tabular-nums; }
small, .member p { color: var(--quiet); }
footer { margin-top: 1rem; text-align: center; }
`;
