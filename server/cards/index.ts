import {
  checkCard,
  getCardKeys,
  getCardTrust,
  issueCards,
  reissueCard,
} from "@/core/cards/routes";
import { requireMember } from "../communities/access";
import type { Feature } from "../feature";
import { serve } from "../http/serve";
import { liveVerdict } from "./check";
import { walletFor } from "./issue";
import { ensureCardKeys, publicKeys } from "./keys";
import { checkPageRoutes } from "./page/routes";
import { reissue } from "./reissue";
import { revocationsOf, revocationsVersion } from "./trust";

export const cards: Feature = {
  async routes(app, context) {
    const { db, now } = context;
    await ensureCardKeys(db);

    serve(app, issueCards, ({ caller, body }) =>
      walletFor(context, caller, body.deviceKey),
    );

    serve(app, reissueCard, ({ caller, params }) =>
      reissue(context, caller, params.id),
    );

    serve(app, getCardKeys, async () => ({ keys: await publicKeys(db) }));

    serve(app, getCardTrust, async ({ caller, params, query }) => {
      await requireMember(db, params.id, caller.userId, now());
      // In this order, the list is never older than its version and its time.
      const asOf = new Date(now()).toISOString();
      const version = await revocationsVersion(db, params.id);
      const revocations =
        version === query.version ? null : await revocationsOf(db, params.id);
      return { keys: await publicKeys(db), version, revocations, asOf };
    });

    serve(app, checkCard, ({ body }) =>
      liveVerdict(context, body.code, body.communityId),
    );

    checkPageRoutes(app, context);
  },
};
