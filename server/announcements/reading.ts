import type { FastifyInstance } from "fastify";
import { sql } from "kysely";
import { z } from "zod";
import {
  getAnnouncement,
  getHighlights,
  listAnnouncements,
  listPastActivities,
} from "@/core/announcements/routes";
import type { Announcement } from "@/core/announcements/schemas";
import { Problem } from "@/core/problems";
import { requireMember } from "../communities/access";
import { localDates, type LocalDates } from "../communities/localDates";
import { prepared } from "../database/prepared";
import type { Context } from "../context";
import { pageText, readCursor, toPage } from "../database/paging";
import type { Database } from "../database/types";
import { sendJson, serve } from "../http/serve";
import type { PostRow } from "./tables";
import { isUpcoming, upcomingBounds, type UpcomingBounds } from "./upcoming";
import { toAnnouncement, viewOf, type ViewRow } from "./view";

const PAGE_SIZE = 20;
const LAST_POSITION = 2 ** 31 - 1;

const feedCursor = z.int32();
const pastCursor = z.tuple([z.iso.datetime(), z.int32()]);

interface Reader {
  userId: string;
  communityId: string;
}

const feedView = (db: Database, values: Reader & LocalDates) =>
  viewOf(db, values.userId, values).where(
    "memberships.communityId",
    "=",
    values.communityId,
  );

const feedPage = prepared(
  (db, values: Reader & { before: number } & LocalDates) =>
    feedView(db, values)
      .where("position", "<", values.before)
      .orderBy("position", "desc")
      .limit(sql.lit(PAGE_SIZE + 1)),
);

const pinnedPosts = prepared((db, values: Reader & LocalDates) =>
  feedView(db, values)
    .where("pinnedAt", "is not", null)
    .orderBy("pinnedAt", "desc"),
);

const upcomingPosts = prepared(
  (db, values: Reader & UpcomingBounds & LocalDates) =>
    feedView(db, values)
      .where(isUpcoming(values))
      .orderBy("eventAt")
      .orderBy("position"),
);

const pastPage = prepared(
  (
    db,
    values: Reader & { eventAt: string; position: number } & UpcomingBounds &
      LocalDates,
  ) =>
    feedView(db, values)
      .where(({ eb, refTuple, tuple }) =>
        eb(
          refTuple("eventAt", "position"),
          "<",
          tuple(values.eventAt, values.position),
        ),
      )
      .where("eventAt", "is not", null)
      .where((eb) => eb.not(isUpcoming(values)))
      .orderBy("eventAt", "desc")
      .orderBy("position", "desc")
      .limit(sql.lit(PAGE_SIZE + 1)),
);

const onePost = prepared(
  (db, values: { userId: string; id: string } & LocalDates) =>
    viewOf(db, values.userId, values).where("announcements.id", "=", values.id),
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
  const [row] = await onePost(db, { userId, id, ...localDates(now()) });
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
    const rows = await feedPage(db, {
      ...reader,
      before,
      ...localDates(now()),
    });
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
    const pinned = await pinnedPosts(db, { ...reader, ...localDates(now()) });
    const upcoming = await upcomingPosts(db, {
      ...reader,
      ...upcomingBounds(now()),
      ...localDates(now()),
    });
    await orRefuse([...pinned, ...upcoming], reader);
    return {
      pinned: pinned.map(toAnnouncement),
      upcoming: upcoming.map(toAnnouncement),
    };
  });

  serve(app, listPastActivities, async ({ params, query, caller }) => {
    const reader = { userId: caller.userId, communityId: params.id };
    const bounds = upcomingBounds(now());
    const [eventAt, position] = readCursor(query.cursor, pastCursor) ?? [
      bounds.now,
      0,
    ];
    const rows = await pastPage(db, {
      ...reader,
      eventAt,
      position,
      ...bounds,
      ...localDates(now()),
    });
    const posts = (await orRefuse(rows, reader)).map(toAnnouncement);
    return toPage(posts, PAGE_SIZE, (post) => [post.eventAt, post.position]);
  });

  serve(app, getAnnouncement, ({ params, caller }) =>
    readPost(context, params.id, caller.userId),
  );
}
