// The worker caches the whole app for offline use. It waits so as not to slow the first screen.
if (!__DEV__ && "serviceWorker" in navigator) {
  addEventListener("load", () =>
    setTimeout(() => void navigator.serviceWorker.register("/sw.js"), 1000),
  );
}

// Asks the browser not to evict records that have not synced yet.
void navigator.storage?.persist?.();

export {};
