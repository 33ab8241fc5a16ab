import { localDates } from "../communities/localDates";
import type { Database } from "../database/types";
import type { Feature } from "../feature";
import { deleteMedia } from "../media/holders";
import { activityRoutes } from "./activities";
import { inboxRoutes } from "./inbox";
import { POSTER_HOLDER, postingRoutes } from "./posting";
import { readingRoutes } from "./reading";
import { forgetReads } from "./reads";
import { postsOf } from "./view";

/** Posts are the community's and stay, unsigned. */
async function forgetPerson(trx: Database, userId: string): Promise<void> {
  await forgetReads(trx, userId);
  await trx
    .updateTable("announcements")
    .set({ authorId: null })
    .where("authorId", "=", userId)
    .execute();
  for (const table of ["attendances", "boardReaders"] as const)
    await trx.deleteFrom(table).where("userId", "=", userId).execute();
}

export const announcements: Feature = {
  routes(app, context) {
    readingRoutes(app, context);
    postingRoutes(app, context);
    activityRoutes(app, context);
    inboxRoutes(app, context);
  },

  mediaReaders: {
    async [POSTER_HOLDER]({ db, now }, userId, postId) {
      const post = await postsOf(db, userId, localDates(now()))
        .select("announcements.id")
        .where("announcements.id", "=", postId)
        .executeTakeFirst();
      return post !== undefined;
    },
  },

  closeAccount: forgetPerson,
  // Again, for a read that was under way as the account closed.
  eraseAccount: forgetPerson,

  async eraseCommunity(trx, communityId) {
    const posts = await trx
      .selectFrom("announcements")
      .select("id")
      .where("communityId", "=", communityId)
      .where("posterUrl", "is not", null)
      .execute();
    await deleteMedia(
      trx,
      POSTER_HOLDER,
      posts.map(({ id }) => id),
    );
  },
};
