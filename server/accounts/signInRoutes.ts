import type { FastifyInstance } from "fastify";
import {
  getServerInfo,
  refreshSession,
  requestCode,
  verifyCode,
} from "@/core/accounts/routes";
import type { Context } from "../context";
import { serve } from "../http/serve";
import { saveMailProfile } from "../mail/preferences";
import { requireSignUpAllowed } from "../operations/signUp";
import { createCodes } from "./codes";
import { createAccountIds } from "./ids";
import { networkOf } from "./network";
import { passkeyOrigin } from "./passkeys/attempts";
import { lostAccountId } from "./restore";
import { renewSession, startSession } from "./sessions";
import { findOrCreateUser } from "./users";

export async function signInRoutes(
  app: FastifyInstance,
  context: Context,
): Promise<void> {
  const { config } = context;
  const codes = await createCodes(context);
  const ids = await createAccountIds(context.db);

  serve(app, getServerInfo, async () => ({
    codeDelivery: config.smtpUrl ? ("mail" as const) : ("terminal" as const),
    passkeyOrigin: passkeyOrigin(config),
    sentryDsn: config.sentryDsn ?? null,
  }));

  // No account is looked up, so known and unknown addresses get the same answer.
  serve(app, requestCode, ({ body: { email, language }, request }) =>
    codes.send({ email, network: networkOf(request) }, language),
  );

  serve(app, verifyCode, async ({ body, request }) => {
    const { language } = await codes.redeem(
      { email: body.email, network: networkOf(request) },
      body.code,
    );
    await requireSignUpAllowed(context, body.email, body.invite);
    const lost = await lostAccountId(context.db, body.formerAccount);
    const id =
      lost && ids.wasMadeFor(body.email, lost) ? lost : ids.make(body.email);
    const user = await findOrCreateUser(context, body.email, "", id);
    if (language) await saveMailProfile(context.db, user.id, { language });
    return startSession(context, user, body.deviceName);
  });

  serve(app, refreshSession, ({ body }) =>
    renewSession(context, body.refreshToken),
  );
}
