import { isIP } from "node:net";
import type { PasskeyAttempt } from "@/core/accounts/passkeys";
import { MINUTE_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import type { Config } from "../../config";
import type { Context } from "../../context";
import { hashToken } from "../tokens";

export const ATTEMPT_LIFE = 5 * MINUTE_MS;

/** Browsers offer passkeys only to a host name, on https or on localhost. */
export function passkeyOrigin({ publicUrl }: Config): string | null {
  const { protocol, hostname } = new URL(publicUrl);
  const named = !isIP(hostname) && !hostname.startsWith("[");
  return hostname === "localhost" || (protocol === "https:" && named)
    ? publicUrl
    : null;
}

export function relyingParty(config: Config) {
  const origin = passkeyOrigin(config);
  if (!origin) throw new Problem("passkeysUnavailable");
  return { origin, id: new URL(origin).hostname };
}

/** An attempt with a `userId` adds a passkey for that person; one without signs in. */
export async function beginAttempt(
  { db, now }: Context,
  { userId, codeChallenge }: { userId: string | null; codeChallenge: string },
  options: { challenge: string },
): Promise<PasskeyAttempt> {
  const { challenge } = options;
  await db
    .insertInto("passkeyAttempts")
    .values({
      challenge,
      userId,
      codeChallenge,
      options: JSON.stringify(options),
      expiresAt: now() + ATTEMPT_LIFE,
    })
    .execute();
  return { kind: userId ? "add" : "signIn", challenge, options };
}

export async function findAttempt(
  { db, now }: Context,
  challenge: string,
  codeChallenge: string,
): Promise<PasskeyAttempt | undefined> {
  const row = await db
    .selectFrom("passkeyAttempts")
    .select(["userId", "options"])
    .where("challenge", "=", challenge)
    .where("codeChallenge", "=", codeChallenge)
    .where("expiresAt", ">", now())
    .executeTakeFirst();
  return (
    row && {
      kind: row.userId ? "add" : "signIn",
      challenge,
      options: JSON.parse(row.options) as PasskeyAttempt["options"],
    }
  );
}

/** An attempt is finished once, by whoever holds its verifier. */
export async function finishAttempt(
  { db, now }: Context,
  userId: string | null,
  { challenge, codeVerifier }: { challenge: string; codeVerifier: string },
): Promise<void> {
  await db
    .deleteFrom("passkeyAttempts")
    .where("challenge", "=", challenge)
    .where("codeChallenge", "=", hashToken(codeVerifier))
    .where("userId", userId ? "=" : "is", userId)
    .where("expiresAt", ">", now())
    .returning("challenge")
    .executeTakeFirstOrThrow(() => new Problem("passkeyRefused"));
}
