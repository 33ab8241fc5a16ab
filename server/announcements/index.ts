import { localDates } from "../communities/localDates";
import type { Context } from "../context";
import type { Database } from "../database/types";
import type { Feature } from "../feature";
import { deleteMedia } from "../media/holders";
import { activityRoutes } from "./activities";
import { touchFeed } from "./feeds";
import { inboxRoutes } from "./inbox";
import { mailingRoutes, queueMailedPosts } from "./mailings";
import { nonReaderRoutes } from "./nonReaders";
import { postingRoutes } from "./posting";
import { readingRoutes } from "./reading";
import { forgetReads } from "./reads";
import { postsOf } from "./view";
import { POSTER_HOLDER } from "./writes";

/** Posts are the community's and stay, unsigned. */
async function forgetPerson(
  trx: Database,
  userId: string,
  { bus, now }: Context,
): Promise<void> {
  const wroteIn = await trx
    .selectFrom("announcements")
    .select("communityId")
    .distinct()
    .where("authorId", "=", userId)
    .orderBy("communityId")
    .execute();
  // A new revision makes devices replace the copies that carry the name.
  for (const { communityId } of wroteIn) {
    await touchFeed(trx, communityId, 0, now());
    bus.publish({
      audience: { membersOf: communityId },
      event: { type: "community.updated", communityId },
    });
  }
  await forgetReads(trx, userId);
  for (const column of ["authorId", "changedBy"] as const)
    await trx
      .updateTable("announcements")
      .set(column, null)
      .where(column, "=", userId)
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
    nonReaderRoutes(app, context);
    mailingRoutes(app, context);
  },

  jobs: [
    { name: "queue mailed posts", cron: "* * * * * *", run: queueMailedPosts },
  ],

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
