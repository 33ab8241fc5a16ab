import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, expect, test } from "vitest";
import { deleteMe } from "@/core/accounts/routes";
import { postsBetween } from "@/core/announcements/inbox";
import * as routes from "@/core/announcements/routes";
import { DAY_MS, HOUR_MS } from "@/core/dates";
import { seedMember } from "../communities/testing/fixtures";
import { seedAccounts } from "../mail/testing/members";
import { startOnReleasedData } from "../testing/released";
import { createTestServer } from "../testing/server";
import { seedClub } from "./testing/club";

const server = await createTestServer();
afterAll(() => server.close());

const inHours = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();
const RIDE = {
  kind: "activity",
  title: "Sunmori",
  eventAt: inHours(48),
  place: "Parkir Senyan",
} as const;

let club, admin, member, ride, params;
const change = (body, by = admin) =>
  by.call(routes.changeAnnouncement, { params, body });
const seenBy = (person) => person.call(routes.getAnnouncement, { params });
const read = (person, { position }) =>
  person.call(routes.markRead, {
    params: club.params,
    body: { positions: [position] },
  });
const go = (person) =>
  person.call(routes.setGoing, { params, body: { going: true } });
async function join(values = {}) {
  const person = await server.signIn();
  await seedMember(server, club.id, person, values);
  return person;
}

beforeEach(async () => {
  club = await seedClub(server);
  ({ admin, member } = club);
  ride = await club.post(RIDE);
  params = { id: ride.id };
  await read(member, ride);
});

test.each([
  [{ eventAt: inHours(50) }, { time: { eventAt: RIDE.eventAt, endsAt: null } }],
  [{ place: "Monas" }, { place: RIDE.place }],
  [{ place: "Parkir Senayan", newPlace: true }, { place: RIDE.place }],
  [{ cancelled: true }, { cancelled: false }],
])(
  "%j makes an activity unread again, first in the feed and worth a notification",
  async (body, previous) => {
    await club.post();
    await member.call(routes.markRead, {
      params: club.params,
      body: { through: 99 },
    });
    const before = await member.call(routes.getInbox);
    expect(await seenBy(admin)).toMatchObject({ readCount: 1 });

    expect(await change(body)).toMatchObject({ read: true, readCount: 0 });
    const { items } = await member.call(routes.listAnnouncements, {
      params: club.params,
    });
    expect(items[0]).toMatchObject({ id: ride.id, read: false, isNew: true });
    expect(items[0].previous).toEqual(previous);
    expect(await club.unread(member)).toBe(1);
    const unread = (await member.call(routes.listUnreadPosts)).items;
    expect(
      postsBetween(before, await member.call(routes.getInbox), unread),
    ).toMatchObject([{ id: ride.id, previous }]);
  },
);

test.each([
  { title: "Sunmori Maret", body: "Bawa jas hujan" },
  { place: "parkir Senayan." },
  { place: "Parkir Timur Senayan", newPlace: false },
  { pinned: true, eventAt: RIDE.eventAt },
])("%j is no news", async (body) => {
  expect(await change(body)).toMatchObject({
    readCount: 1,
    previous: null,
    position: ride.position,
  });
  expect(await seenBy(member)).toMatchObject({ read: true, isNew: false });
});

test("a second change keeps the first in view, and another admin's change is news to the author", async () => {
  await change({ eventAt: inHours(50) });
  const changed = await change(
    { place: "Monas" },
    await join({ role: "admin" }),
  );
  expect(changed.previous).toEqual({
    time: { eventAt: RIDE.eventAt, endsAt: null },
    place: RIDE.place,
  });
  expect(await seenBy(admin)).toMatchObject({ read: false });
  await read(admin, changed);
  expect(await seenBy(admin)).toMatchObject({ read: true, readCount: 1 });
});

test("having read the old plan does not count, however late that reaches the server", async () => {
  const readers = await Promise.all(
    Array.from({ length: 6 }, () => server.signIn()),
  );
  for (const person of readers) await seedMember(server, club.id, person);
  await Promise.all([
    change({ place: "Monas" }),
    ...readers.map((person) => read(person, ride)),
  ]);
  await read(member, ride);
  expect(await seenBy(admin)).toMatchObject({ readCount: 0 });
  expect(await seenBy(member)).toMatchObject({ read: false });
});

test("a muted community notifies of a change only those who are going", async () => {
  const other = await join();
  await go(member);
  for (const person of [member, other])
    await person.call(routes.setMuted, {
      params: club.params,
      body: { muted: true },
    });
  await change({ cancelled: true });
  expect((await member.call(routes.listUnreadPosts)).items).toHaveLength(1);
  expect((await other.call(routes.listUnreadPosts)).items).toEqual([]);
});

test("an activity stays upcoming until its end", async () => {
  const tour = await club.post({
    ...RIDE,
    eventAt: inHours(-30),
    endsAt: inHours(1),
  });
  const short = await club.post({
    ...RIDE,
    eventAt: inHours(-2),
    endsAt: inHours(-1),
  });
  const idsOf = (posts) => posts.map(({ id }) => id);
  const inClub = { params: club.params };
  expect(
    idsOf((await member.call(routes.getHighlights, inClub)).upcoming),
  ).toEqual([tour.id, ride.id]);
  expect(
    idsOf((await member.call(routes.listPastActivities, inClub)).items),
  ).toEqual([short.id]);

  params = { id: tour.id };
  await go(member);
  expect(idsOf((await member.call(routes.getInbox)).going)).toEqual([tour.id]);
  const { body } = await member.send(routes.getCalendarFile, { params });
  expect(body).toContain(`DTEND:${tour.endsAt.replace(/[-:]|\.\d+/g, "")}`);
});

test.each([
  [{ endsAt: inHours(47) }, "endsBeforeStart"],
  [{ eventAt: null, endsAt: inHours(50) }, "endsBeforeStart"],
  [
    { endsAt: new Date(Date.now() + 365 * DAY_MS).toISOString() },
    "activityTooLong",
  ],
])("%j is refused", (body, code) =>
  expect(change(body)).rejects.toMatchObject({ code }),
);

test("admins see who has not read it, those going first, through every page", async () => {
  await go(await join({ name: "Zaki", phone: "+6281200000001" }));
  await go(member);
  await join({ status: "removed" });
  await seedMember(server, club.id, null, { name: "Agus" });
  await seedAccounts(server.context.db, club.id, 60);

  const first = await admin.call(routes.listNonReaders, { params });
  const second = await admin.call(routes.listNonReaders, {
    params,
    query: { cursor: first.nextCursor },
  });
  expect(first.items.slice(0, 2)).toMatchObject([
    { name: "Zaki", going: true, phone: "+6281200000001", hasAccount: true },
    { name: "Agus", going: false, hasAccount: false },
  ]);
  const names = [...first.items, ...second.items].map(({ name }) => name);
  expect([names.length, new Set(names).size, second.nextCursor]).toEqual([
    62,
    62,
    null,
  ]);
});

test("members see the names of those going, and no picture or phone", async () => {
  await go(
    await join({
      name: "Zaki",
      phone: "+6281200000001",
      photoUrl: `/media/${randomUUID()}`,
    }),
  );
  expect((await member.call(routes.listAttendees, { params })).items).toEqual([
    {
      membershipId: expect.any(String),
      name: "Zaki",
      memberNo: expect.any(String),
      photoUrl: null,
    },
  ]);
});

test("a post that is sent again with Pin turned on is pinned, and not doubled", async () => {
  const id = randomUUID();
  const first = await club.post({ id, pinned: false });
  expect(await club.post({ id, pinned: true })).toEqual({
    ...first,
    pinned: true,
  });
});

test("devices learn that their copies are old when an author deletes their account", async () => {
  await join({ role: "admin" });
  const revision = async () =>
    (await member.call(routes.getInbox)).communities[0].revision;
  const before = await revision();
  await admin.call(deleteMe);
  expect(await revision()).toBeGreaterThan(before);
  expect(await seenBy(member)).toMatchObject({ authorName: null });
});

test("an activity that 0.1.0 stored can be moved", async () => {
  const { server: upgraded, facts } = await startOnReleasedData();
  params = { id: facts.activityId };
  const reader = await upgraded.signIn(facts.people.member.email);
  const before = await seenBy(reader);
  expect(before).toMatchObject({ endsAt: null, previous: null });
  await change(
    { place: "Another place" },
    await upgraded.signIn(facts.people.admin.email),
  );
  expect(await seenBy(reader)).toMatchObject({
    isNew: true,
    going: before.going,
    previous: { place: before.place },
  });
});
