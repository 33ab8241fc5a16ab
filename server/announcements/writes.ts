import { endRefusal } from "@/core/announcements/activities";
import { changeBetween, isSamePlace } from "@/core/announcements/changes";
import {
  POST_LIMITS,
  type NewPost,
  type PostChange,
  type PostContent,
  type PostKind,
} from "@/core/announcements/schemas";
import { Problem } from "@/core/problems";
import { lockAsAdmin } from "../communities/access";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { deleteMedia, setHeldMedia } from "../media/holders";
import { touchFeed, type FeedUpdate } from "./feeds";
import { mailThoseGoing, startMailing } from "./mailings";
import { requirePostRow } from "./reading";
import { previousOf, scheduleOf, type PostRow } from "./tables";
import { isUpcoming, upcomingBounds } from "./upcoming";

export const POSTER_HOLDER = "announcement";

/** One admin's request, in its transaction. */
export interface Write {
  trx: Database;
  context: Context;
  userId: string;
  now: number;
}

/** Undefined where a retry found the work done. */
export type Written = { post: PostRow; feed: FeedUpdate } | undefined;

function contentColumns(kind: PostKind, content: PostContent) {
  const { title, body, posterUrl = null } = content;
  const { eventAt = null, endsAt = null } = content;
  const place = content.place || null;
  if (kind !== "activity" && (eventAt || endsAt || place))
    throw new Problem("notAnActivity");
  const refusal = endRefusal({ eventAt, endsAt });
  if (refusal) throw new Problem(refusal);
  return { title, body, posterUrl, eventAt, endsAt, place };
}

const differs = (row: PostRow, columns: Partial<PostRow>): boolean =>
  Object.entries(columns).some(
    ([name, value]) => row[name as keyof PostRow] !== value,
  );

/** Pinned posts and upcoming activities are sent whole, so their number is capped. */
async function requireRoom({ trx, now }: Write, post: PostRow) {
  const posts = trx
    .selectFrom("announcements")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("communityId", "=", post.communityId);
  for (const [isAmong, query, code, max] of [
    [
      post.pinnedAt,
      posts.where("pinnedAt", "is not", null),
      "tooManyPinned",
      POST_LIMITS.pinned,
    ],
    [
      post.eventAt,
      posts.where(isUpcoming(upcomingBounds(now))),
      "tooManyUpcoming",
      POST_LIMITS.upcoming,
    ],
  ] as const) {
    if (isAmong && (await query.executeTakeFirstOrThrow()).count > max)
      throw new Problem(code, { max });
  }
}

const holdPoster = ({ trx, userId }: Write, post: PostRow) =>
  setHeldMedia(
    trx,
    { kind: POSTER_HOLDER, id: post.id, communal: true },
    [post.posterUrl],
    userId,
  );

export async function createPost(
  write: Write,
  communityId: string,
  input: NewPost & { id: string },
): Promise<Written> {
  const { trx, context, userId, now } = write;
  await lockAsAdmin(trx, communityId, userId);
  const { id, kind, pinned } = input;
  const columns = { communityId, kind, ...contentColumns(kind, input) };
  const earlier = await trx
    .selectFrom("announcements")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  if (earlier && differs(earlier, columns)) throw new Problem("alreadyPosted");
  if (earlier) return undefined;

  const at = new Date(now).toISOString();
  const feed = await touchFeed(trx, communityId, 1, now);
  const post = await trx
    .insertInto("announcements")
    .values({
      ...columns,
      id,
      authorId: userId,
      position: feed.lastPosition,
      createdAt: at,
      pinnedAt: pinned ? at : null,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await requireRoom(write, post);
  if (post.posterUrl) await holdPoster(write, post);
  if (input.email) await startMailing(trx, context, id);
  return { post, feed };
}

/** The second read follows the lock, so it sees what another admin did a moment ago. */
async function lockPost({ trx, userId }: Write, id: string) {
  await lockAsAdmin(trx, (await requirePostRow(trx, id)).communityId, userId);
  return requirePostRow(trx, id);
}

export async function changePost(
  write: Write,
  id: string,
  { pinned, cancelled, email, newPlace, ...edits }: PostChange,
): Promise<Written> {
  const { trx, context, userId, now } = write;
  const before = await lockPost(write, id);
  if (cancelled && before.kind !== "activity")
    throw new Problem("notAnActivity");

  const at = new Date(now).toISOString();
  const stamp = (wanted: boolean | undefined, since: string | null) =>
    wanted === false ? null : (since ?? (wanted ? at : null));
  const content = contentColumns(before.kind, { ...before, ...edits });
  const cancelledAt = stamp(cancelled, before.cancelledAt);
  const columns = {
    ...content,
    cancelledAt,
    pinnedAt: stamp(pinned, before.pinnedAt),
    editedAt: differs(before, content) ? at : before.editedAt,
    version:
      before.version + Number(differs(before, { ...content, cancelledAt })),
  };
  const mailed = email && (await startMailing(trx, context, id));
  if (!differs(before, columns) && !mailed) return undefined;

  const relocated = newPlace ?? !isSamePlace(before.place, content.place);
  const known = scheduleOf(
    relocated ? before : { ...before, place: content.place },
  );
  const change = changeBetween(known, scheduleOf(columns), now);
  const feed = await touchFeed(trx, before.communityId, change ? 1 : 0, now);
  // Someone who missed a new time must still see it after a new place has followed.
  const { time, place } = previousOf(before) ?? {};
  const post = await trx
    .updateTable("announcements")
    .set({
      ...columns,
      ...(change && {
        position: feed.lastPosition,
        previous: JSON.stringify({ time, place, ...change }),
        changedAt: at,
        changedBy: userId,
        readCount: 0,
      }),
    })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (change) await mailThoseGoing(trx, context, { ...post, ...known }, userId);
  await requireRoom(write, post);
  await holdPoster(write, post);
  return { post, feed };
}

export async function deletePost(write: Write, id: string): Promise<Written> {
  const { trx, context, userId, now } = write;
  const post = await lockPost(write, id);
  // To those who are going, this is a cancellation.
  await mailThoseGoing(trx, context, { ...post, ...scheduleOf(post) }, userId);
  await trx.deleteFrom("announcements").where("id", "=", id).execute();
  await deleteMedia(trx, POSTER_HOLDER, [id]);
  return { post, feed: await touchFeed(trx, post.communityId, 0, now) };
}
