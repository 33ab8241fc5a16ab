import { checkCard, reissueCard } from "@/core/cards/routes";
import { membershipAction } from "@/core/communities/actionRoutes";
import {
  editMembership,
  editOwnDetails,
  updateCommunity,
} from "@/core/communities/routes";
import { addDays, dateInZone, DAY_MS, MINUTE_MS } from "@/core/dates";
import { signIn } from "./steps/accounts";
import { cardKept, qrOn, readQr } from "./steps/cards";
import {
  admit,
  applyTo,
  foundClub,
  membershipKept,
  openAdmin,
} from "./steps/communities";
import { uploadPhoto } from "./steps/media";
import { useFakeCamera } from "./support/camera";
import {
  button,
  dialogButton,
  expect,
  expectAccessible,
  expectToast,
  tab,
  test,
  text,
} from "./support/test";

const camera = useFakeCamera();

const SETTINGS = {
  joinMode: "approval",
  cardEnabled: true,
  numberPrefix: "VR-",
  numberDigits: 4,
} as const;
const UNAVAILABLE = "Card not available in this community";

test("check 11: an approved member's card shows its number and QR, and opens in airplane mode", async ({
  person,
  server,
}) => {
  const admin = await person();
  const club = await foundClub(admin, SETTINGS);
  const budi = await person({ name: "Budi" });
  await applyTo(budi, club);
  const { page } = budi;
  await page.goto(`/card/${club.id}`);
  await expect(text(page, UNAVAILABLE)).toBeVisible();
  await expect(text(page, /waiting for an admin/)).toBeVisible();

  await admin.page.goto(`/community/${club.id}`);
  await openAdmin(admin.page);
  await button(admin.page, "Approve Budi").click();
  await expect(text(page, "VR-0002")).toBeVisible();
  await expect(qrOn(page)).toBeVisible();
  await expectAccessible(page);

  await membershipKept(page);
  await budi.goOffline();
  await page.goto("/");
  await tab(page, "Communities").click();
  await button(page, "Membership card of Vario Riders").click();
  await expect(text(page, "VR-0002")).toBeVisible();
  await expect(text(page, /^last updated /)).toBeVisible();
  expect(await readQr(page)).toContain("/c#");

  await test.step("an admin reissues it, and signing in again brings the new one", async () => {
    await budi.goOnline();
    await tab(admin.page, "Members").click();
    await button(admin.page, /^Budi/).click();
    await button(admin.page, "Reissue card").click();
    await dialogButton(admin.page, "Reissue").click();
    await expect(text(page, /^Your card was reissued/)).toBeVisible();
    await button(page, "Sign in again").click();
    await signIn(page, server, budi.email);
    await expect(qrOn(page)).toBeVisible();
  });
});

test("with both phones offline a live card is valid, its picture goes stale, and removal revokes it", async ({
  person,
}) => {
  const checker = await person({ permissions: ["camera"] });
  const club = await foundClub(checker, SETTINGS);
  const name = "Ráden Ayu Désirée Añindyaswári Kusumaningtyás Purnámasári Né";
  const holder = await person({ name });
  const { id } = await admit(checker, holder, club);
  await cardKept(holder.page);
  await holder.goOffline();
  await holder.page.goto(`/card/${club.id}`);

  const { page } = checker;
  async function scan() {
    await qrOn(holder.page).waitFor();
    await camera.pointAt(await holder.page.screenshot());
    await page.goto(`/scan/${club.id}`);
  }
  await scan();
  await expect(text(page, "Valid")).toBeVisible();
  await expect(text(page, name)).toBeVisible();
  await expect(text(page, /^Synced /)).toBeVisible();

  await checker.goOffline();
  await scan();
  await expect(text(page, "Valid as of")).toBeVisible();
  await expect(text(page, /^Ráden Ayu /)).toBeVisible();
  await expect(text(page, "VR-0002")).toBeVisible();
  await expectAccessible(page);

  await page.clock.setSystemTime(Date.now() + 3 * MINUTE_MS);
  await button(page, "Next").click();
  await expect(text(page, "Old code or wrong clock")).toBeVisible();
  await expect(text(page, "VR-0002")).toBeHidden();
  await page.clock.setSystemTime(Date.now());
  await page.reload();
  await expect(text(page, "Valid as of")).toBeVisible();

  await checker.call(membershipAction("remove"), { params: { id }, body: {} });
  // Without the live check, only the synced list can give this verdict.
  await checker.context.route("**/cards/check", (route) => route.abort());
  const liveCheckFailed = page.waitForEvent("requestfailed", (request) =>
    request.url().endsWith("/cards/check"),
  );
  await checker.goOnline();
  await button(page, "Next").click();
  await liveCheckFailed;
  await expect(text(page, "Revoked")).toBeVisible();
  await checker.goOffline();
  await scan();
  await expect(text(page, "Revoked")).toBeVisible();

  await holder.goOnline();
  await expect(text(holder.page, UNAVAILABLE)).toBeVisible();
  expect(await holder.page.evaluate("localStorage.wallet")).not.toContain(
    "credential",
  );
});

test("a card that was never opened shows weeks later, offline, with its photo and a lapsed session, until it expires", async ({
  person,
  server,
}) => {
  const admin = await server.signIn();
  const club = await foundClub(admin, SETTINGS);
  const holder = await person({ name: "Sukarni" });
  const { page } = holder;
  const validUntil = addDays(dateInZone(Date.now(), "Asia/Jakarta"), 40);
  const { id } = await admit(admin, holder, club, { validUntil });
  const photoUrl = await uploadPhoto(server, holder);
  await holder.call(editOwnDetails, { params: { id }, body: { photoUrl } });
  await expect
    .poll(() =>
      page.evaluate(async () => {
        const photoStores = await Promise.all(
          (await caches.keys())
            .filter((name) => name.endsWith("-kept"))
            .map((name) => caches.open(name)),
        );
        return (
          await Promise.all(photoStores.map((photoStore) => photoStore.keys()))
        ).flat().length;
      }),
    )
    .toBeGreaterThan(0);

  await holder.goOffline();
  await page.evaluate(() => {
    const session = JSON.parse(localStorage.session);
    session.state.tokens = null;
    localStorage.session = JSON.stringify(session);
  });
  await page.clock.setSystemTime(Date.now() + 21 * DAY_MS);
  await page.goto("/");
  await button(page, /Vario Riders/).click();
  await expect(text(page, "Sukarni")).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').last()).toBeVisible();
  const first = await readQr(page);
  expect(first).toContain("/c#");

  await page.clock.setSystemTime(Date.now() + 21 * DAY_MS + MINUTE_MS);
  await expect.poll(async () => (await readQr(page)) || first).not.toBe(first);

  await page.clock.setSystemTime(Date.now() + 42 * DAY_MS);
  await expect(text(page, UNAVAILABLE)).toBeVisible();
  await expect(text(page, /has expired/)).toBeVisible();

  await test.step("with no session it learns of a reissue, and leads through Sign-in to the new card", async () => {
    await admin.call(reissueCard, { params: { id } });
    await holder.goOnline();
    await page.clock.setSystemTime(Date.now());
    await button(page, "Sign in again").click();
    await signIn(page, server, holder.email);
    await expect(qrOn(page)).toBeVisible();
    await button(page, "Back").click();
    await expect(tab(page, "Garage")).toBeVisible();
  });
});

test("changes reach an open card at once, and any browser checks its link", async ({
  person,
  visitor,
  server,
}) => {
  const admin = await server.signIn();
  const club = await foundClub(admin, SETTINGS);
  const holder = await person({ name: "Budi" });
  const { page } = holder;
  const { id } = await admit(admin, holder, club);
  await page.goto(`/card/${club.id}`);
  const first = await readQr(page);

  const { page: workshop } = await visitor({ path: first, locale: "id-ID" });
  await expect(text(workshop, "Kartu berlaku")).toBeVisible();
  await button(workshop, "English").click();
  for (const words of ["Valid", "Budi", "VR-0002", "Vario Riders"]) {
    await expect(text(workshop, words)).toBeVisible();
  }
  await expectAccessible(workshop);

  await button(page, "Lost a phone? Reissue card").click();
  await dialogButton(page, "Reissue").click();
  await expectToast(page, "Card reissued");
  await workshop.reload();
  await expect(text(workshop, "Kartu dicabut")).toBeVisible();

  await admin.call(editMembership, {
    params: { id },
    body: { name: "Budi Santoso" },
  });
  await expect(text(page, "Budi Santoso")).toBeVisible();
  await admin.call(updateCommunity, {
    params: { id: club.id },
    body: { cardEnabled: false },
  });
  await expect(text(page, UNAVAILABLE)).toBeVisible();
});

test("a clock that was fast at the last contact, and is corrected offline, costs one tap", async ({
  person,
  server,
}) => {
  const admin = await server.signIn();
  const club = await foundClub(admin, SETTINGS);
  const holder = await person({ name: "Budi" });
  const { page } = holder;
  await admit(admin, holder, club);
  await page.clock.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await page.goto(`/card/${club.id}`);
  await expect(text(page, /clock was 5 min off/)).toBeVisible();
  const verdict = async () =>
    (await admin.call(checkCard, { body: { code: await readQr(page) } })).kind;
  await expect.poll(verdict).toBe("valid");

  await holder.goOffline();
  await page.clock.setSystemTime(Date.now());
  await expect.poll(verdict).toBe("stale");
  await button(page, "The clock is right now").click();
  await qrOn(page).scrollIntoViewIfNeeded();
  await expect.poll(verdict).toBe("valid");
});

test("the scanner asks for the camera where the browser cannot say what it allows", async ({
  person,
}) => {
  const admin = await person({ permissions: ["camera"] });
  const { page } = admin;
  const club = await foundClub(admin, SETTINGS);
  await camera.pointAt(await page.screenshot());
  await page.addInitScript("delete Navigator.prototype.permissions");
  await page.goto(`/scan/${club.id}`);
  await button(page, "Allow camera").click();
  await expect(text(page, "Point at a member's QR code")).toBeVisible();
});
