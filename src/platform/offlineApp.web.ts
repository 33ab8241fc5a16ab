const screens = require.context("../../app", true, /\.tsx$/, "lazy");

/** One at a time, so that a tap never waits for more than one. */
async function loadOtherScreens() {
  for (const file of screens.keys()) await screens(file);
}

/** Fetches what the first screen did without. */
export function keepAppOffline(): void {
  if (__DEV__) return;
  // The worker caches the whole app for offline use.
  void navigator.serviceWorker?.register("/sw.js");
  // A screen that fails to load now is fetched again when it is opened.
  loadOtherScreens().catch(() => {});
}
