import { ctx as screens } from "expo-router/_ctx";
import { useSession } from "@/store/session";

/**
 * Naming a file here puts it in the first download without running it. The router then has these
 * screens at once, where it would fetch layout after layout and hold each back for 300 ms.
 */
export const firstDownload = [
  require.context(
    "../../app",
    true,
    /^\.\/(_layout|sign-in|\(tabs\)\/.*|card\/.*)\.tsx$/,
  ),
  require.context("../database", false, /\/files\.ts$/),
];

const FIRST_SCREEN_MS = 1500;

/** One at a time, so that a tap never waits for more than one. */
async function loadOtherScreens() {
  for (const file of screens.keys()) await screens(file);
}

if (!__DEV__) {
  addEventListener("load", () =>
    setTimeout(() => {
      // The worker caches the whole app for offline use.
      void navigator.serviceWorker?.register("/sw.js");
      // A screen that fails to load now is fetched again when it is opened.
      loadOtherScreens().catch(() => {});
    }, FIRST_SCREEN_MS),
  );
}

// Asks the browser not to evict records that have not synced yet.
void navigator.storage?.persist?.();

// All tabs are one device: a sign-in or sign-out in one holds in the others.
addEventListener("storage", ({ key }) => {
  if (key === "session") void useSession.persist.rehydrate();
});

// The page's policy forbids the eval that zod would probe for. Set here without loading zod.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });
