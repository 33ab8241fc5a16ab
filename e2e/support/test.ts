import AxeBuilder from "@axe-core/playwright";
import {
  test as base,
  expect,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { newDevice, type Device } from "./device";
import { runServer, type Account, type RunningServer } from "./server";

export { expect };

export type Person = Device & Account;

type PersonOptions = BrowserContextOptions & {
  name?: string;
  email?: string;
  path?: string;
};

interface Fixtures {
  /** Opens the app, signed in. The same `email` again is that person's second device. */
  person: (options?: PersonOptions) => Promise<Person>;
  /** Opens the app, signed out. */
  visitor: (options?: PersonOptions) => Promise<Device>;
  open: (
    account: Account | undefined,
    options: PersonOptions,
  ) => Promise<Device>;
}

/** A toast can come and go between two looks of a busy machine, so the page notes each one. */
const NOTE_ALERTS = `
  window.alerts = new Set();
  new MutationObserver(() =>
    document.querySelectorAll("[role=alert]").forEach((alert) => alerts.add(alert.textContent)),
  ).observe(document, { subtree: true, childList: true, characterData: true });`;

export const test = base.extend<Fixtures, { server: RunningServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies.
    async ({}, use) => {
      const server = await runServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  /** Fails the test on an uncaught error, or on a request to any other host. */
  async open({ browser, server }, use) {
    const devices: Device[] = [];
    const faults: string[] = [];
    await use(async (account, { path = "/", name, email, ...options }) => {
      const device = await newDevice(browser, server, account, options);
      devices.push(device);
      device.page.on("pageerror", (error) =>
        faults.push(error.stack ?? error.message),
      );
      device.context.on("request", (request) => {
        if (
          /^https?:/.test(request.url()) &&
          !request.url().startsWith(server.url)
        )
          faults.push(request.url());
      });
      await device.page.addInitScript(NOTE_ALERTS);
      await device.page.goto(path);
      return device;
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(faults).toEqual([]);
  },
  person: ({ server, open }, use) =>
    use(async (options = {}) => {
      const account = await server.signIn(options);
      return { ...account, ...(await open(account, options)) };
    }),
  visitor: ({ open }, use) => use((options = {}) => open(undefined, options)),
});

// Screens under the current one stay in the page, hidden, so these match only what shows.
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
export const choice = (page: Page, name: string) =>
  page.getByRole("radio", { name, exact: true });
export const tab = (page: Page, name: string) =>
  page.getByRole("tab", { name });
export const dialogButton = (page: Page, name: string) =>
  page.getByRole("dialog").last().getByRole("button", { name, exact: true });

/** Passes once this toast has shown since the last call, even if it has gone again. */
export async function expectToast(page: Page, words: string) {
  await expect
    .poll(() => page.evaluate("[...alerts]"))
    .toContainEqual(expect.stringContaining(words));
  await page.evaluate("alerts.clear()");
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(
    ({ impact }) => impact === "serious" || impact === "critical",
  );
  expect(
    serious.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    ),
  ).toEqual([]);
}
