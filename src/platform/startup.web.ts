import { useSession } from "@/store/session";

// The worker caches the whole app for offline use. It waits so as not to slow the first screen.
if (!__DEV__ && "serviceWorker" in navigator) {
  addEventListener("load", () =>
    setTimeout(() => void navigator.serviceWorker.register("/sw.js"), 1000),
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
