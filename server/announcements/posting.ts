import { randomUUID } from "node:crypto";
import type { FastifyInstance } from "fastify";
import { upcomingFrom } from "@/core/announcements/activities";
import {
  changeAnnouncement,
  createAnnouncement,
  deleteAnnouncement,
} from "@/core/announcements/routes";
import {
  POST_LIMITS,
  type NewPost,
  type PostChange,
  type PostContent,
  type PostKind,
} from "@/core/announcements/schemas";
import { Problem } from "@/core/problems";
import { lockAsAdmin } from "../communities/access";
import { writeHistory } from "../communities/history";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { serve } from "../http/serve";
import { deleteMedia, setHeldMedia } from "../media/holders";
import { readPost, requirePostRow } from "./reading";
import type { PostRow } from "./tables";

export const POSTER_HOLDER = "announcement";

const ACTIONS = {
  "announcement.created": "post",
  "announcement.updated": "edit-post",
  "announcement.deleted": "delete-post",
} as const;

function contentColumns(kind: PostKind, content: PostContent) {
  const { title, body, posterUrl = null, eventAt = null } = content;
  const place = content.place || null;
  if (kind !== "activity" && (eventAt || place))
    throw new Problem("notAnActivity");
  return { title, body, posterUrl, eventAt, place };
}

const differs = (row: PostRow, columns: Partial<PostRow>): boolean =>
  Object.entries(columns).some(
    ([name, value]) => row[name as keyof PostRow] !== value,
  );

/** Marks the board as changed, and answers with its last position once `added` posts are counted. */
async function touchFeed(
  trx: Database,
  communityId: string,
  added: 0 | 1,
  now: number,
): Promise<number> {
  const { lastPosition } = await trx
    .insertInto("boards")
    .values({ communityId, lastPosition: added, revision: now })
    .onConflict((conflict) =>
      conflict.column("communityId").doUpdateSet((eb) => ({
        lastPosition: eb("boards.lastPosition", "+", added),
        // A time, not a count: after a restore, a count would reach a value that devices have seen.
        revision: eb
          .case()
          .when("boards.revision", "<", now)
          .then(eb.ref("excluded.revision"))
          .else(eb("boards.revision", "+", 1))
          .end(),
      })),
    )
    .returning("lastPosition")
    .executeTakeFirstOrThrow();
  return lastPosition;
}

/** Pinned posts and upcoming activities are sent whole, so their number is capped. */
async function requireRoom(trx: Database, post: PostRow, now: number) {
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
      posts.where("eventAt", ">=", upcomingFrom(now)),
      "tooManyUpcoming",
      POST_LIMITS.upcoming,
    ],
  ] as const) {
    if (isAmong && (await query.executeTakeFirstOrThrow()).count > max)
      throw new Problem(code, { max });
  }
}

const holdPoster = (trx: Database, post: PostRow, userId: string) =>
  setHeldMedia(
    trx,
    { kind: POSTER_HOLDER, id: post.id, communal: true },
    [post.posterUrl],
    userId,
  );

async function create(
  trx: Database,
  communityId: string,
  authorId: string,
  input: NewPost & { id: string },
  now: number,
): Promise<PostRow | undefined> {
  await lockAsAdmin(trx, communityId, authorId);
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
  const post = await trx
    .insertInto("announcements")
    .values({
      ...columns,
      id,
      authorId,
      position: await touchFeed(trx, communityId, 1, now),
      createdAt: at,
      pinnedAt: pinned ? at : null,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await requireRoom(trx, post, now);
  if (post.posterUrl) await holdPoster(trx, post, authorId);
  return post;
}

/** The second read follows the lock, so it sees what another admin did a moment ago. */
async function lockPost(trx: Database, id: string, userId: string) {
  await lockAsAdmin(trx, (await requirePostRow(trx, id)).communityId, userId);
  return requirePostRow(trx, id);
}

async function change(
  trx: Database,
  id: string,
  userId: string,
  { pinned, cancelled, ...edits }: PostChange,
  now: number,
): Promise<PostRow | undefined> {
  const before = await lockPost(trx, id, userId);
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
  if (!differs(before, columns)) return undefined;

  const post = { ...before, ...columns };
  await trx
    .updateTable("announcements")
    .set(columns)
    .where("id", "=", id)
    .execute();
  await requireRoom(trx, post, now);
  await touchFeed(trx, post.communityId, 0, now);
  await holdPoster(trx, post, userId);
  return post;
}

async function remove(trx: Database, id: string, userId: string, now: number) {
  const post = await lockPost(trx, id, userId);
  await trx.deleteFrom("announcements").where("id", "=", id).execute();
  await deleteMedia(trx, POSTER_HOLDER, [id]);
  await touchFeed(trx, post.communityId, 0, now);
  return post;
}

export function postingRoutes(app: FastifyInstance, context: Context): void {
  const { db, bus, now } = context;

  /** `work` answers with the post that it changed, or with nothing when a retry found it done. */
  async function act(
    type: keyof typeof ACTIONS,
    actorId: string,
    work: (trx: Database) => Promise<PostRow | undefined>,
  ): Promise<void> {
    const post = await db.transaction().execute(async (trx) => {
      const changed = await work(trx);
      if (!changed) return undefined;
      const { communityId, title } = changed;
      await writeHistory(
        trx,
        { communityId, actorId, action: ACTIONS[type], details: { title } },
        now(),
      );
      return changed;
    });
    if (!post) return;
    const { communityId, id } = post;
    bus.publish({
      audience: { membersOf: communityId },
      event: { type, communityId, id },
    });
  }

  serve(app, createAnnouncement, async ({ params, body, caller }) => {
    const id = body.id ?? randomUUID();
    await act("announcement.created", caller.userId, (trx) =>
      create(trx, params.id, caller.userId, { ...body, id }, now()),
    );
    return readPost(context, id, caller.userId);
  });

  serve(app, changeAnnouncement, async ({ params, body, caller }) => {
    await act("announcement.updated", caller.userId, (trx) =>
      change(trx, params.id, caller.userId, body, now()),
    );
    return readPost(context, params.id, caller.userId);
  });

  serve(app, deleteAnnouncement, ({ params, caller }) =>
    act("announcement.deleted", caller.userId, (trx) =>
      remove(trx, params.id, caller.userId, now()),
    ),
  );
}
