import { createHmac, randomBytes } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import {
  CLAIM_CODE_DAYS,
  CLAIM_CODE_LENGTH,
  CLAIM_TRIES_AN_HOUR,
  claimCodeFrom,
  claimPath,
} from "@/core/roster/claimCode";
import type { IssuedCode, Unclaimed } from "@/core/roster/routes";
import { addToCounter } from "../accounts/counters";
import type { Context } from "../context";
import { batches } from "../database/batches";
import { loadSecret } from "../database/secrets";
import type { Database } from "../database/types";

type CodeHasher = (code: string) => string;

async function loadCodeHasher(db: Database): Promise<CodeHasher> {
  const secret = await loadSecret(db, "claim-codes");
  return (code) =>
    createHmac("sha256", secret)
      .update(code.replaceAll("-", ""))
      .digest("base64url");
}

/** The entries that can be claimed, each with its code if one still works. */
export const claimable = (db: Database, communityId: string, now: number) =>
  db
    .selectFrom("memberships")
    .leftJoin("claimCodes", (join) =>
      join
        .onRef("claimCodes.membershipId", "=", "memberships.id")
        .on("claimCodes.expiresAt", ">", now),
    )
    .where("communityId", "=", communityId)
    .where("status", "=", "active")
    .where("userId", "is", null);

/** By entry id, when its working code expires. */
export async function codeExpiries(
  db: Database,
  ids: string[],
  now: number,
): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();
  const codes = await db
    .selectFrom("claimCodes")
    .select(["membershipId", "expiresAt"])
    .where("membershipId", "in", ids)
    .where("expiresAt", ">", now)
    .execute();
  return new Map(
    codes.map((code) => [
      code.membershipId,
      new Date(code.expiresAt).toISOString(),
    ]),
  );
}

/** Replaces each entry's code. This answer is the only place where the codes can be read. */
export async function issueCodes(
  trx: Database,
  { config, now }: Context,
  entries: Omit<Unclaimed, "codeExpiresAt">[],
  requestId: string | null = null,
): Promise<IssuedCode[]> {
  const hash = await loadCodeHasher(trx);
  const expiresAt = now() + CLAIM_CODE_DAYS * DAY_MS;
  const codeExpiresAt = new Date(expiresAt).toISOString();
  const issued = entries.map((entry) => {
    const code = claimCodeFrom(randomBytes(CLAIM_CODE_LENGTH));
    const link = config.publicUrl + claimPath(code);
    return { ...entry, code, link, codeExpiresAt };
  });
  for (const batch of batches(issued))
    await trx
      .insertInto("claimCodes")
      .values(
        batch.map(({ id, code }) => ({
          membershipId: id,
          codeHash: hash(code),
          expiresAt,
          requestId,
        })),
      )
      .onConflict((conflict) =>
        conflict.column("membershipId").doUpdateSet((eb) => ({
          codeHash: eb.ref("excluded.codeHash"),
          expiresAt,
          requestId,
        })),
      )
      .execute();
  return issued;
}

export const findEntryByCode = (db: Database, codeHash: string, now: number) =>
  db
    .selectFrom("claimCodes")
    .innerJoin("memberships", "memberships.id", "claimCodes.membershipId")
    .selectAll("memberships")
    .where("codeHash", "=", codeHash)
    .where("expiresAt", ">", now)
    .where("status", "=", "active")
    .where("userId", "is", null)
    .executeTakeFirst();

/**
 * The entry that a code opens, or the person's own membership if they have used this code
 * already. The try is counted first and given back if right, so that parallel guesses all count.
 */
export async function tryCode(
  { db, now }: Context,
  userId: string,
  code: string,
) {
  const hash = await loadCodeHasher(db);
  const tries = { key: `claim:${hash(userId)}`, windowMs: HOUR_MS };
  const { count } = await addToCounter(db, tries, 1, now());
  if (count > CLAIM_TRIES_AN_HOUR) throw new Problem("claimTooManyTries");

  const codeHash = hash(code);
  const entry =
    (await findEntryByCode(db, codeHash, now())) ??
    (await findClaimedWith(db, codeHash, userId));
  if (!entry) throw new Problem("claimCodeWrong");
  await addToCounter(db, tries, -1, now());
  return { entry, codeHash };
}

export const findClaimedWith = (
  db: Database,
  codeHash: string,
  userId: string,
) =>
  db
    .selectFrom("claims")
    .innerJoin("memberships", "memberships.id", "claims.membershipId")
    .selectAll("memberships")
    .where("codeHash", "=", codeHash)
    .where("userId", "=", userId)
    .executeTakeFirst();

/** The community that a working code is for. It counts no try. */
export async function communityOfClaimCode(
  db: Database,
  code: string,
  now: number,
): Promise<string | undefined> {
  const hash = await loadCodeHasher(db);
  return (await findEntryByCode(db, hash(code), now))?.communityId;
}
