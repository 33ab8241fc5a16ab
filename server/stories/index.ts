import { localDates } from "../communities/localDates";
import type { Database } from "../database/types";
import type { Feature } from "../feature";
import { removeStories } from "./moderation";
import { visibleStories } from "./read";
import { storyRoutes } from "./routes";

async function forgetPerson(trx: Database, userId: string): Promise<void> {
  await removeStories(trx, "authorId", userId);
  for (const table of [
    "storyLikes",
    "storyReports",
    "hiddenAuthors",
  ] as const) {
    await trx.deleteFrom(table).where("userId", "=", userId).execute();
  }
  await trx
    .deleteFrom("hiddenAuthors")
    .where("authorId", "=", userId)
    .execute();
}

export const stories: Feature = {
  routes: storyRoutes,
  mediaReaders: {
    story: async ({ db, now }, userId, id) =>
      !!(await visibleStories(db, userId, localDates(now()))
        .select("id")
        .where("id", "=", id)
        .executeTakeFirst()),
  },
  closeAccount: forgetPerson,
  // Again, for a like that was under way as the account closed.
  eraseAccount: forgetPerson,
  eraseCommunity: async (trx, communityId) =>
    void (await removeStories(trx, "communityId", communityId)),
};
