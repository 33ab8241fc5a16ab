import { getServerInfo } from "@/core/accounts/routes";
import { isProblem } from "@/core/problems";
import { usePreferences } from "@/store/preferences";
import { api, serverUrl } from "../api/client";

const AFTER_FIRST_SCREEN_MS = 1500;

let sentry: Promise<typeof import("./sentry") | undefined> =
  Promise.resolve(undefined);

/** Sentry is large, so it loads only if the server names a DSN. Any failure here is silent. */
function connect(): void {
  sentry = sentry
    .then(async (loaded) => {
      if (loaded || !serverUrl()) return loaded;
      const { sentryDsn } = await api(getServerInfo);
      if (!sentryDsn) return undefined;
      const module = await import("./sentry");
      module.startSentry(sentryDsn);
      return module;
    })
    .catch(() => undefined);
}

export function start(): () => void {
  sentry = sentry.then(
    (loaded) =>
      new Promise((resolve) =>
        setTimeout(resolve, AFTER_FIRST_SCREEN_MS, loaded),
      ),
  );
  connect();
  return usePreferences.subscribe((now, before) => {
    if (now.serverUrl !== before.serverUrl) connect();
  });
}

/** For a fault that the app caught itself. A `Problem` is a known refusal, not a crash. */
export function reportCrash(error: unknown): void {
  if (!isProblem(error))
    void sentry.then((loaded) => loaded?.captureException(error));
}
