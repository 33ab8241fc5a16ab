import type { FastifyInstance } from "fastify";
import { sql } from "kysely";
import { z } from "zod";
import { upcomingFrom } from "@/core/announcements/activities";
import {
  getAnnouncement,
  getHighlights,
  listAnnouncements,
  listPastActivities,
} from "@/core/announcements/routes";
import type { Announcement } from "@/core/announcements/schemas";
import { Problem } from "@/core/problems";
import { requireMember } from "../communities/access";
import { hourly } from "../communities/hourly";
import type { Context } from "../context";
import { pageText, readCursor, toPage } from "../database/paging";
import type { Database } from "../database/types";
import { sendJson, serve } from "../http/serve";
import type { PostRow } from "./tables";
import { toAnnouncement, viewOf, type ViewRow } from "./view";

const PAGE_SIZE = 20;
const LAST_POSITION = 2 ** 31 - 1;

const feedCursor = z.int32();
const pastCursor = z.tuple([z.iso.datetime(), z.int32()]);

interface Reader {
  userId: string;
  communityId: string;
}

const feedView = (db: Database, values: Reader, now: number) =>
  viewOf(db, values.userId, now).where(
    "memberships.communityId",
    "=",
    values.communityId,
  );

const feedPage = hourly((db, values: Reader & { before: number }, now) =>
  feedView(db, values, now)
    .where("position", "<", values.before)
    .orderBy("position", "desc")
    .limit(sql.lit(PAGE_SIZE + 1)),
);

const pinnedPosts = hourly((db, values: Reader, now) =>
  feedView(db, values, now)
    .where("pinnedAt", "is not", null)
    .orderBy("pinnedAt", "desc"),
);

const upcomingPosts = hourly((db, values: Reader & { from: string }, now) =>
  feedView(db, values, now)
    .where("eventAt", ">=", values.from)
    .orderBy("eventAt")
    .orderBy("position"),
);

const pastPage = hourly(
  (db, values: Reader & { eventAt: string; position: number }, now) =>
    feedView(db, values, now)
      .where(({ eb, refTuple, tuple }) =>
        eb(
          refTuple("eventAt", "position"),
          "<",
          tuple(values.eventAt, values.position),
        ),
      )
      .where("eventAt", "is not", null)
      .orderBy("eventAt", "desc")
      .orderBy("position", "desc")
      .limit(sql.lit(PAGE_SIZE + 1)),
);

const onePost = hourly((db, values: { userId: string; id: string }, now) =>
  viewOf(db, values.userId, now).where("announcements.id", "=", values.id),
);

/** The stored post, whoever asks. */
export const requirePostRow = (db: Database, id: string): Promise<PostRow> =>
  db
    .selectFrom("announcements")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => new Problem("notFound"));

/** The post as this person sees it, or the reason that they may not. */
export async function readPost(
  { db, now }: Context,
  id: string,
  userId: string,
): Promise<Announcement> {
  const [row] = await onePost(db, { userId, id }, now());
  if (row) return toAnnouncement(row);
  const { communityId } = await requirePostRow(db, id);
  await requireMember(db, communityId, userId, now());
  throw new Problem("notFound");
}

export function readingRoutes(app: FastifyInstance, context: Context): void {
  const { db, now } = context;

  /** The queries give an outsider no rows, so only an empty answer needs the reason looked up. */
  async function orRefuse(rows: ViewRow[], { communityId, userId }: Reader) {
    if (rows.length === 0) await requireMember(db, communityId, userId, now());
    return rows;
  }

  serve(app, listAnnouncements, async ({ params, query, caller, reply }) => {
    const reader = { userId: caller.userId, communityId: params.id };
    const before = readCursor(query.cursor, feedCursor) ?? LAST_POSITION;
    const rows = await feedPage(db, { ...reader, before }, now());
    const page = toPage(
      await orRefuse(rows, reader),
      PAGE_SIZE,
      (row) => toAnnouncement(row).position,
    );
    await sendJson(
      reply,
      pageText(page, (row) => row.json),
    );
  });

  serve(app, getHighlights, async ({ params, caller }) => {
    const reader = { userId: caller.userId, communityId: params.id };
    const from = upcomingFrom(now());
    const pinned = await pinnedPosts(db, reader, now());
    const upcoming = await upcomingPosts(db, { ...reader, from }, now());
    await orRefuse([...pinned, ...upcoming], reader);
    return {
      pinned: pinned.map(toAnnouncement),
      upcoming: upcoming.map(toAnnouncement),
    };
  });

  serve(app, listPastActivities, async ({ params, query, caller }) => {
    const reader = { userId: caller.userId, communityId: params.id };
    const [eventAt, position] = readCursor(query.cursor, pastCursor) ?? [
      upcomingFrom(now()),
      0,
    ];
    const rows = await pastPage(db, { ...reader, eventAt, position }, now());
    const posts = (await orRefuse(rows, reader)).map(toAnnouncement);
    return toPage(posts, PAGE_SIZE, (post) => [post.eventAt, post.position]);
  });

  serve(app, getAnnouncement, ({ params, caller }) =>
    readPost(context, params.id, caller.userId),
  );
}
