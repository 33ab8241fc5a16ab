import { DAY_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import type { RouteValues } from "@/core/route";
import { STORIES_A_DAY, type createStory } from "@/core/stories/routes";
import { lockUser } from "../accounts/users";
import { lockCommunity, requireMember } from "../communities/access";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { copyMedia, setHeldMedia } from "../media/holders";
import type { TripSnapshot } from "./snapshot";

type Draft = RouteValues<typeof createStory>["body"] & { id: string };

async function readTrip(
  { db, work }: Context,
  ownerId: string,
  id: string,
): Promise<TripSnapshot> {
  const record = await db
    .selectFrom("syncRecords")
    .select("content")
    .where("ownerId", "=", ownerId)
    .where("id", "=", id)
    .where("entity", "=", "trip")
    .executeTakeFirst();
  if (!record) throw new Problem("tripNotSynced");
  if (!record.content) throw new Problem("notFound");
  return work.run("snapshotTrip", Buffer.from(record.content), ownerId);
}

/** The trip's photos are copied, so that neither's deletion touches the other. */
async function holdPhotos(
  trx: Database,
  { id, photoUrls }: Draft,
  trip: TripSnapshot,
  authorId: string,
): Promise<string[]> {
  const holder = { kind: "story", id };
  const shared = photoUrls.filter((url) => trip.photoUrls.includes(url));
  const copies = await copyMedia(trx, holder, shared, authorId);
  const urls = photoUrls.map((url) => copies[shared.indexOf(url)] ?? url);
  await setHeldMedia(trx, holder, urls, authorId);
  return urls;
}

async function isPublished(db: Database, authorId: string, id: string) {
  const earlier = await db
    .selectFrom("stories")
    .select("authorId")
    .where("id", "=", id)
    .executeTakeFirst();
  if (earlier && earlier.authorId !== authorId) throw new Problem("idInUse");
  return !!earlier;
}

async function insertStory(
  trx: Database,
  authorId: string,
  draft: Draft,
  trip: TripSnapshot,
  now: number,
): Promise<boolean> {
  const { id, tripId, caption, communityId } = draft;
  await lockUser(trx, authorId);
  // A retry may have been reading the trip at the same time.
  if (await isPublished(trx, authorId, id)) return false;
  if (communityId) {
    await lockCommunity(trx, communityId);
    await requireMember(trx, communityId, authorId, now);
  }
  const today = await trx
    .selectFrom("stories")
    .select("id")
    .where("authorId", "=", authorId)
    .where("createdAt", ">", now - DAY_MS)
    .execute();
  if (today.length >= STORIES_A_DAY)
    throw new Problem("tooManyStories", { max: STORIES_A_DAY });

  const photoUrls = JSON.stringify(
    await holdPhotos(trx, draft, trip, authorId),
  );
  const { title, distanceM, durationS, route } = trip;
  await trx
    .insertInto("stories")
    .values({
      id,
      authorId,
      tripId,
      caption,
      communityId,
      photoUrls,
      title,
      distanceM,
      durationS,
      route,
      createdAt: now,
    })
    .execute();
  return true;
}

/** Stores a snapshot of the trip. False if this Story was there already. */
export async function publishStory(
  context: Context,
  authorId: string,
  draft: Draft,
): Promise<boolean> {
  const { db, now } = context;
  if (await isPublished(db, authorId, draft.id)) return false;
  const trip = await readTrip(context, authorId, draft.tripId);
  return db
    .transaction()
    .execute((trx) => insertStory(trx, authorId, draft, trip, now()));
}
