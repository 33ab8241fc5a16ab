import {
  checkCard,
  getCardKeys,
  getVerificationData,
  issueCards,
  reissueCard,
} from "@/core/cards/routes";
import { requireMember } from "../communities/access";
import type { Feature } from "../feature";
import { serve } from "../http/serve";
import { liveVerdict } from "./check";
import { cardsFor } from "./issue";
import { ensureCardKeys, publicKeys } from "./keys";
import { checkPageRoutes } from "./page/routes";
import { printRoutes } from "./print/routes";
import { reissue } from "./reissue";
import { verificationDataOf } from "./verificationData";

export const cards: Feature = {
  async routes(app, context) {
    const { db, now } = context;
    await ensureCardKeys(db);

    serve(app, issueCards, ({ caller, body }) =>
      cardsFor(context, caller, body.deviceKey),
    );

    serve(app, reissueCard, ({ caller, params }) =>
      reissue(context, caller, params.id),
    );

    serve(app, getCardKeys, async () => ({ keys: await publicKeys(db) }));

    serve(app, getVerificationData, async ({ caller, params }) => {
      await requireMember(db, params.id, caller.userId, now());
      return verificationDataOf(context, params.id);
    });

    serve(app, checkCard, ({ body }) =>
      liveVerdict(context, body.code, body.communityId),
    );

    printRoutes(app, context);
    checkPageRoutes(app, context);
  },
};
