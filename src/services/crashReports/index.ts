import PQueue from "p-queue";
import { getServerInfo } from "@/core/accounts/routes";
import { isProblem } from "@/core/problems";
import { usePreferences } from "@/store/preferences";
import { api, serverUrl } from "../api/client";

const AFTER_FIRST_SCREEN_MS = 1500;

let sentry: typeof import("./sentry") | undefined;
// A report waits for the connection before it.
const steps = new PQueue({ concurrency: 1 });

/** Sentry is large, so it loads only if the server names a DSN. Any failure here is silent. */
function connect(): void {
  steps
    .add(async () => {
      if (sentry || !serverUrl()) return;
      const { sentryDsn } = await api(getServerInfo);
      if (!sentryDsn) return;
      const module = await import("./sentry");
      module.startSentry(sentryDsn);
      sentry = module;
    })
    .catch(() => {});
}

export function start(): () => void {
  void steps.add(
    () => new Promise((resolve) => setTimeout(resolve, AFTER_FIRST_SCREEN_MS)),
  );
  connect();
  return usePreferences.subscribe((now, before) => {
    if (now.serverUrl !== before.serverUrl) connect();
  });
}

/** For a fault that the app caught itself. A `Problem` is a known refusal, not a crash. */
export function reportCrash(error: unknown): void {
  if (!isProblem(error))
    void steps.add(async () => sentry?.captureException(error));
}
