import { pullChanges, pullGarage, pushChanges } from "@/core/sync/routes";
import type { Feature } from "../feature";
import { sendJson, serve } from "../http/serve";
import { releaseMedia } from "../media/holders";
import { readChange } from "./incoming";
import { changesPage, garagePage } from "./pull";
import { commitPush } from "./push";
import { RECORD_HOLDER } from "./store";

export const sync: Feature = {
  routes(app, context) {
    serve(app, pushChanges, ({ caller, body }) =>
      commitPush(context, {
        ownerId: caller.userId,
        changes: body.changes.map(readChange),
        since: body.since,
      }),
    );
    serve(app, pullChanges, async ({ caller, query, reply }) =>
      sendJson(reply, await changesPage(context, caller.userId, query.since)),
    );
    serve(app, pullGarage, async ({ caller, reply }) =>
      sendJson(reply, await garagePage(context, caller.userId)),
    );
  },

  async eraseAccount(trx, userId) {
    const holders = await trx
      .selectFrom("syncRecords")
      .select("id")
      .where("ownerId", "=", userId)
      .where("hasMedia", "=", 1)
      .execute();
    await releaseMedia(
      trx,
      RECORD_HOLDER,
      holders.map(({ id }) => `${userId}/${id}`),
    );
    await trx.deleteFrom("syncRecords").where("ownerId", "=", userId).execute();
    await trx.deleteFrom("syncHeads").where("ownerId", "=", userId).execute();
  },
};
