import { chromium, type Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { createAnnouncement } from "@/core/announcements/routes";
import { createStory } from "@/core/stories/routes";
import { aTrip, aVehicle } from "@/core/sync/testing/samples";
import { qrOn } from "./steps/cards";
import { foundClub } from "./steps/communities";
import { addPhotos, jpegFile, shownPictures } from "./steps/media";
import { pushRecords } from "./steps/records";
import { launchOptions } from "./support/browser";
import { newDevice } from "./support/device";
import type { RunningServer } from "./support/server";
import { keptOnDevice } from "./support/storage";
import {
  button,
  dialogButton,
  expect,
  field,
  tab,
  test,
  text,
} from "./support/test";

const NO_WORKER = { serviceWorkers: "block" } as const;
const vehicleCard = (page: Page) => button(page, /^Honda Vario 125/);

async function ownerWithClub(server: RunningServer) {
  const account = await server.signIn();
  const club = await foundClub(account);
  await account.call(createAnnouncement, {
    params: club,
    body: { kind: "announcement", title: "Dues", body: "Pay by May." },
  });
  await pushRecords(account, { vehicle: [aVehicle()] });
  return { account, club };
}

async function signOutFromGarage(page: Page) {
  await button(page, "Settings").click();
  await button(page, "Sign out").click();
  await dialogButton(page, "Sign out").click();
  await expect(field(page, "E-mail")).toBeVisible();
  await expect.poll(() => keptOnDevice(page)).toBe("[]");
}

test("with no file storage, as in a private window, all but the Garage works", async ({
  server,
  open,
}) => {
  const { account, club } = await ownerWithClub(server);
  const { page } = await open(account, { ...NO_WORKER, path: "/health" });
  await page.addInitScript(
    `navigator.storage.getDirectory = () => Promise.reject(new DOMException("", "SecurityError"))`,
  );
  await page.goto(`/card/${club.id}`);
  await expect(qrOn(page)).toBeVisible();
  await page.goto(`/community/${club.id}`);
  await expect(text(page, "Dues")).toBeVisible();

  await page.goto("/costs");
  for (const name of ["Costs", "Trips", "Garage"]) {
    await tab(page, name).click();
    await expect(
      text(page, /normal window, not a private one/).first(),
    ).toBeVisible();
  }
  await signOutFromGarage(page);
});

test("over plain http, all but the Garage works", async ({ server }) => {
  const { account, club } = await ownerWithClub(server);
  // Browsers trust localhost, so the same server is opened under another name.
  const browser = await chromium.launch({
    ...launchOptions,
    args: [
      ...launchOptions.args,
      "--no-proxy-server",
      "--host-resolver-rules=MAP garasi.test 127.0.0.1",
    ],
  });
  try {
    const url = server.url.replace("localhost", "garasi.test");
    const { page } = await newDevice(browser, { ...server, url }, account);
    await page.goto(`/card/${club.id}`);
    await expect(qrOn(page)).toBeVisible();

    await page.goto(`/community/${club.id}/compose`);
    await field(page, "Title").fill("Stickers");
    await field(page, "Message").fill("Ready next week.");
    await addPhotos(page, await jpegFile());
    await button(page, "Post").click();
    await expect(text(page, "Stickers").first()).toBeVisible();
    await expect.poll(() => shownPictures(page)).toContain("64x48");

    await page.goto("/");
    await expect(text(page, /begins with https/)).toBeVisible();
    await signOutFromGarage(page);
  } finally {
    await browser.close();
  }
});

test("a link opens beside a frozen tab, and the Garage says which tab to close", async ({
  server,
  open,
}) => {
  const { account, club } = await ownerWithClub(server);
  const { page: first, context } = await open(account, NO_WORKER);
  await expect(vehicleCard(first)).toBeVisible();
  // Like a frozen tab, it keeps its locks and runs no script.
  const devTools = await context.newCDPSession(first);
  await devTools.send("Debugger.enable");
  await devTools.send("Debugger.pause");

  const page = await context.newPage();
  await page.goto(`/community/${club.id}`);
  await expect(text(page, "Dues")).toBeVisible();
  expect(page.workers()).toEqual([]);
  await page.goto(`/card/${club.id}`);
  await expect(qrOn(page)).toBeVisible();

  await page.goto("/");
  await expect(text(page, /Close that tab/)).toBeVisible();
  await first.close();
  await button(page, "Retry").click();
  await expect(vehicleCard(page)).toBeVisible();
});

test("in Safari, a second tab does not wait for the files, and a page that comes back takes its lock again", async ({
  server,
  open,
}) => {
  const { account } = await ownerWithClub(server);
  const { page: first, context } = await open(account, NO_WORKER);
  await expect(vehicleCard(first)).toBeVisible();

  const page = await context.newPage();
  // Waiting begins with a list of the files.
  await page.addInitScript(`
    delete FileSystemFileHandle.prototype.createWritable;
    delete FileSystemDirectoryHandle.prototype.values;`);
  await page.goto("/");
  await expect(vehicleCard(page)).toBeVisible();
  await first.close();

  const reloaded = page.waitForEvent("load");
  await page.evaluate(`
    void navigator.locks.request("garasi-storage", { steal: true }, () => {})
      .then(() => dispatchEvent(new PageTransitionEvent("pageshow", { persisted: true })))`);
  await reloaded;
  await expect(vehicleCard(page)).toBeVisible();
  expect(await page.evaluate("navigator.locks.query()")).toMatchObject({
    held: [{ name: "garasi-storage" }],
  });
});

test("Retry works after the signal dropped while SQLite was loading", async ({
  server,
  open,
}) => {
  const { account } = await ownerWithClub(server);
  const { page, context } = await open(account, {
    ...NO_WORKER,
    path: "/health",
  });
  for (const file of [/\/worker-\w+\.js/, /sqlite.*\.wasm/]) {
    await context.route(file, (route) => route.abort());
    await page.goto("/");
    await expect(text(page, "You are offline")).toBeVisible();
    await context.unrouteAll();
    await button(page, "Retry").click();
    await expect(vehicleCard(page)).toBeVisible();
  }
});

test("while requests hang, Stories shows its last first page, marked as old", async ({
  server,
  open,
}) => {
  const account = await server.signIn();
  const trip = aTrip(null);
  await pushRecords(account, { trip: [trip] });
  await account.call(createStory, {
    body: {
      id: randomUUID(),
      tripId: trip.id,
      caption: "Cold at the top",
      photoUrls: [],
      visibility: "community",
      communityId: (await foundClub(account)).id,
    },
  });
  const { page } = await open(account, { ...NO_WORKER, path: "/story" });
  await expect.poll(() => keptOnDevice(page)).toContain("Cold at the top");

  await page.route("**/stories", () => {});
  await page.reload();
  await expect(text(page, "Cold at the top")).toBeVisible();
  await expect(text(page, /^Slow connection\. Last updated/)).toBeVisible();
});
