import { afterAll, afterEach, expect, test, vi } from "vitest";
import { deleteMe } from "@/core/accounts/routes";
import {
  deleteAnnouncement,
  getAnnouncement,
  getInbox,
  listAnnouncements,
  listUnreadPosts,
  markRead,
  setMuted,
} from "@/core/announcements/routes";
import { POST_LIMITS } from "@/core/announcements/schemas";
import { seedMember } from "../communities/testing/fixtures";
import { canSeePicture, uploadPicture } from "../media/testing/pictures";
import { createTestServer } from "../testing/server";
import { seedClub, seedPosts } from "./testing/club";

const server = await createTestServer();
afterEach(() => server.setTime(Date.now()));
afterAll(() => server.close());

test("a read counts once, for the admin and on every device of the reader", async () => {
  const club = await seedClub(server);
  const laptop = await server.signIn(club.member.user.email);
  const [first] = [await club.post(), await club.post()];
  expect(await club.unread(laptop)).toBe(2);
  expect(await club.unread(club.admin)).toBe(0);

  for (const person of [club.member, laptop, club.admin])
    await person.call(markRead, { ...club, body: { ids: [first.id] } });
  expect(await club.unread(laptop)).toBe(1);
  expect((await club.admin.call(listAnnouncements, club)).items).toMatchObject([
    { readCount: 0 },
    { readCount: 1 },
  ]);
  expect((await laptop.call(listAnnouncements, club)).items).toMatchObject([
    { read: false, isNew: true },
    { read: true, isNew: false },
  ]);
  expect(server.published).toContainEqual({
    audience: { users: [laptop.user.id] },
    event: { type: "announcement.read", communityId: club.id },
  });
});

test("a read cannot be recorded on another community's post", async () => {
  const [own, other] = [await seedClub(server), await seedClub(server)];
  const { id } = await other.post();
  await own.member.call(markRead, { ...own, body: { ids: [id] } });
  expect(
    await other.admin.call(getAnnouncement, { params: { id } }),
  ).toMatchObject({ readCount: 0 });
});

test("clearing the count is not reading, never goes back, and leaves later posts unread", async () => {
  const club = await seedClub(server);
  const { id } = await club.post();
  await club.post();
  for (const through of [999, 1])
    await club.member.call(markRead, { ...club, body: { through } });
  expect(await club.unread(club.member)).toBe(0);
  expect(
    await club.admin.call(getAnnouncement, { params: { id } }),
  ).toMatchObject({ readCount: 0 });

  const later = await club.post();
  expect(await club.unread(club.member)).toBe(1);
  await club.admin.call(deleteAnnouncement, { params: { id: later.id } });
  expect(await club.unread(club.member)).toBe(0);
});

test("the count stops at the window, and a newcomer starts from nothing", async () => {
  const club = await seedClub(server);
  await seedPosts(server.context, club.id, club.admin.user.id, 150);
  expect(await club.unread(club.member)).toBe(POST_LIMITS.unreadWindow);

  server.setTime(Date.now() + 1000);
  const newcomer = await server.signIn();
  await seedMember(server, club.id, newcomer);
  expect(await club.unread(newcomer)).toBe(0);
});

test("a muted community keeps its count and raises no notifications", async () => {
  const club = await seedClub(server);
  const { id } = await club.post();
  expect((await club.member.call(listUnreadPosts)).items).toMatchObject([
    { id, communityId: club.id, title: "Dues" },
  ]);
  await club.member.call(setMuted, { ...club, body: { muted: true } });
  expect((await club.member.call(listUnreadPosts)).items).toEqual([]);
  expect((await club.member.call(getInbox)).communities).toMatchObject([
    { muted: true, unread: 1 },
  ]);
});

test("the inbox takes as many queries for twelve communities as for one", async () => {
  const person = await server.signIn();
  const executor = server.context.db.getExecutor();
  async function queriesAfterJoining(more) {
    for (let joined = 0; joined < more; joined++) {
      const club = await seedClub(server);
      await seedMember(server, club.id, person);
      await club.post();
    }
    const spy = vi.spyOn(executor, "executeQuery");
    const { communities } = await person.call(getInbox);
    expect(communities.every(({ unread }) => unread === 1)).toBe(true);
    const queries = spy.mock.calls.length;
    spy.mockRestore();
    return queries;
  }
  const forOne = await queriesAfterJoining(1);
  expect(forOne).toBeGreaterThan(0);
  expect(await queriesAfterJoining(11)).toBe(forOne);
});

test("a membership that ends at midnight stops reading then", async () => {
  const club = await seedClub(server, { timeZone: "Asia/Makassar" });
  await club.post();
  await server.context.db
    .updateTable("memberships")
    .set({ validUntil: "2031-03-31" })
    .where("id", "=", club.membership.id)
    .execute();

  server.setTime("2031-03-31T23:59:00+08:00");
  const member = await server.signIn(club.member.user.email);
  expect((await member.send(listAnnouncements, club)).statusCode).toBe(200);
  expect((await member.call(getInbox)).communities).toMatchObject([
    { accessEndsAt: "2031-03-31T16:00:00.000Z" },
  ]);
  server.setTime("2031-04-01T00:00:00+08:00");
  expect((await member.send(listAnnouncements, club)).statusCode).toBe(403);
});

test("a deleted account's posts stay unsigned with their posters, and its reads go", async () => {
  const club = await seedClub(server);
  const successor = await server.signIn();
  await seedMember(server, club.id, successor, { role: "admin" });
  const posterUrl = await uploadPicture(server, club.admin);
  const { id } = await club.post({ posterUrl });
  await club.member.call(markRead, { ...club, body: { ids: [id] } });
  const view = () => successor.call(getAnnouncement, { params: { id } });

  await club.admin.call(deleteMe);
  await club.member.call(deleteMe);
  expect(await view()).toMatchObject({ authorName: null, readCount: 0 });

  server.setTime(Date.now() + 29 * 24 * 3600_000);
  await server.runJobs();
  const later = await server.signIn(successor.user.email);
  expect(await canSeePicture(server, later, posterUrl)).toBe(true);
});
