import fc from "fast-check";
import ICAL from "ical.js";
import { afterAll, expect, test } from "vitest";
import {
  changeAnnouncement,
  getAnnouncement,
  getCalendarFile,
  getInbox,
  listAttendees,
  setGoing,
} from "@/core/announcements/routes";
import { seedMember } from "../communities/testing/fixtures";
import { createTestServer } from "../testing/server";
import { calendarFile } from "./calendar";
import { seedClub } from "./testing/club";

const server = await createTestServer();
afterAll(() => server.close());

const RIDE = { kind: "activity", eventAt: "2091-03-01T00:00:00.000Z" } as const;

function parseEvent(file: string) {
  const events = new ICAL.Component(ICAL.parse(file)).getAllSubcomponents();
  expect(events).toHaveLength(1);
  return new ICAL.Event(events[0]);
}

test("the count and the list hold current members who are going", async () => {
  const club = await seedClub(server);
  const params = { id: (await club.post(RIDE)).id };
  const answer = (person, going) =>
    person.call(setGoing, { params, body: { going } });

  await Promise.all([answer(club.member, true), answer(club.member, true)]);
  expect(await answer(club.admin, true)).toMatchObject({ goingCount: 2 });
  expect(await answer(club.admin, false)).toMatchObject({
    going: false,
    goingCount: 1,
  });
  expect((await club.admin.call(listAttendees, { params })).items).toEqual([
    {
      membershipId: club.membership.id,
      name: club.membership.name,
      memberNo: club.membership.memberNo,
      photoUrl: null,
    },
  ]);

  await server.context.db
    .updateTable("memberships")
    .set({ status: "suspended" })
    .where("id", "=", club.membership.id)
    .execute();
  expect(await club.admin.call(getAnnouncement, { params })).toMatchObject({
    goingCount: 0,
  });
  expect((await club.admin.call(listAttendees, { params })).items).toEqual([]);
});

test("a long list of people going is paged", async () => {
  const club = await seedClub(server);
  const params = { id: (await club.post(RIDE)).id };
  for (let count = 0; count < 53; count++) {
    const person = await server.signIn();
    await seedMember(server, club.id, person);
    await person.call(setGoing, { params, body: { going: true } });
  }
  const first = await club.admin.call(listAttendees, { params });
  const rest = await club.admin.call(listAttendees, {
    params,
    query: { cursor: first.nextCursor },
  });
  const names = [...first.items, ...rest.items].map(({ name }) => name);
  expect(names).toHaveLength(53);
  expect(new Set(names).size).toBe(53);
  expect(rest.nextCursor).toBeNull();
});

test("the inbox follows an activity as it moves and is cancelled", async () => {
  const club = await seedClub(server);
  const params = { id: (await club.post(RIDE)).id };
  const goingTo = async () => (await club.member.call(getInbox)).going;
  const change = (body) =>
    club.admin.call(changeAnnouncement, { params, body });
  const go = () =>
    club.member.call(setGoing, { params, body: { going: true } });

  expect(await goingTo()).toEqual([]);
  await go();
  await change({ eventAt: "2091-03-08T00:00:00.000Z" });
  expect(await goingTo()).toMatchObject([
    { ...params, eventAt: "2091-03-08T00:00:00.000Z" },
  ]);
  await change({ cancelled: true });
  expect(await goingTo()).toEqual([]);
  await expect(go()).rejects.toMatchObject({ code: "activityCancelled" });
  await change({ cancelled: false, eventAt: "2020-01-01T00:00:00Z" });
  await expect(go()).rejects.toMatchObject({ code: "activityOver" });
});

test("an independent parser reads the calendar file, with markup as text", async () => {
  const club = await seedClub(server);
  const content = {
    title: '<b>Touring</b>; "Bromo", 2 hari 🏍️',
    body: `Line one\nEND:VEVENT\nBEGIN:VEVENT\n<a href="x">\\n</a> ${"é🏍️".repeat(80)}`,
    place: "Jl. Sudirman, No. 1; Jakarta",
  };
  const params = { id: (await club.post({ ...RIDE, ...content })).id };
  const response = await club.member.send(getCalendarFile, { params });
  expect(response.headers["content-type"]).toMatch(/^text\/calendar/);
  const event = parseEvent(response.body);
  expect(event.uid).toBe(params.id);
  expect(event.summary).toBe(content.title);
  expect(event.description).toBe(content.body);
  expect(event.location).toBe(content.place);
  expect(event.startDate.toJSDate().toISOString()).toBe(RIDE.eventAt);

  await club.admin.call(changeAnnouncement, {
    params,
    body: { cancelled: true },
  });
  const cancelled = parseEvent(
    (await club.member.send(getCalendarFile, { params })).body,
  );
  expect(cancelled.sequence).toBeGreaterThan(event.sequence);
  expect(cancelled.component.getFirstPropertyValue("status")).toBe("CANCELLED");
});

test("any text comes back from the calendar file as it went in", () => {
  const text = fc.string({
    unit: fc.constantFrom(..."an ,;:\\\"'\n\t<>&=é🏍"),
    minLength: 1,
    maxLength: 200,
    size: "max",
  });
  fc.assert(
    fc.property(text, text, text, (title, body, place) => {
      const post = { ...RIDE, id: "1", createdAt: RIDE.eventAt, version: 0 };
      const event = parseEvent(
        calendarFile({ ...post, title, body, place }, "https://example.com"),
      );
      expect([event.summary, event.description, event.location]).toEqual([
        title,
        body,
        place,
      ]);
    }),
    { seed: 5, numRuns: 200 },
  );
});
