import type { Page } from "@playwright/test";
import ICAL from "ical.js";
import { readFileSync } from "node:fs";
import { postPath } from "@/core/announcements/links";
import {
  changeAnnouncement,
  createAnnouncement,
  getAnnouncement,
  listAnnouncements,
} from "@/core/announcements/routes";
import type { NewPost } from "@/core/announcements/schemas";
import { membershipAction } from "@/core/communities/actionRoutes";
import { plainPicture } from "@/server/media/testing/pictures";
import { signIn } from "./steps/accounts";
import { admit, foundClub, membershipKept } from "./steps/communities";
import { addPhotos, jpegFile, uploadPhoto } from "./steps/media";
import type { RunningServer } from "./support/server";
import {
  button,
  choice,
  dialogButton,
  expect,
  expectAccessible,
  expectToast,
  field,
  tab,
  test,
  text,
} from "./support/test";

async function clubWithMember(server: RunningServer, settings = {}) {
  const admin = await server.signIn({ name: "Ana" });
  const member = await server.signIn({ name: "Budi" });
  const club = await foundClub(admin, settings);
  const membership = await admit(admin, member, club);
  const post = (body: Partial<NewPost>) =>
    admin.call(createAnnouncement, {
      params: club,
      body: { kind: "announcement", title: "", body: "", ...body },
    });
  return {
    admin,
    member,
    club,
    membership,
    post,
    path: `/community/${club.id}`,
  };
}

const card = (page: Page, title: string) =>
  page.getByRole("button").filter({ hasText: title });

test("an activity reaches a member's open screen, is answered, edited, cancelled and deleted", async ({
  server,
  person,
}) => {
  const setup = await clubWithMember(server, { timeZone: "Asia/Makassar" });
  const { path } = setup;
  const { page: admin } = await person({ email: setup.admin.email, path });
  const { page: member } = await person({ email: setup.member.email, path });
  await expect(text(member, "No posts yet")).toBeVisible();
  await expect(button(member, "New post")).toHaveCount(0);

  const title = "<b>Sunmori</b> & kopi";
  await button(admin, "New post").click();
  await choice(admin, "Activity").click();
  await field(admin, "Title").fill(title);
  await field(admin, "Date").fill("2091-03-04");
  await field(admin, "Time (WITA)").fill("07:00");
  await field(admin, "Place").fill("Pantai Losari");
  await field(admin, "Message").fill(
    `<img src=x> Route: ${server.url}/health.`,
  );
  await expectAccessible(admin);
  await expect(text(admin, "Also send by e-mail")).toHaveCount(0);
  await button(admin, "Post").click();

  await expect(card(member, title)).toContainText(
    "07:00 WITA (06:00 WIB your time)",
  );
  await expect(text(member, "Latest")).toHaveCount(0);
  await button(member, "Notifications").click();
  await expect(member.getByRole("dialog")).toContainText(
    "raises no notifications",
  );
  await expect(member.getByRole("dialog")).not.toContainText("mail");
  await dialogButton(member, "Close").click();
  await expectAccessible(member);
  await card(member, title).click();
  await expect(text(member, /^<img src=x> Route/)).toBeVisible();
  const opened = member.context().waitForEvent("page");
  await member.getByRole("link", { name: `${server.url}/health` }).click();
  await expect(await opened).toHaveURL(`${server.url}/health`);
  await member.bringToFront();

  await choice(member, "Going").click();
  await expect(text(member, "You are going")).toBeVisible();
  await expectAccessible(member);
  const download = member.waitForEvent("download");
  await button(member, "Add to calendar").click();
  const file = readFileSync(await (await download).path(), "utf8");
  const event = new ICAL.Component(ICAL.parse(file)).getFirstSubcomponent()!;
  expect(event.getFirstPropertyValue("summary")).toBe(title);

  await expect(card(admin, title)).toContainText(/1 going.*Read by 1/);
  await card(admin, title).click();
  await button(admin, "Who is going").click();
  await expect(text(admin, "Budi")).toBeVisible();
  await expectAccessible(admin);
  await button(admin, "Back").click();

  async function manage(action: string) {
    await button(admin, "Manage post").click();
    await dialogButton(admin, action).click();
  }
  await manage("Edit");
  await field(admin, "Place").fill("Benteng Rotterdam");
  await button(admin, "Save").click();
  await expect(text(member, "Benteng Rotterdam")).toBeVisible();
  await expect(text(member, "→ Benteng Rotterdam")).toBeVisible();
  await expect(text(member, /· Edited$/)).toBeVisible();

  await manage("Pin");
  await expect(text(member, "Pinned")).toBeVisible();
  await manage("Cancel activity");
  await expect(text(admin, "Cancel this activity?")).toBeVisible();
  await dialogButton(admin, "Cancel activity").click();
  await expect(text(member, "Cancelled")).toBeVisible();
  await expect(choice(member, "Going")).toHaveCount(0);

  await manage("Delete");
  await expect(text(admin, "Delete this post?")).toBeVisible();
  await dialogButton(admin, "Delete").click();
  await expect(text(admin, "No posts yet")).toBeVisible();
  await expect(text(member, "This post is not available")).toBeVisible();
});

test("posts made while a member was offline arrive once, in order, with the right count on each device", async ({
  server,
  person,
}) => {
  const { member, post } = await clubWithMember(server);
  const device = { email: member.email, path: "/community" };
  const phone = await person({
    ...device,
    viewport: { width: 360, height: 1200 },
  });
  const laptop = await person(device);
  await post({ title: "Notice 1" });
  await expect(tab(phone.page, "Communities, 1 new")).toBeVisible();

  await phone.goOffline();
  for (const number of [2, 3]) await post({ title: `Notice ${number}` });
  await expect(tab(laptop.page, "Communities, 3 new")).toBeVisible();
  await expect(tab(phone.page, "Communities, 1 new")).toBeVisible();
  await phone.goOnline();
  await expect(tab(phone.page, "Communities, 3 new")).toBeVisible();

  await button(phone.page, /^Vario Riders.*3 unread/).click();
  const titles = text(phone.page, /^Notice \d$/);
  // The list recycles its rows, so their order is where they are drawn.
  await expect
    .poll(() =>
      titles.evaluateAll((nodes) =>
        nodes
          .sort(
            (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
          )
          .map((node) => node.textContent),
      ),
    )
    .toEqual(["Notice 3", "Notice 2", "Notice 1"]);
  await expect(tab(laptop.page, "Communities")).toHaveAccessibleName(
    "Communities",
  );
});

test("a cold offline start shows a feed that was never opened, until the membership is lost", async ({
  server,
  person,
}) => {
  const { admin, member, membership, post, path } =
    await clubWithMember(server);
  const posterUrl = await uploadPhoto(server, admin, plainPicture(90, 60));
  const notice = await post({ title: "Dues", body: "Pay by May.", posterUrl });
  const { page, goOffline, goOnline } = await person({ email: member.email });
  const hasPoster = () =>
    page.evaluate(async (id) => {
      for (const name of await caches.keys())
        for (const { url } of await (await caches.open(name)).keys())
          if (url.includes(id)) return true;
      return false;
    }, posterUrl.slice(-36));
  await expect.poll(hasPoster).toBe(true);
  await membershipKept(page);

  await goOffline();
  await page.goto(path);
  await expect(text(page, /last updated/)).toBeVisible();
  await card(page, "Dues").click();
  await expect(text(page, "Pay by May.")).toBeVisible();
  await expect(button(page, "Poster").locator("img")).toHaveJSProperty(
    "naturalWidth",
    90,
  );

  await admin.call(membershipAction("remove"), { params: membership });
  await goOnline();
  await expect(text(page, "For members only")).toBeVisible();
  await expect.poll(hasPoster).toBe(false);
  await goOffline();
  await page.goto(postPath(notice));
  await expect(text(page, "You are offline")).toBeVisible();
});

test("a draft survives a failed send and a restart, and a retry posts once", async ({
  server,
  person,
}) => {
  const { admin, club, path } = await clubWithMember(server);
  const { page } = await person({
    email: admin.email,
    path,
    serviceWorkers: "block",
  });
  await button(page, "New post").click();
  await field(page, "Title").fill("Dues");
  await field(page, "Message").fill("Pay by May.");
  await addPhotos(page, await jpegFile());

  // The server gets the post, and its answer is lost.
  await page.route("**/announcements", async (route) => {
    if (route.request().method() !== "POST") return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await button(page, "Post").click();
  await expect(button(page, "Retry")).toBeVisible();
  await page.unrouteAll();

  await page.reload();
  await expect(field(page, "Message")).toHaveValue("Pay by May.");
  await page.getByRole("switch", { name: "Pin to the top" }).click();
  await button(page, "Post").click();
  await expect(card(page, "Dues")).toBeVisible();
  expect(
    (await admin.call(listAnnouncements, { params: club })).items,
  ).toMatchObject([
    { title: "Dues", pinned: true, posterUrl: expect.any(String) },
  ]);

  await button(page, "New post").click();
  await expect(field(page, "Title")).toHaveValue("");
});

test("a shared link opens the post after sign-in, for members only", async ({
  server,
  person,
  visitor,
}) => {
  const { admin, member, post } = await clubWithMember(server);
  const past = await post({
    kind: "activity",
    title: "Touring Bromo",
    body: "Thanks for coming.",
    eventAt: "2020-03-01T00:00:00Z",
  });
  const { page: sharer } = await person({
    email: admin.email,
    path: `/community/${past.communityId}`,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await button(sharer, "Past activities").click();
  await expect(
    sharer.getByRole("heading", { name: "Past activities" }),
  ).toBeVisible();
  await expectAccessible(sharer);
  await card(sharer, "Touring Bromo").click();
  await button(sharer, "Share").click();
  await expectToast(sharer, "Link copied");
  const shared = await sharer.evaluate(() => navigator.clipboard.readText());
  const link = server.url + postPath(past);
  expect(shared).toBe(
    `*Touring Bromo*\n\nTime: Sun, 1 Mar 2020, 07:00 WIB\nPlace: to be announced\n\nThanks for coming.\n\n${link}`,
  );

  const { page } = await visitor({ path: link });
  await signIn(page, server, member.email);
  await expect(text(page, "Thanks for coming.")).toBeVisible();

  const stranger = await person({ path: link });
  await expect(text(stranger.page, "For members only")).toBeVisible();
  await expect(text(stranger.page, "Touring Bromo")).toHaveCount(0);
});

test("fixing a typo in an open form or an old draft leaves another admin's changes alone", async ({
  server,
  person,
}) => {
  const { admin, post } = await clubWithMember(server);
  const params = await post({
    kind: "activity",
    title: "Sunmroi",
    eventAt: "2091-03-04T00:00:00Z",
    place: "Senayan",
  });
  const { page } = await person({
    email: admin.email,
    path: `${postPath(params)}/edit`,
  });
  await field(page, "Title").fill("Sunmori");
  const eventAt = "2091-03-11T01:00:00.000Z";
  await admin.call(changeAnnouncement, { params, body: { eventAt } });
  await expectAccessible(page);
  await page.reload();
  await expect(field(page, "Title")).toHaveValue("Sunmori");
  await admin.call(changeAnnouncement, { params, body: { place: "Monas" } });
  await button(page, "Save").click();
  await expectToast(page, "Saved");
  expect(await admin.call(getAnnouncement, { params })).toMatchObject({
    title: "Sunmori",
    eventAt,
    place: "Monas",
  });
});

test("a portrait poster shows whole from its thumbnail, and loads in full only when opened", async ({
  server,
  person,
}) => {
  const { admin, member, post, path } = await clubWithMember(server);
  const posterUrl = await uploadPhoto(server, admin, plainPicture(900, 1200));
  const { page, context } = await person({ email: member.email, path });
  let fullLoads = 0;
  context.on(
    "request",
    (request) =>
      (fullLoads += Number(
        request.url().includes(posterUrl) && !request.url().includes("thumb"),
      )),
  );
  await post({ title: "Anniversary", posterUrl });
  const image = card(page, "Anniversary").locator("img");
  await expect(image).toHaveJSProperty("naturalHeight", 512);
  await expect
    .poll(() => image.evaluate((img) => img.clientWidth / img.clientHeight))
    .toBeCloseTo(0.75, 1);
  await card(page, "Anniversary").click();
  await expect(button(page, "Poster").locator("img")).toBeVisible();
  expect(fullLoads).toBe(0);
  await button(page, "Poster").click();
  await expect.poll(() => fullLoads).toBe(1);
});
