import { cpSync, mkdtempSync, rmSync, appendFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { devices, type Page } from "@playwright/test";
import { importRoster } from "@/core/roster/routes";
import { askForCode, signIn } from "./steps/accounts";
import { qrOn } from "./steps/cards";
import { clubWithMember } from "./steps/links";
import { newDevice } from "./support/device";
import { freshEmail, PROGRAM, runServer } from "./support/server";
import { slowLink } from "./support/slowLink";
import {
  button,
  expect,
  expectAccessible,
  field,
  test,
  text,
} from "./support/test";

const SCRIPTS = "**/_expo/static/js/**";
const title = (page: Page) => page.getByRole("heading", { level: 1 });

test("an invite link names its club before any script, through Sign-in, and on to a card that is one tap from launch", async ({
  visitor,
  server,
}) => {
  const { member, invite } = await clubWithMember(server);
  const { page, context } = await visitor({
    path: "/health",
    userAgent: devices["iPhone 13"].userAgent,
    hasTouch: true,
  });
  await page.route(SCRIPTS, (route) => route.abort());
  await page.goto(invite);
  await expect(title(page)).toHaveText("Vario Riders");
  await expect(page.locator("img")).toHaveJSProperty("naturalWidth", 224);
  await page.unroute(SCRIPTS);
  await page.getByRole("link", { name: "Retry" }).click();

  await expect(field(page, "E-mail")).toBeVisible();
  await expect(title(page)).toHaveText("Vario Riders");
  const code = await askForCode(page, server, member.email);
  await expect(field(page, "Code")).toBeVisible();
  await page.reload();
  await expect(text(page, "Vario Riders")).toBeVisible();
  await field(page, "Code").pressSequentially(code);

  await button(page, "Card").click();
  await expect(text(page, "Saved for offline use")).toBeVisible();
  await expect(text(page, "Choose “Add to Home Screen”.")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Not now").click();

  await page.goto("/");
  await expect(text(page, "No vehicles yet")).toBeVisible();
  await context.setOffline(true);
  await page.reload();
  await button(page, /^Vario Riders/).click();
  await expect(qrOn(page)).toBeVisible();
  await page.goto("/settings");
  await expect(text(page, "Put Garasi on your home screen")).toBeVisible();
});

test("a newcomer is asked their name once, by the club", async ({
  visitor,
  server,
}) => {
  const { invite } = await clubWithMember(server);
  const { page } = await visitor({ path: invite });
  await signIn(page, server, freshEmail());
  await button(page, "Join").click();
  await page.getByRole("textbox", { name: /name/i }).fill("Citra");
  await button(page, "Join").click();
  await expect(button(page, "Card")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Settings").click();
  await expect(button(page, /^Citra/)).toBeVisible();
});

test("someone on the roster is not asked their name at all", async ({
  visitor,
  server,
}) => {
  const { admin, club, invite } = await clubWithMember(server);
  const email = freshEmail();
  const body = new FormData();
  body.set(
    "file",
    new File(
      [`name,email,validUntil\nDewi Lestari,${email},2099-12-31`],
      "roster.csv",
    ),
  );
  await admin.call(importRoster, { params: { id: club.id }, body });
  const { page } = await visitor({ path: invite });
  await signIn(page, server, email);
  await button(page, /^Claim/).click();
  await button(page, "Card").click();
  await expect(text(page, "Dewi Lestari")).toBeVisible();
  await page.goto("/settings");
  await expect(button(page, /^Dewi Lestari/)).toBeVisible();
});

test("Android's own prompt installs the app", async ({ person, server }) => {
  const { member, club } = await clubWithMember(server);
  const { page } = await person({
    email: member.email,
    path: `/card/${club.id}`,
    userAgent: devices["Pixel 5"].userAgent,
  });
  await expect(text(page, /^Open the browser’s menu/)).toBeVisible();
  await page.evaluate(() => {
    const prompt = async () => ({ outcome: (window.outcome = "accepted") });
    dispatchEvent(Object.assign(new Event("beforeinstallprompt"), { prompt }));
  });
  await button(page, "Install").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  expect(await page.evaluate("outcome")).toBe("accepted");
});

test("a link that does not work says so before anyone signs in", async ({
  visitor,
}) => {
  const { page } = await visitor({ path: "/claim/ABCD-2345-EFGH" });
  await expect(text(page, /^This link does not work/)).toBeVisible();
  await expect(title(page)).toHaveText("Garasi");
});

test("a browser that lacks a feature, or cannot parse the app, is told that it is too old", async ({
  browser,
  server,
}) => {
  const { page, context } = await newDevice(browser, server, undefined, {
    locale: "id-ID",
  });
  const notice = text(page, "Browser ini perlu diperbarui");
  await page.route(SCRIPTS, (route) =>
    route.fulfill({ contentType: "text/javascript", body: "new syntax {" }),
  );
  await page.goto("/");
  await expect(notice).toBeVisible();

  await page.unroute(SCRIPTS);
  await page.addInitScript("delete Array.prototype.findLast");
  await page.goto("/sign-in", { waitUntil: "commit" });
  await expect(notice).toBeVisible();
  expect(await page.locator("script[src]").count()).toBe(0);
  await context.close();
});

test("a screen whose script is late shows that it is loading, and Retry fetches one that failed", async ({
  person,
}) => {
  const { page } = await person({ path: "/health", serviceWorkers: "block" });
  const script = new Promise((held) =>
    page.route("**/devices-*.js", held, { times: 1 }),
  );
  await page.goto("/settings/devices", { waitUntil: "commit" });
  await expect(
    page.getByRole("progressbar", { name: "Loading" }),
  ).toBeVisible();
  await expect(button(page, "Back")).toBeVisible();
  await (await script).abort();
  await button(page, "Retry").click();
  await expect(text(page, "This device")).toBeVisible();
});

test("when the signal drops while the app is being saved, the card says so, and saving goes on once it is back", async ({
  browser,
  server,
}) => {
  const { member, club } = await clubWithMember(server);
  const link = await slowLink(server.port);
  const { page, context } = await newDevice(
    browser,
    { ...server, url: link.url },
    member,
  );
  // Only the service worker asks for the scanner's decoder.
  const dropped = link.dropAt(/zxing_reader/);
  await page.goto(`/card/${club.id}`);
  await dropped;
  await expect(text(page, /^Not saved for offline use yet/)).toBeVisible();
  await page.waitForTimeout(4000);
  link.restore();
  await expect(text(page, "Saved for offline use")).toBeVisible({
    timeout: 60_000,
  });

  await link.close();
  await page.reload();
  await expect(qrOn(page)).toBeVisible();
  await context.close();
});

test("after the server is upgraded, each open tab is offered the new build", async ({
  browser,
}) => {
  const WEB_DIR = mkdtempSync(path.join(tmpdir(), "garasi-web-"));
  cpSync(path.join(PROGRAM, "../../web"), WEB_DIR, {
    recursive: true,
    filter: (file) => !/\.(br|gz)$/.test(file),
  });
  const server = await runServer({ WEB_DIR });
  const { page, context, installed } = await newDevice(browser, server);
  const waiting = () =>
    page.evaluate("navigator.serviceWorker.ready.then((it) => !!it.waiting)");
  try {
    await page.goto("/");
    await installed();
    appendFileSync(path.join(WEB_DIR, "sw.js"), "\n// A newer build");
    const other = await context.newPage();
    await other.goto("/");

    for (const tab of [page, other])
      await expect(text(tab, "A new version is ready")).toBeVisible();
    expect(await waiting()).toBe(true);
    for (const tab of [page, other]) {
      await Promise.all([
        tab.waitForEvent("load"),
        button(tab, "Update").click(),
      ]);
      await expect(field(tab, "E-mail")).toBeVisible();
    }
    expect(await waiting()).toBe(false);
  } finally {
    await context.close();
    await server.stop();
    rmSync(WEB_DIR, { recursive: true });
  }
});
