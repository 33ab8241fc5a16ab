import { execFileSync } from "node:child_process";
import { rmSync } from "node:fs";
import { pullChanges } from "@/core/sync/routes";
import { plainPicture } from "@/server/media/testing/pictures";
import { spawnServer } from "@/server/testing/process";
import { fillVehicle } from "./steps/garage";
import { addPhotos, jpegFile, shownPictures } from "./steps/media";
import { newDevice } from "./support/device";
import { PROGRAM } from "./support/server";
import { button, expect, expectAccessible, test, text } from "./support/test";

test("photos added offline are upright, survive a reload and reach a second device", async ({
  person,
}) => {
  const { page, email, goOffline, goOnline } = await person();
  await goOffline();
  await fillVehicle(page);
  await addPhotos(
    page,
    await jpegFile(plainPicture(2000, 3000).withMetadata({ orientation: 6 })),
    {
      name: "notes.jpg",
      mimeType: "image/jpeg",
      buffer: Buffer.from("not a picture"),
    },
    await jpegFile(),
  );
  await expect(text(page, /could not be read as a picture.*/)).toBeVisible();
  await expect.poll(() => shownPictures(page)).toEqual(["2048x1365", "64x48"]);
  await button(page, "Save").click();
  await expect(button(page, "Edit vehicle")).toBeVisible();

  await page.reload();
  await button(page, "Photo 1 of 2").click();
  await button(page, "Next photo").click();
  await expect(page.getByRole("img", { name: "Photo 2 of 2" })).toBeVisible();
  await expectAccessible(page);

  await goOnline();
  const second = await person({ email, path: new URL(page.url()).pathname });
  const bothShow = () =>
    expect
      .poll(() => shownPictures(second.page), { timeout: 30_000 })
      .toEqual(["2048x1365", "64x48"]);
  await bothShow();
  await second.goOffline();
  await second.page.reload();
  await bothShow();
});

test("after a restore, a device uploads the vehicle and the photo that the backup lacked", async ({
  browser,
}, testInfo) => {
  const DATA_DIR = testInfo.outputPath("data");
  const garasi = (command: string) =>
    execFileSync(
      process.execPath,
      [PROGRAM, command, testInfo.outputPath("backup")],
      { env: { DATA_DIR } },
    );
  let server = await spawnServer({ DATA_DIR }, PROGRAM);
  const ana = await server.signIn();
  const { page, context } = await newDevice(browser, server, ana);

  async function photoIsOnServer() {
    const { changes } = await ana.call(pullChanges);
    const [url] = changes.flatMap(({ row }) => row.photoUrls ?? []);
    return (
      !!url && (await fetch(server.origin + url, { headers: ana.headers })).ok
    );
  }

  try {
    garasi("backup");
    await page.goto("/");
    await fillVehicle(page);
    await addPhotos(page, await jpegFile());
    await button(page, "Save").click();
    await expect.poll(photoIsOnServer).toBe(true);

    await server.kill();
    rmSync(DATA_DIR, { recursive: true });
    garasi("restore");
    server = await spawnServer(
      { DATA_DIR, PORT: String(server.port) },
      PROGRAM,
    );
    await page.reload();
    await expect.poll(photoIsOnServer, { timeout: 45_000 }).toBe(true);
  } finally {
    await context.close();
    await server.kill();
  }
});
