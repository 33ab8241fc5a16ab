import { sql, type InferResult, type SqlBool } from "kysely";
import { z } from "zod";
import { Problem } from "@/core/problems";
import type { Story } from "@/core/stories/routes";
import { accessQuery } from "../communities/access";
import { localDates, type LocalDates } from "../communities/localDates";
import { prepared } from "../database/prepared";
import type { Context } from "../context";
import { pageText, readCursor, toPage } from "../database/paging";
import type { Database } from "../database/types";

const PAGE_SIZE = 15;
const feedKey = z.tuple([z.int(), z.uuid()]);

/** An author keeps sight of their own Story after leaving its community, so they can delete it. */
export const visibleStories = (
  db: Database,
  userId: string,
  dates: LocalDates,
) => {
  const joined = accessQuery(db, dates)
    .select("communities.id")
    .where("memberships.userId", "=", userId);
  // One opaque test keeps the planner on the time index, so a page costs the same at any size.
  return db
    .selectFrom("stories")
    .where(
      sql<SqlBool>`coalesce("stories"."authorId" = ${userId} or "stories"."communityId" in ${joined} or "stories"."communityId" is null, false)`,
    );
};

const withDetails = (db: Database, userId: string, dates: LocalDates) =>
  visibleStories(db, userId, dates)
    .leftJoin("users", "users.id", "stories.authorId")
    .leftJoin("communities as audience", "audience.id", "stories.communityId")
    .selectAll("stories")
    .select((eb) => {
      const likes = eb
        .selectFrom("storyLikes")
        .select(eb.fn.countAll<number>().as("count"))
        .whereRef("storyId", "=", "stories.id");
      return [
        "users.displayName",
        "users.avatarUrl",
        "audience.name as communityName",
        likes.as("likeCount"),
        likes.where("userId", "=", userId).as("liked"),
      ];
    });

type Row = InferResult<ReturnType<typeof withDetails>>[number];

const withoutRoute = (row: Row): Omit<Story, "route"> => ({
  id: row.id,
  authorId: row.authorId,
  author: {
    id: row.authorId,
    displayName: row.displayName ?? "",
    avatarUrl: row.avatarUrl,
  },
  tripId: row.tripId,
  title: row.title,
  caption: row.caption,
  photoUrls: JSON.parse(row.photoUrls),
  visibility: row.communityId ? "community" : "public",
  communityId: row.communityId,
  communityName: row.communityName,
  distanceM: row.distanceM,
  durationS: row.durationS,
  likeCount: row.likeCount ?? 0,
  liked: !!row.liked,
  createdAt: new Date(row.createdAt).toISOString(),
});

const selectOne = prepared(
  (db, values: { userId: string; id: string } & LocalDates) =>
    withDetails(db, values.userId, values).where("stories.id", "=", values.id),
);

const selectPage = prepared(
  (
    db,
    values: { userId: string; createdAt: number; id: string } & LocalDates,
  ) =>
    withDetails(db, values.userId, values)
      .where(
        "stories.authorId",
        "not in",
        db
          .selectFrom("hiddenAuthors")
          .select("authorId")
          .where("userId", "=", values.userId),
      )
      .where(
        sql<SqlBool>`("stories"."createdAt", "stories"."id") < (${values.createdAt}, ${values.id})`,
      )
      .orderBy("stories.createdAt", "desc")
      .orderBy("stories.id", "desc")
      .limit(sql.lit(PAGE_SIZE + 1)),
);

export async function readStory(
  { db, now }: Context,
  userId: string,
  id: string,
): Promise<Story> {
  const [row] = await selectOne(db, { userId, id, ...localDates(now()) });
  if (!row) throw new Problem("notFound");
  return { ...withoutRoute(row), route: JSON.parse(row.route) };
}

/** Built as text around the stored routes, whose numbers took half a page's time to read and write. */
export async function feedPage(
  { db, now }: Context,
  userId: string,
  cursor?: string,
): Promise<string> {
  const [createdAt, id] = readCursor(cursor, feedKey) ?? [
    Number.MAX_SAFE_INTEGER,
    "",
  ];
  const rows = await selectPage(db, {
    userId,
    createdAt,
    id,
    ...localDates(now()),
  });
  return pageText(
    toPage(rows, PAGE_SIZE, (row) => [row.createdAt, row.id]),
    (row) =>
      `{"route":${row.route},${JSON.stringify(withoutRoute(row)).slice(1)}`,
  );
}
