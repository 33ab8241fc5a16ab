import type { Feature } from "../feature";
import { mediaRoutes } from "./routes";
import { sweepUnusedMedia } from "./sweep";
import { emptyTrash, isCommunal, purgeMedia } from "./trash";

export const media: Feature = {
  routes: mediaRoutes,
  jobs: [
    { name: "sweep unused media", cron: "17 * * * *", run: sweepUnusedMedia },
    { name: "empty media trash", cron: "* * * * *", run: emptyTrash },
  ],
  async eraseAccount(trx, userId) {
    await purgeMedia(trx, (eb) =>
      eb.and([eb("ownerId", "=", userId), eb.not(isCommunal(eb))]),
    );
    await trx
      .updateTable("media")
      .set({ ownerId: null })
      .where("ownerId", "=", userId)
      .execute();
  },
};
