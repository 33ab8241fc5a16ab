import { DAY_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import type { RecordOf } from "@/core/records";
import type { RouteValues } from "@/core/route";
import { publicRoute } from "@/core/stories/publicRoute";
import { STORIES_A_DAY, type createStory } from "@/core/stories/routes";
import { lockUser } from "../accounts/users";
import { lockCommunity, requireMember } from "../communities/access";
import type { Database } from "../database/types";
import { copyMedia, setHeldMedia } from "../media/holders";

type Draft = RouteValues<typeof createStory>["body"] & { id: string };

async function readTrip(
  trx: Database,
  ownerId: string,
  id: string,
): Promise<RecordOf<"trip">> {
  const record = await trx
    .selectFrom("syncRecords")
    .select("content")
    .where("ownerId", "=", ownerId)
    .where("id", "=", id)
    .where("entity", "=", "trip")
    .executeTakeFirst();
  if (!record) throw new Problem("tripNotSynced");
  if (!record.content) throw new Problem("notFound");
  return JSON.parse(record.content);
}

/** The trip's photos are copied, so that neither's deletion touches the other. */
async function holdPhotos(
  trx: Database,
  { id, photoUrls }: Draft,
  trip: RecordOf<"trip">,
  authorId: string,
): Promise<string[]> {
  const holder = { kind: "story", id };
  const shared = photoUrls.filter((url) => trip.photoUrls.includes(url));
  const copies = await copyMedia(trx, holder, shared, authorId);
  const urls = photoUrls.map((url) => copies[shared.indexOf(url)] ?? url);
  await setHeldMedia(trx, holder, urls, authorId);
  return urls;
}

/** Stores a snapshot of the trip. False if this Story was there already. */
export async function publishStory(
  trx: Database,
  authorId: string,
  draft: Draft,
  now: number,
): Promise<boolean> {
  const { id, tripId, caption, communityId } = draft;
  await lockUser(trx, authorId);
  const earlier = await trx
    .selectFrom("stories")
    .select("authorId")
    .where("id", "=", id)
    .executeTakeFirst();
  if (earlier?.authorId === authorId) return false;
  if (earlier) throw new Problem("idInUse");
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

  const trip = await readTrip(trx, authorId, tripId);
  const photoUrls = JSON.stringify(
    await holdPhotos(trx, draft, trip, authorId),
  );
  const { title, distanceM, durationS } = trip;
  const route = JSON.stringify(publicRoute(trip));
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
