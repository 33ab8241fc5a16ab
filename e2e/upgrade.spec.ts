import type { Page } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import {
  getAnnouncement,
  listAnnouncements,
} from "@/core/announcements/routes";
import { checkCard } from "@/core/cards/routes";
import { pullChanges } from "@/core/sync/routes";
import { readQr } from "./steps/cards";
import { shownPictures } from "./steps/media";
import { newDevice } from "./support/device";
import { runServer } from "./support/server";
import { keptOnDevice } from "./support/storage";
import { button, expect, field, test, text } from "./support/test";

/**
 * Written by release 0.1.0: its server's data folder, and the storage of Budi's browser. He is a
 * member of one community and the admin of another. With no signal he added a vehicle, read a post,
 * began a post with a poster, and began to correct another.
 */
const written = unzipSync(readFileSync("e2e/upgrade-from-0.1.0.zip"));
const json = (name: string) => JSON.parse(strFromU8(written[name]));
const ids = json("ids.json");

const fillStorage = (page: Page) =>
  page.evaluate(async ({ local, sqlite, photos }) => {
    const bytesOf = (base64) =>
      Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle("expo-sqlite", {
      create: true,
    });
    for (const [name, base64] of Object.entries(sqlite)) {
      const file = await folder.getFileHandle(name, { create: true });
      await new Blob([bytesOf(base64)])
        .stream()
        .pipeTo(await file.createWritable());
    }
    for (const { cache, path, headers, bytes } of photos)
      await (
        await caches.open(cache)
      ).put(new Request(path, { headers }), new Response(bytesOf(bytes)));
    Object.assign(localStorage, local);
  }, json("browser.json"));

test("all that 0.1.0 kept on a device opens offline, and its unsent work reaches the server", async ({
  browser,
}, { outputDir }) => {
  for (const [name, bytes] of Object.entries(written)) {
    mkdirSync(path.join(outputDir, path.dirname(name)), { recursive: true });
    writeFileSync(path.join(outputDir, name), bytes);
  }
  const server = await runServer({ DATA_DIR: path.join(outputDir, "data") });
  const { page, context, installed, goOffline, goOnline } = await newDevice(
    browser,
    server,
  );
  try {
    await page.goto("/");
    await installed();
    await page.goto("/health");
    await fillStorage(page);
    await goOffline();

    await page.goto(`/community/${ids.own}/compose`);
    await expect(field(page, "Message")).toHaveValue("Ready next week.");
    await expect.poll(() => shownPictures(page)).toEqual(["64x48"]);
    await page.goto(`/community/${ids.own}/post/${ids.meet}/edit`);
    await expect(field(page, "Message")).toHaveValue("Bring friends.");
    expect(await keptOnDevice(page)).toContain(
      `["verificationData","${ids.own}"]`,
    );
    expect(await keptOnDevice(page)).toContain(`"value":["${ids.notice}"]`);

    await page.goto("/community");
    await button(page, /^Vario Riders/).click();
    await expect(text(page, "Sunday ride")).toBeVisible();
    await text(page, "Dues").click();
    await expect(text(page, "Pay by May.")).toBeVisible();
    await expect.poll(() => shownPictures(page)).toContain("90x60");
    await page.goto(`/community/${ids.joined}/post/${ids.ride}`);
    await expect(text(page, "The harbour")).toBeVisible();
    await page.goto(`/card/${ids.joined}`);
    const code = await readQr(page);
    await page.goto("/");
    await expect(button(page, /^Honda Vario 125/)).toBeVisible();

    // The saved tokens will have aged by the time this runs.
    const ana = await server.signIn({ email: "ana@example.com" });
    const budi = await server.signIn({ email: "budi@example.com" });
    await page.evaluate(
      (state) => (localStorage.session = JSON.stringify({ state, version: 0 })),
      {
        user: budi.user,
        tokens: {
          accessToken: budi.accessToken,
          refreshToken: budi.refreshToken,
        },
      },
    );
    await page.reload();
    expect(await ana.call(checkCard, { body: { code } })).toMatchObject({
      kind: "valid",
    });
    await goOnline();
    await expect
      .poll(async () => (await budi.call(pullChanges)).changes)
      .toContainEqual(expect.objectContaining({ entity: "vehicle" }));
    await expect
      .poll(() => ana.call(getAnnouncement, { params: { id: ids.notice } }))
      .toMatchObject({ readCount: 1 });
    await page.goto(`/community/${ids.own}/compose`);
    await button(page, "Post").click();
    await expect
      .poll(
        async () =>
          (await budi.call(listAnnouncements, { params: { id: ids.own } }))
            .items[0],
      )
      .toMatchObject({ title: "Stickers", posterUrl: expect.any(String) });
  } finally {
    await context.close();
    await server.stop();
  }
});
