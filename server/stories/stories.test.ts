import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, expect, test } from "vitest";
import { deleteMe } from "@/core/accounts/routes";
import * as routes from "@/core/stories/routes";
import { metresBetween } from "@/core/trips/geometry";
import { windingRide } from "@/core/trips/testing/rides";
import { seedCommunity, seedMember } from "../communities/testing/fixtures";
import { canSeePicture, uploadPicture } from "../media/testing/pictures";
import { postgresUrl } from "../testing/database";
import { crossTransaction } from "../testing/locks";
import { createTestServer } from "../testing/server";
import { listReports, takeDownStory } from "./moderation";
import { shareStory, syncTrip } from "./testing/share";

const server = await createTestServer();
const { db } = server.context;
afterAll(() => server.close());

let author, reader;
beforeEach(async () => {
  await db.deleteFrom("stories").execute();
  [author, reader] = [await server.signIn(), await server.signIn()];
});

const feed = async (person) =>
  (await person.call(routes.listStories)).items.map(({ id }) => id);

test("a Story tells nothing of where a trip began, ended or passed home, nor when", async () => {
  const out = windingRide(300);
  const back = out
    .toReversed()
    .map((point, i) => ({ ...point, t: out.at(-1).t + (i + 1) * 1000 }));
  const again = windingRide(200, back.at(-1).t + 1000);
  const trip = await syncTrip(author, { points: [...out, ...back, ...again] });
  const { id } = await author.call(routes.createStory, {
    body: { tripId: trip.id, visibility: "public" },
  });
  const story = await reader.call(routes.getStory, { params: { id } });
  expect(story.route.length).toBeGreaterThan(1);
  for (const point of story.route.flat()) {
    expect(Object.keys(point)).toEqual(["lat", "lng"]);
    expect(
      Math.min(
        metresBetween(point, out[0]),
        metresBetween(point, again.at(-1)),
      ),
    ).toBeGreaterThanOrEqual(500);
  }
  expect(JSON.stringify(story)).not.toContain(author.user.email);
});

test("a retry publishes and announces once, and nobody shares another's trip", async () => {
  const body = {
    id: randomUUID(),
    tripId: (await syncTrip(author)).id,
    visibility: "public",
  };
  await Promise.all(
    [1, 2].map(() => author.call(routes.createStory, { body })),
  );
  expect(await feed(reader)).toEqual([body.id]);
  expect(
    server.published.filter(({ event }) => event?.id === body.id),
  ).toHaveLength(1);
  await expect(
    reader.call(routes.createStory, { body: { ...body, id: randomUUID() } }),
  ).rejects.toMatchObject({ code: "tripNotSynced" });
});

test("the feed pages newest first, up to the daily limit", async () => {
  const shared = [];
  for (let i = 0; i < routes.STORIES_A_DAY; i++)
    shared.unshift(await shareStory(author));
  await expect(shareStory(author)).rejects.toMatchObject({
    code: "tooManyStories",
  });
  const first = await reader.call(routes.listStories);
  const second = await reader.call(routes.listStories, {
    query: { cursor: first.nextCursor },
  });
  const all = [...first.items, ...second.items];
  expect(all.map(({ createdAt }) => createdAt)).toEqual(
    shared.map(({ createdAt }) => createdAt),
  );
  expect(new Set(all.map(({ id }) => id)).size).toBe(shared.length);
  expect(second.nextCursor).toBeNull();
});

test("a community Story leaves the feed with the membership", async () => {
  const club = await seedCommunity(server, author);
  const { id } = await shareStory(author, { communityId: club.id });
  expect(server.published.at(-1)).toMatchObject({
    audience: { membersOf: club.id },
  });
  expect(await feed(reader)).toEqual([]);
  const member = await seedMember(server, club.id, reader);
  expect(await feed(reader)).toEqual([id]);
  await db
    .updateTable("memberships")
    .set({ validUntil: "2020-01-01" })
    .where("id", "=", member.id)
    .execute();
  expect(await feed(reader)).toEqual([]);
});

test("a like counts once and can be taken back", async () => {
  const params = { id: (await shareStory(author)).id };
  await reader.call(routes.setLike, { params, body: { liked: true } });
  expect(
    await reader.call(routes.setLike, { params, body: { liked: true } }),
  ).toMatchObject({ likeCount: 1, liked: true });
  expect(await author.call(routes.getStory, { params })).toMatchObject({
    likeCount: 1,
    liked: false,
  });
  expect(
    await reader.call(routes.setLike, { params, body: { liked: false } }),
  ).toMatchObject({ likeCount: 0, liked: false });
});

test("deleting a Story removes its photos and leaves the trip's", async () => {
  const [ofTrip, added] = [
    await uploadPicture(server, author),
    await uploadPicture(server, author),
  ];
  const trip = await syncTrip(author, { photoUrls: [ofTrip] });
  const story = await author.call(routes.createStory, {
    body: { tripId: trip.id, visibility: "public", photoUrls: [added, ofTrip] },
  });
  const sees = (person) =>
    Promise.all(
      [...story.photoUrls, ofTrip].map((url) =>
        canSeePicture(server, person, url),
      ),
    );
  expect(await sees(reader)).toEqual([true, true, false]);
  await author.call(routes.deleteStory, { params: { id: story.id } });
  await server.runJobs();
  expect(await sees(author)).toEqual([false, false, true]);
});

test("a reader hides an author and shows them again", async () => {
  const { id } = await shareStory(author);
  await reader.call(routes.hideAuthor, { params: { id } });
  expect(await feed(reader)).toEqual([]);
  expect((await reader.call(routes.listHiddenAuthors)).items).toMatchObject([
    { id: author.user.id },
  ]);
  await reader.call(routes.unhideAuthor, { params: { id: author.user.id } });
  expect(await feed(reader)).toEqual([id]);
});

test("the operator sees a report and takes the Story down", async () => {
  const { id } = await shareStory(author, { caption: "Buy now" });
  await reader.call(routes.reportStory, {
    params: { id },
    body: { reason: "spam" },
  });
  expect(await listReports(db)).toMatchObject([
    { storyId: id, reason: "spam", caption: "Buy now" },
  ]);
  expect(await takeDownStory(db, id)).toBe(true);
  expect([await feed(reader), await listReports(db)]).toEqual([[], []]);
});

test("a deleted account's Stories go at once", async () => {
  await shareStory(author);
  await author.call(deleteMe);
  expect(await feed(reader)).toEqual([]);
});

test.skipIf(!postgresUrl)(
  "a like that crosses the Story's deletion finds nothing",
  async () => {
    const params = { id: (await shareStory(author)).id };
    const status = await crossTransaction(
      db,
      (trx) => trx.deleteFrom("stories").execute(),
      () => reader.send(routes.setLike, { params, body: { liked: true } }),
    );
    expect(status).toBe(404);
  },
);

test("the feed, which no schema trims, gives a Story as its own route does", async () => {
  const story = await shareStory(author, { caption: '"Puncak"\n\\ 🏍' });
  expect((await author.call(routes.listStories)).items).toEqual([story]);
});
