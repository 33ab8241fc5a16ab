import { eraseDeletedCommunities } from "../communities/deletion";
import type { Feature } from "../feature";
import { noteDeletedAccount } from "./deletedAccounts";
import { healthRoute } from "./health";
import { backUpNightly } from "./nightlyBackup";
import { privacyRoute } from "./privacy";
import { restoreNoticeRoutes } from "./restoreNotices";
import { emptyWriteAheadLog, scrubOldDeletions } from "./scrub";

export const operations: Feature = {
  async routes(app, context) {
    healthRoute(app, context);
    privacyRoute(app, context);
    restoreNoticeRoutes(app, context);
    await scrubOldDeletions(context).catch((err: unknown) =>
      app.log.error({ err }, "old deletions not scrubbed"),
    );
  },
  jobs: [
    {
      name: "erase deleted communities",
      cron: "23 * * * *",
      run: eraseDeletedCommunities,
    },
    {
      name: "empty the write-ahead log",
      cron: "* * * * *",
      run: emptyWriteAheadLog,
    },
    { name: "back up", cron: "5 * * * *", run: backUpNightly },
  ],
  closeAccount: (_, userId, { config }) => noteDeletedAccount(config, userId),
};
