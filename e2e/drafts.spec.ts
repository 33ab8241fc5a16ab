import { foundClub } from "./steps/communities";
import { keptOnDevice } from "./support/storage";
import {
  button,
  dialogButton,
  expect,
  expectToast,
  field,
  test,
  text,
} from "./support/test";

test("signing out asks before it loses an unsent post", async ({
  server,
  open,
}) => {
  const admin = await server.signIn();
  const path = `/community/${(await foundClub(admin)).id}/compose`;
  const { page } = await open(admin, { path, serviceWorkers: "block" });
  await field(page, "Title").fill("Stickers");
  await expect.poll(() => keptOnDevice(page)).toContain("Stickers");

  await page.goto("/settings");
  await button(page, "Sign out").click();
  await expect(text(page, "1 change has not synced")).toBeVisible();
  await dialogButton(page, "Cancel").click();
  await page.goto(path);
  await expect(field(page, "Title")).toHaveValue("Stickers");
});

test("a slow post that ends under another form shows only a toast", async ({
  server,
  open,
}) => {
  const admin = await server.signIn();
  await foundClub(admin);
  const { page } = await open(admin, {
    path: "/community",
    serviceWorkers: "block",
  });
  await button(page, /^Vario Riders/)
    .first()
    .click();
  await button(page, "New post").click();
  await field(page, "Title").fill("Stickers");
  await field(page, "Message").fill("Ready next week.");
  const held = [];
  await page.route("**/announcements", (route) =>
    route.request().method() === "POST" ? held.push(route) : route.fallback(),
  );
  await button(page, "Post").click();
  await expect.poll(() => held.length).toBe(1);

  await button(page, "Back").click();
  await expect(button(page, "New post")).toBeVisible();
  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Garage" }).click();
  await button(page, "Add vehicle").click();
  await field(page, "Plate").fill("B 1 A");
  await held[0].continue();
  await expectToast(page, "Posted");
  await expect(field(page, "Plate")).toHaveValue("B 1 A");
  await expect(page.getByRole("dialog")).toHaveCount(0);
});
