import { HOUR_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import { useAppUpdate } from "@/store/offlineApp";
import type { OfflineState } from "./offlineApp";
import { loadAllScreensAtOnce } from "./scripts.web";

const WORKER_URL = "/sw.js";
/** Longer for someone on the way from a link to their card, whose pauses are not the end of it. */
const IDLE_MS = document.querySelector("meta[name=link-preview]") ? 5000 : 1500;

export function knownOfflineState(): OfflineState | undefined {
  if (__DEV__ || !navigator.serviceWorker) return "unsupported";
  return navigator.serviceWorker.controller ? "saved" : undefined;
}

/**
 * Installs the service worker, which caches the whole app. Rejects if a download fails.
 * The next try fetches only the files that are still missing.
 */
export async function saveAppOffline(): Promise<OfflineState> {
  const known = knownOfflineState();
  if (known) return known;
  try {
    const { installing } = await navigator.serviceWorker.register(WORKER_URL);
    // The worker fetches one file at a time, so these small ones are put in the browser's cache for it.
    void loadAllScreensAtOnce();
    await new Promise((resolve, reject) => {
      void navigator.serviceWorker.ready.then(resolve);
      installing?.addEventListener("statechange", () => {
        if (installing.state === "redundant")
          reject(new Problem("unreachable"));
      });
    });
  } catch (error) {
    // The browser's settings forbid service workers.
    if (error instanceof DOMException && error.name === "SecurityError")
      return "unsupported";
    throw error;
  }
  return "saved";
}

/** Resolves once no request has finished for a moment, so that saving the app slows nothing that a person waits for. */
export const whenNetworkIsIdle = (): Promise<void> =>
  new Promise((resolve) => {
    let timer = setTimeout(finish, IDLE_MS);
    const requests = new PerformanceObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(finish, IDLE_MS);
    });
    requests.observe({ type: "resource" });
    function finish() {
      requests.disconnect();
      resolve();
    }
  });

let watching = false;

/** Looks for a newer build now, on each return to the app or the network, and every hour. */
export async function watchForUpdates(): Promise<void> {
  const { Workbox } = await import("workbox-window");
  if (watching) return;
  watching = true;
  const workbox = new Workbox(WORKER_URL);
  workbox.addEventListener("waiting", () => useAppUpdate.setState({ apply }));
  const registration = await workbox.register();

  function apply() {
    // Another tab may have applied it already.
    if (!registration?.waiting) return location.reload();
    workbox.addEventListener("controlling", () => location.reload());
    workbox.messageSkipWaiting();
  }

  const check = () => document.hidden || workbox.update().catch(() => {});
  document.addEventListener("visibilitychange", check);
  addEventListener("online", check);
  setInterval(check, HOUR_MS);
  await check();
}

/** Firefox and Safari refuse file storage in a private window. Chrome's cannot be told apart. */
export async function isPrivateWindow(): Promise<boolean> {
  try {
    await navigator.storage?.getDirectory?.();
    return false;
  } catch {
    return true;
  }
}
