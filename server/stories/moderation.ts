import type { Database } from "../database/types";
import { deleteMedia } from "../media/holders";

/** Deletes Stories with their photos, likes and reports. Answers with how many there were. */
export async function removeStories(
  trx: Database,
  column: "id" | "authorId" | "communityId",
  value: string,
): Promise<number> {
  const removed = await trx
    .deleteFrom("stories")
    .where(column, "=", value)
    .returning("id")
    .execute();
  await deleteMedia(
    trx,
    "story",
    removed.map(({ id }) => id),
  );
  return removed.length;
}

/** Every report, oldest first, for the operator. */
export async function listReports(db: Database) {
  const reports = await db
    .selectFrom("storyReports")
    .innerJoin("stories", "stories.id", "storyReports.storyId")
    .innerJoin("users", "users.id", "stories.authorId")
    .select([
      "storyId",
      "storyReports.createdAt",
      "reason",
      "users.email as author",
      "title",
      "caption",
    ])
    .orderBy("storyReports.createdAt")
    .execute();
  return reports.map(({ createdAt, ...report }) => ({
    ...report,
    reportedAt: new Date(createdAt).toISOString(),
  }));
}

export const takeDownStory = async (
  db: Database,
  id: string,
): Promise<boolean> =>
  (await db.transaction().execute((trx) => removeStories(trx, "id", id))) > 0;
