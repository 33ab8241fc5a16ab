import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import {
  changeAnnouncement,
  deleteAnnouncement,
  getAnnouncement,
  getHighlights,
  getInbox,
  listAnnouncements,
  listPastActivities,
} from "@/core/announcements/routes";
import { POST_LIMITS } from "@/core/announcements/schemas";
import { DAY_MS, HOUR_MS } from "@/core/dates";
import { seedMember } from "../communities/testing/fixtures";
import { canSeePicture, uploadPicture } from "../media/testing/pictures";
import { connectAs, socketUrl } from "../realtime/testing/sockets";
import { createTestServer } from "../testing/server";
import { seedClub, seedPosts } from "./testing/club";

const server = await createTestServer();
afterAll(() => server.close());

const inMs = (ms) => new Date(Date.now() + ms).toISOString();
const titles = (posts) => posts.map(({ title }) => title);

test("a post keeps its text as typed, and its time in one spelling", async () => {
  const club = await seedClub(server, { timeZone: "Asia/Makassar" });
  const { id } = await club.post({
    kind: "activity",
    title: " <b>Sunmori</b> ",
    body: "<script>alert(1)</script>\n'; drop table --",
    eventAt: "2031-03-01T07:00:00+08:00",
    place: "Losari",
  });
  expect(
    await club.member.call(getAnnouncement, { params: { id } }),
  ).toMatchObject({
    communityId: club.id,
    title: "<b>Sunmori</b>",
    body: "<script>alert(1)</script>\n'; drop table --",
    eventAt: "2031-02-28T23:00:00.000Z",
    timeZone: "Asia/Makassar",
    authorName: club.admin.user.displayName,
    editedAt: null,
    readCount: null,
  });
});

test.each([
  [{ title: "  " }, "required"],
  [{ body: "x".repeat(POST_LIMITS.body + 1) }, "tooLong"],
  [{ title: "a\u0000" }, "controlCharacters"],
  [{ eventAt: "2031-03-01T07:00:00Z" }, "notAnActivity"],
  [{ kind: "activity", eventAt: "9999-12-31T23:59:59-23:00" }, "badDate"],
  [{ posterUrl: "https://example.com/a.jpg" }, "invalid"],
])("refuses bad input (%#)", async (body, code) => {
  const club = await seedClub(server);
  await expect(club.post(body)).rejects.toMatchObject({ code });
});

test("sending again, even at once, posts once and is announced once", async () => {
  const club = await seedClub(server);
  const id = randomUUID();
  const posts = await Promise.all([1, 2, 3].map(() => club.post({ id })));
  expect(posts.map((post) => post.position)).toEqual([1, 1, 1]);
  expect(
    server.published.filter((message) => message.event?.id === id),
  ).toHaveLength(1);
  await expect(club.post({ id, title: "Changed" })).rejects.toMatchObject({
    code: "alreadyPosted",
  });

  const other = await seedClub(server);
  await expect(other.post({ id })).rejects.toMatchObject({
    code: "alreadyPosted",
  });
});

test("only a change of content marks a post as edited", async () => {
  const club = await seedClub(server);
  const { id } = await club.post({ kind: "activity", place: "Monas" });
  const change = (body) =>
    club.admin.call(changeAnnouncement, { params: { id }, body });
  const revision = async () =>
    (await club.member.call(getInbox)).communities[0].revision;

  const first = await revision();
  await change({ title: "Dues" });
  expect(await revision()).toBe(first);
  expect(await change({ pinned: true, cancelled: true })).toMatchObject({
    pinned: true,
    cancelled: true,
    editedAt: null,
  });
  expect(await revision()).toBeGreaterThan(first);
  expect(await change({ body: "New" })).toMatchObject({
    title: "Dues",
    place: "Monas",
    pinned: true,
    cancelled: true,
    editedAt: expect.any(String),
  });
  expect(await change({ place: null, pinned: false })).toMatchObject({
    place: null,
    pinned: false,
  });

  const history = await server.context.db
    .selectFrom("communityHistory")
    .select("action")
    .where("communityId", "=", club.id)
    .orderBy("id")
    .execute();
  expect(history.map(({ action }) => action)).toEqual([
    "post",
    "edit-post",
    "edit-post",
    "edit-post",
  ]);
});

test("pins are capped, also when made at once", async () => {
  const club = await seedClub(server);
  const results = await Promise.allSettled(
    Array.from({ length: 7 }, () => club.post({ pinned: true })),
  );
  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual([
    "tooManyPinned",
    "tooManyPinned",
  ]);
  const { items } = await club.member.call(listAnnouncements, club);
  expect(items).toHaveLength(POST_LIMITS.pinned);
});

test("upcoming activities come soonest first, and move to the past some hours after they begin", async () => {
  const club = await seedClub(server);
  for (const [title, ms] of [
    ["next month", 30 * DAY_MS],
    ["last week", -7 * DAY_MS],
    ["under way", -HOUR_MS],
    ["yesterday", -DAY_MS],
    ["tomorrow", DAY_MS],
  ])
    await club.post({ kind: "activity", title, eventAt: inMs(ms) });
  await club.post({ kind: "activity", title: "no date yet" });
  await club.post({ title: "rules", pinned: true });

  const { pinned, upcoming } = await club.member.call(getHighlights, club);
  expect(titles(pinned)).toEqual(["rules"]);
  expect(titles(upcoming)).toEqual(["under way", "tomorrow", "next month"]);
  const past = await club.member.call(listPastActivities, club);
  expect(titles(past.items)).toEqual(["yesterday", "last week"]);
});

test.each([
  ["the feed", listAnnouncements, 250],
  ["past activities", listPastActivities, 25],
])(
  "paging %s misses and repeats nothing while posts arrive",
  async (_, route, total) => {
    const club = await seedClub(server);
    await seedPosts(server.context, club.id, club.admin.user.id, 250);
    const positions = [];
    let cursor;
    do {
      const page = await club.member.call(route, {
        ...club,
        query: { cursor },
      });
      positions.push(...page.items.map(({ position }) => position));
      cursor = page.nextCursor;
      await club.post();
    } while (cursor);
    expect(positions).toEqual(
      Array.from({ length: total }, (_, index) => 250 - (index * 250) / total),
    );
  },
);

test("a poster is its uploader's, is seen by members only, and goes with its post", async () => {
  const club = await seedClub(server);
  const stranger = await server.signIn();
  const posterUrl = await uploadPicture(server, club.admin);
  await expect(
    club.post({ posterUrl: await uploadPicture(server, club.member) }),
  ).rejects.toMatchObject({ code: "foreignMedia" });

  const params = { id: (await club.post({ posterUrl })).id };
  const coAdmin = await server.signIn();
  await seedMember(server, club.id, coAdmin, { role: "admin" });
  await coAdmin.call(changeAnnouncement, { params, body: { title: "New" } });
  expect(await canSeePicture(server, club.member, posterUrl)).toBe(true);
  expect(await canSeePicture(server, stranger, posterUrl)).toBe(false);

  await coAdmin.call(deleteAnnouncement, { params });
  expect(await canSeePicture(server, club.admin, posterUrl)).toBe(false);
  await expect(
    club.member.call(getAnnouncement, { params }),
  ).rejects.toMatchObject({ code: "notFound" });
});

test("members hear of a post, its edit and its deletion; once removed, of nothing", async () => {
  const club = await seedClub(server);
  const url = await socketUrl(server);
  const member = await connectAs(url, club.member);
  const admin = await connectAs(url, club.admin);

  const { id } = await club.post();
  await club.admin.call(changeAnnouncement, {
    params: { id },
    body: { title: "New" },
  });
  await club.admin.call(deleteAnnouncement, { params: { id } });
  for (const change of ["created", "updated", "deleted"]) {
    const type = `announcement.${change}`;
    expect(await member.next(type)).toMatchObject({
      type,
      communityId: club.id,
      id,
    });
    await admin.next(type);
  }

  await server.context.db
    .updateTable("memberships")
    .set({ status: "removed" })
    .where("id", "=", club.membership.id)
    .execute();
  await club.post();
  await admin.next("announcement.created");
  expect(await member.events()).toEqual([]);
  expect(await club.member.call(getInbox)).toMatchObject({
    communities: [],
    standings: [{ status: "removed" }],
    going: [],
  });
});
