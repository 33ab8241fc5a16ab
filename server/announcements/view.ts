import { sql, type SqlBool } from "kysely";
import { POST_LIMITS, type Announcement } from "@/core/announcements/schemas";
import { accessQuery, withAccess } from "../communities/access";
import type { LocalDates } from "../communities/localDates";
import { jsonFlag, jsonText } from "../database/json";
import type { Database } from "../database/types";
import type { PostRow } from "./tables";

/** The communities whose posts a person may read, with what is kept of them as a reader. */
export const feedsOf = (db: Database, userId: string, dates: LocalDates) =>
  accessQuery(db, dates)
    .where("memberships.userId", "=", userId)
    .leftJoin("boardReaders", (join) =>
      join
        .onRef("boardReaders.userId", "=", "memberships.userId")
        .onRef("boardReaders.communityId", "=", "memberships.communityId"),
    );

/** Zero at first, and higher after each change that is news. Reads of an earlier edition do not count. */
export const edition = sql<number>`case when "changedAt" is null then 0 else "position" end`;

// For a post that has never changed, the index alone answers.
export const ownRead = sql<SqlBool>`"announcementReads"."announcementId" = "announcements"."id" and "announcementReads"."userId" = "memberships"."userId"
  and ("changedAt" is null or "announcementReads"."edition" = ${edition})`;

/** The posts that a person may read. Joins, since SQLite opens a subquery's tables anew for each row. */
export const postsOf = (...reader: Parameters<typeof feedsOf>) =>
  feedsOf(...reader)
    .innerJoin("boards", "boards.communityId", "memberships.communityId")
    .innerJoin(
      "announcements",
      "announcements.communityId",
      "memberships.communityId",
    )
    .leftJoin("announcementReads", (join) => join.on(ownRead));

// The fragments below belong in a query that has the tables of `postsOf`.

export const lastWriter = sql<string>`coalesce(case when "changedAt" is null then "authorId" else "changedBy" end, '')`;

/** Whoever wrote a post, or last changed it, has read it. */
export const isRead = sql<SqlBool>`("announcementReads"."userId" is not null
  or ${lastWriter} = "memberships"."userId")`;

export const saidGoing = sql<SqlBool>`exists (select 1 from "attendances" where "going" = 1
  and "attendances"."announcementId" = "announcements"."id" and "attendances"."userId" = "memberships"."userId")`;

/** Unread, recent, and posted or changed since the person first asked to join. */
export const isNew = sql<SqlBool>`("announcements"."position" > "boards"."lastPosition" - ${sql.lit(POST_LIMITS.unreadWindow)}
  and "announcements"."position" > coalesce("boardReaders"."clearedThrough", 0)
  and coalesce("changedAt", "announcements"."createdAt") >= "memberships"."createdAt"
  and not ${isRead})`;

const readCount = sql<
  number | null
>`case when "memberships"."role" = 'admin' then "readCount" end`;

const mailed = sql<SqlBool | null>`case when "memberships"."role" = 'admin'
  then exists (select 1 from "mailings" where "mailings"."announcementId" = "announcements"."id") end`;

const going = sql<SqlBool | null>`case when "announcements"."kind" = 'activity'
  then (select "going" = 1 from "attendances" where "announcementId" = "announcements"."id" and "attendances"."userId" = "memberships"."userId") end`;

// The inner `memberships` are those of the people going: one who has since left is not counted.
const goingCount = (dates: LocalDates) =>
  sql<number>`case when "announcements"."kind" = 'activity'
    then (select count(*) from "attendances" cross join "memberships"
      where "announcementId" = "announcements"."id" and "going" = 1
        and "memberships"."userId" = "attendances"."userId"
        and "memberships"."communityId" = "announcements"."communityId"
        and ${withAccess(dates)})
    else 0 end`;

const ofPost = (column: keyof PostRow) => sql.ref(`announcements.${column}`);
const isSet = (column: keyof PostRow) =>
  jsonFlag(sql`(${ofPost(column)} is not null)`);

/** Posts as one person sees them, each as the JSON of an `Announcement`. */
export const viewOf = (db: Database, userId: string, dates: LocalDates) =>
  postsOf(db, userId, dates)
    .leftJoin("users", "users.id", "announcements.authorId")
    .select(
      jsonText<Announcement>({
        id: ofPost("id"),
        communityId: ofPost("communityId"),
        position: ofPost("position"),
        kind: ofPost("kind"),
        title: ofPost("title"),
        body: ofPost("body"),
        posterUrl: ofPost("posterUrl"),
        eventAt: ofPost("eventAt"),
        endsAt: ofPost("endsAt"),
        place: ofPost("place"),
        timeZone: sql.ref("communities.timeZone"),
        authorName: sql.ref("users.displayName"),
        createdAt: ofPost("createdAt"),
        editedAt: ofPost("editedAt"),
        pinned: isSet("pinnedAt"),
        cancelled: isSet("cancelledAt"),
        changedAt: ofPost("changedAt"),
        previous: sql`json(${ofPost("previous")})`,
        read: jsonFlag(isRead),
        isNew: jsonFlag(isNew),
        readCount,
        mailed: jsonFlag(mailed),
        going: jsonFlag(going),
        goingCount: goingCount(dates),
      }).as("json"),
    );

export interface ViewRow {
  json: string;
}

export const toAnnouncement = ({ json }: ViewRow): Announcement =>
  JSON.parse(json);
