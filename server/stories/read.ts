import { sql, type SqlBool } from "kysely";
import { z } from "zod";
import { Problem } from "@/core/problems";
import type { Page } from "@/core/route";
import type { Story } from "@/core/stories/routes";
import { accessQuery } from "../communities/access";
import type { Context } from "../context";
import { readCursor, toPage } from "../database/paging";

type Source = Pick<Context, "db" | "now">;

const PAGE_SIZE = 15;
const feedKey = z.tuple([z.int(), z.uuid()]);

/** An author keeps sight of their own Story after leaving its community, so they can delete it. */
export const visibleStories = ({ db, now }: Source, userId: string) => {
  const joined = accessQuery(db, now())
    .select("communities.id")
    .where("memberships.userId", "=", userId);
  // One opaque test keeps the planner on the time index, so a page costs the same at any size.
  return db
    .selectFrom("stories")
    .where(
      sql<SqlBool>`coalesce("stories"."authorId" = ${userId} or "stories"."communityId" in ${joined} or "stories"."communityId" is null, false)`,
    );
};

const withDetails = (source: Source, userId: string) =>
  visibleStories(source, userId)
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

type Row = Awaited<
  ReturnType<ReturnType<typeof withDetails>["executeTakeFirstOrThrow"]>
>;

const toStory = ({ displayName, avatarUrl, ...row }: Row): Story => ({
  ...row,
  author: { id: row.authorId, displayName: displayName ?? "", avatarUrl },
  visibility: row.communityId ? "community" : "public",
  photoUrls: JSON.parse(row.photoUrls),
  route: JSON.parse(row.route),
  likeCount: row.likeCount ?? 0,
  liked: !!row.liked,
  createdAt: new Date(row.createdAt).toISOString(),
});

export async function readStory(
  source: Source,
  userId: string,
  id: string,
): Promise<Story> {
  const row = await withDetails(source, userId)
    .where("stories.id", "=", id)
    .executeTakeFirst();
  if (!row) throw new Problem("notFound");
  return toStory(row);
}

export async function readFeed(
  source: Source,
  userId: string,
  cursor?: string,
): Promise<Page<Story>> {
  const [createdAt, id] = readCursor(cursor, feedKey) ?? [
    Number.MAX_SAFE_INTEGER,
    "",
  ];
  const rows = await withDetails(source, userId)
    .where(
      "stories.authorId",
      "not in",
      source.db
        .selectFrom("hiddenAuthors")
        .select("authorId")
        .where("userId", "=", userId),
    )
    .where(
      sql<SqlBool>`("stories"."createdAt", "stories"."id") < (${createdAt}, ${id})`,
    )
    .orderBy("stories.createdAt", "desc")
    .orderBy("stories.id", "desc")
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  const { items, nextCursor } = toPage(rows, PAGE_SIZE, (row) => [
    row.createdAt,
    row.id,
  ]);
  return { items: items.map(toStory), nextCursor };
}
