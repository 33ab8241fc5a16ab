import type { Browser, BrowserContextOptions } from "@playwright/test";
import { PHONE } from "./browser";
import type { Account, RunningServer } from "./server";

/** A phone-sized browser with storage of its own, already signed in if given an account. */
export async function newDevice(
  browser: Pick<Browser, "newContext">,
  server: RunningServer,
  account?: Account,
  options: BrowserContextOptions = {},
) {
  const state = account && {
    user: account.user,
    tokens: {
      accessToken: account.accessToken,
      refreshToken: account.refreshToken,
    },
  };
  const localStorage = state
    ? [{ name: "session", value: JSON.stringify({ state, version: 0 }) }]
    : [];
  const context = await browser.newContext({
    ...PHONE,
    baseURL: server.url,
    storageState: {
      cookies: [],
      origins: [{ origin: server.url, localStorage }],
    },
    ...options,
  });
  const page = await context.newPage();
  const installed = () =>
    page.waitForFunction(() => navigator.serviceWorker.controller, null, {
      timeout: 60_000,
    });
  return {
    context,
    page,
    /** Resolves once the app is cached for offline use. */
    installed,
    async goOffline() {
      await installed();
      await context.setOffline(true);
    },
    goOnline: () => context.setOffline(false),
  };
}

export type Device = Awaited<ReturnType<typeof newDevice>>;
