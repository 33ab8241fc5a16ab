// What `import()` calls in the web build. Expo expects its common script to be in the page. A first
// visit's page leaves it out (scripts/bundle.mjs), so it is fetched here before any other script.
const expoAsyncRequire = require("expo/internal/async-require-module.js");
const { Problem } = require("@/core/problems");
const { useAppUpdate } = require("@/store/offlineApp");

const commonUrl = globalThis.document?.querySelector(
  "meta[name=common-script]",
)?.content;

/** A script that the server no longer has belongs to an older build. */
async function offerUpdateIfGone(url) {
  const { status } = await fetch(url, { method: "HEAD" });
  if (status === 404) useAppUpdate.setState({ apply: () => location.reload() });
}

async function loadScripts(urls) {
  for (const url of urls.filter(Boolean)) {
    await globalThis.__loadBundleAsync(url).catch((cause) => {
      offerUpdateIfGone(url).catch(() => {});
      throw new Problem("unreachable", {}, { cause });
    });
  }
}

const loaded = new Set();

/** `paths` names the module's own script. It has none if it is in the first or the common one. */
function asyncRequire(moduleId, paths, name) {
  const url = paths?.[moduleId];
  const run = () => expoAsyncRequire(moduleId, paths, name);
  try {
    if (!url || loaded.has(url)) return run();
  } catch {
    // It is in the common script, which has not arrived.
  }
  return loadScripts([commonUrl, url]).then(() => {
    loaded.add(url);
    return run();
  });
}

module.exports = Object.assign(asyncRequire, expoAsyncRequire);
