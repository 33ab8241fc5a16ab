import type { FastifyInstance } from "fastify";
import {
  getServerInfo,
  refreshSession,
  requestCode,
  verifyCode,
} from "@/core/accounts/routes";
import type { Context } from "../context";
import { serve } from "../http/serve";
import { createCodes } from "./codes";
import { createAccountIds } from "./ids";
import { createCodeSender } from "./mail";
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
  const sendCode = await createCodeSender(config, app.log);

  serve(app, getServerInfo, async () => ({
    codeDelivery: config.smtpUrl ? ("mail" as const) : ("terminal" as const),
    passkeyOrigin: passkeyOrigin(config),
    sentryDsn: config.sentryDsn ?? null,
  }));

  // No account is looked up, so known and unknown addresses get the same answer.
  serve(app, requestCode, async ({ body: { email, language }, request }) => {
    const code = await codes.issue({ email, network: networkOf(request) });
    await sendCode(email, code, language);
  });

  serve(app, verifyCode, async ({ body, request }) => {
    await codes.redeem(
      { email: body.email, network: networkOf(request) },
      body.code,
    );
    const lost = await lostAccountId(context.db, body.formerAccount);
    const id =
      lost && ids.wasMadeFor(body.email, lost) ? lost : ids.make(body.email);
    const user = await findOrCreateUser(context, body.email, "", id);
    return startSession(context, user, body.deviceName);
  });

  serve(app, refreshSession, ({ body }) =>
    renewSession(context, body.refreshToken),
  );
}
