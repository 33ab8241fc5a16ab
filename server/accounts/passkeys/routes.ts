import { randomUUID } from "node:crypto";
import type { FastifyInstance } from "fastify";
import {
  addPasskey,
  listPasskeys,
  removePasskey,
  requestNewPasskey,
  requestPasskeySignIn,
  verifyPasskey,
} from "@/core/accounts/passkeys";
import { Problem } from "@/core/problems";
import type { Context } from "../../context";
import { serve } from "../../http/serve";
import { startSession } from "../sessions";
import { lockUser, readUser } from "../users";
import {
  ATTEMPT_LIFE,
  beginAttempt,
  finishAttempt,
  relyingParty,
} from "./attempts";

const MAX_PASSKEYS = 20;
const LISTED = ["id", "name", "createdAt", "lastUsedAt"] as const;

// Loaded at first use: its certificate parsers would add to every server's idle memory.
const loadWebAuthn = () => import("@simplewebauthn/server");

/** The library refuses both by throwing and by answering. */
async function verified<Result extends { verified: boolean }>(
  check: Promise<Result>,
) {
  const result = await check.catch(() => undefined);
  if (!result?.verified) throw new Problem("passkeyRefused");
  return result as Result & { verified: true };
}

export function passkeyRoutes(app: FastifyInstance, context: Context): void {
  const { config, db, now } = context;
  const timestamp = () => new Date(now()).toISOString();
  const passkeysOf = (userId: string, source = db) =>
    source.selectFrom("passkeys").where("userId", "=", userId);

  function expectations(challenge: string) {
    const { origin, id } = relyingParty(config);
    return {
      expectedChallenge: challenge,
      expectedOrigin: origin,
      expectedRPID: id,
    };
  }

  // No address is asked for, so nothing here tells who has a passkey.
  serve(app, requestPasskeySignIn, async ({ body }) => {
    const { generateAuthenticationOptions } = await loadWebAuthn();
    const options = await generateAuthenticationOptions({
      rpID: relyingParty(config).id,
      userVerification: "required",
      timeout: ATTEMPT_LIFE,
    });
    return beginAttempt(context, { ...body, userId: null }, options);
  });

  serve(app, verifyPasskey, async ({ body }) => {
    await finishAttempt(context, null, body);
    const passkey = await db
      .selectFrom("passkeys")
      .selectAll()
      .where("credentialId", "=", body.credential.id)
      .executeTakeFirstOrThrow(() => new Problem("passkeyUnknown"));
    const { verifyAuthenticationResponse } = await loadWebAuthn();
    const { authenticationInfo } = await verified(
      verifyAuthenticationResponse({
        ...expectations(body.challenge),
        response: { ...body.credential, clientExtensionResults: {} },
        credential: {
          id: passkey.credentialId,
          publicKey: Buffer.from(passkey.publicKey, "base64url"),
          counter: passkey.counter,
        },
      }),
    );
    await db
      .updateTable("passkeys")
      .set({ counter: authenticationInfo.newCounter, lastUsedAt: timestamp() })
      .where("id", "=", passkey.id)
      .execute();
    return startSession(
      context,
      await readUser(db, passkey.userId),
      body.deviceName,
    );
  });

  serve(app, requestNewPasskey, async ({ caller: { userId }, body }) => {
    const user = await readUser(db, userId);
    const existing = await passkeysOf(userId)
      .select("credentialId as id")
      .execute();
    if (existing.length >= MAX_PASSKEYS)
      throw new Problem("tooMany", { max: MAX_PASSKEYS });
    const { generateRegistrationOptions } = await loadWebAuthn();
    const options = await generateRegistrationOptions({
      rpName: "Garasi",
      rpID: relyingParty(config).id,
      userID: Buffer.from(userId),
      userName: user.email,
      userDisplayName: user.displayName,
      excludeCredentials: existing,
      authenticatorSelection: {
        residentKey: "required",
        userVerification: "required",
      },
      timeout: ATTEMPT_LIFE,
    });
    return beginAttempt(context, { ...body, userId }, options);
  });

  serve(app, addPasskey, async ({ caller: { userId }, body }) => {
    await finishAttempt(context, userId, body);
    const { verifyRegistrationResponse } = await loadWebAuthn();
    const { registrationInfo } = await verified(
      verifyRegistrationResponse({
        ...expectations(body.challenge),
        response: { ...body.credential, clientExtensionResults: {} },
      }),
    );
    const {
      id: credentialId,
      publicKey,
      counter,
    } = registrationInfo.credential;
    return db.transaction().execute(async (trx) => {
      await lockUser(trx, userId);
      const existing = await passkeysOf(userId, trx).select("id").execute();
      if (existing.length >= MAX_PASSKEYS)
        throw new Problem("tooMany", { max: MAX_PASSKEYS });
      return trx
        .insertInto("passkeys")
        .values({
          id: randomUUID(),
          userId,
          credentialId,
          publicKey: Buffer.from(publicKey).toString("base64url"),
          counter,
          name: body.deviceName ?? "",
          createdAt: timestamp(),
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning(LISTED)
        .executeTakeFirstOrThrow(() => new Problem("passkeyExists"));
    });
  });

  serve(app, listPasskeys, async ({ caller }) => ({
    items: await passkeysOf(caller.userId)
      .select(LISTED)
      .orderBy("createdAt")
      .execute(),
    nextCursor: null,
  }));

  serve(app, removePasskey, async ({ caller, params }) => {
    await db
      .deleteFrom("passkeys")
      .where("id", "=", params.id)
      .where("userId", "=", caller.userId)
      .returning("id")
      .executeTakeFirstOrThrow(() => new Problem("notFound"));
  });
}
