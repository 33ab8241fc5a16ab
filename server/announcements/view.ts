import { sql, type InferResult, type SqlBool } from "kysely";
import { POST_LIMITS, type Announcement } from "@/core/announcements/schemas";
import { accessQuery, withAccess } from "../communities/access";
import type { Database } from "../database/types";

/** The communities whose posts a person may read, with what is kept of them as a reader. */
export const boardsOf = (db: Database, userId: string, now: number) =>
  accessQuery(db, now)
    .where("memberships.userId", "=", userId)
    .leftJoin("boardReaders", (join) =>
      join
        .onRef("boardReaders.userId", "=", "memberships.userId")
        .onRef("boardReaders.communityId", "=", "memberships.communityId"),
    );

/** The posts that a person may read. */
export const postsOf = (...reader: Parameters<typeof boardsOf>) =>
  boardsOf(...reader)
    .innerJoin("boards", "boards.communityId", "memberships.communityId")
    .innerJoin(
      "announcements",
      "announcements.communityId",
      "memberships.communityId",
    );

// The fragments below belong in a query that has the tables of `postsOf`.

const isRead = sql<SqlBool>`(coalesce("announcements"."authorId", '') = "memberships"."userId"
  or exists (select 1 from "announcementReads" where "announcementId" = "announcements"."id" and "announcementReads"."userId" = "memberships"."userId"))`;

/** Unread, recent, and posted since the person first asked to join. */
export const isNew = sql<SqlBool>`("announcements"."position" > "boards"."lastPosition" - ${sql.lit(POST_LIMITS.unreadWindow)}
  and "announcements"."position" > coalesce("boardReaders"."clearedThrough", 0)
  and "announcements"."createdAt" >= "memberships"."createdAt"
  and not ${isRead})`;

const readCount = sql<number | null>`case when "memberships"."role" = 'admin'
  then (select count(*) from "announcementReads" where "announcementId" = "announcements"."id") end`;

const going = sql<number | null>`case when "announcements"."kind" = 'activity'
  then (select "going" from "attendances" where "announcementId" = "announcements"."id" and "attendances"."userId" = "memberships"."userId") end`;

// The inner `memberships` are those of the people going: one who has since left is not counted.
const goingCount = (now: number) =>
  sql<number>`case when "announcements"."kind" = 'activity'
    then (select count(*) from "attendances" cross join "memberships"
      where "announcementId" = "announcements"."id" and "going" = 1
        and "memberships"."userId" = "attendances"."userId"
        and "memberships"."communityId" = "announcements"."communityId"
        and ${withAccess(now)})
    else 0 end`;

const authorName = sql<
  string | null
>`(select "displayName" from "users" where "users"."id" = "announcements"."authorId")`;

/** Posts as one person sees them. Rows go through `toAnnouncement`. */
export const viewOf = (db: Database, userId: string, now: number) =>
  postsOf(db, userId, now).select([
    "announcements.id",
    "announcements.communityId",
    "position",
    "kind",
    "title",
    "body",
    "posterUrl",
    "eventAt",
    "place",
    "timeZone",
    "announcements.createdAt",
    "editedAt",
    "pinnedAt as pinned",
    "cancelledAt as cancelled",
    authorName.as("authorName"),
    isRead.as("read"),
    isNew.as("isNew"),
    readCount.as("readCount"),
    going.as("going"),
    goingCount(now).as("goingCount"),
  ]);

type ViewRow = InferResult<ReturnType<typeof viewOf>>[number];

// Field by field: spreading the driver's rows took a fifth of a page's time.
export const toAnnouncement = (row: ViewRow): Announcement => ({
  id: row.id,
  communityId: row.communityId,
  position: row.position,
  kind: row.kind,
  title: row.title,
  body: row.body,
  posterUrl: row.posterUrl,
  eventAt: row.eventAt,
  place: row.place,
  timeZone: row.timeZone,
  authorName: row.authorName,
  createdAt: row.createdAt,
  editedAt: row.editedAt,
  pinned: row.pinned !== null,
  cancelled: row.cancelled !== null,
  read: Boolean(row.read),
  isNew: Boolean(row.isNew),
  readCount: row.readCount,
  going: row.going === null ? null : row.going === 1,
  goingCount: row.goingCount,
});
