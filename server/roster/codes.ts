import { createHmac, randomBytes } from "node:crypto";
import { sql, type SqlBool } from "kysely";
import { DAY_MS, HOUR_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import { canHaveCode } from "@/core/roster/claim";
import {
  CLAIM_CODE_DAYS,
  CLAIM_CODE_LENGTH,
  CLAIM_TRIES_AN_HOUR,
  claimCodeFrom,
  claimPath,
} from "@/core/roster/claimCode";
import type { IssuedCode } from "@/core/roster/routes";
import { addToCounter } from "../accounts/counters";
import { notDeleted } from "../communities/access";
import type { MembershipRow } from "../communities/tables";
import type { Context } from "../context";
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

/**
 * In a query that has `claimCodes` and `memberships`: the code has not expired, the membership is
 * still with whom it was, and whoever made the code is still an admin.
 */
const codeWorks = (now: number, communityId?: string) =>
  sql<SqlBool>`("claimCodes"."expiresAt" > ${now}
    and "claimCodes"."fromUserId" is not distinct from "memberships"."userId"
    and "claimCodes"."issuedBy" in (select "userId" from "memberships" as "issuer"
      where "issuer"."communityId" = ${communityId ?? sql.ref("memberships.communityId")} and "issuer"."role" = 'admin'))`;

const workingCodes = (db: Database, now: number) =>
  db
    .selectFrom("claimCodes")
    .innerJoin("memberships", "memberships.id", "claimCodes.membershipId")
    .where(codeWorks(now));

/** The entries that can be claimed, each with its code if one still works. */
export const claimable = (db: Database, communityId: string, now: number) =>
  db
    .selectFrom("memberships")
    .leftJoin("claimCodes", (join) =>
      join
        .onRef("claimCodes.membershipId", "=", "memberships.id")
        .on(codeWorks(now, communityId)),
    )
    .where("communityId", "=", communityId)
    .where("status", "=", "active")
    .where("userId", "is", null);

/** By membership id, when its working code expires. */
export async function codeExpiries(
  db: Database,
  ids: string[],
  now: number,
): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();
  const codes = await workingCodes(db, now)
    .select(["membershipId", "expiresAt"])
    .where("membershipId", "in", ids)
    .execute();
  return new Map(
    codes.map((code) => [
      code.membershipId,
      new Date(code.expiresAt).toISOString(),
    ]),
  );
}

export const CODE_COLUMNS = [
  "id",
  "userId",
  "name",
  "memberNo",
  "email",
  "phone",
] as const;

/** Replaces each membership's code. This answer is the only place where the codes can be read. */
export async function issueCodes(
  trx: Database,
  { config, now }: Context,
  memberships: Pick<MembershipRow, (typeof CODE_COLUMNS)[number]>[],
  issuedBy: string,
  requestId: string | null = null,
): Promise<IssuedCode[]> {
  if (memberships.length === 0) return [];
  const hash = await loadCodeHasher(trx);
  const expiresAt = now() + CLAIM_CODE_DAYS * DAY_MS;
  const coded = memberships.map((membership) => ({
    ...membership,
    code: claimCodeFrom(randomBytes(CLAIM_CODE_LENGTH)),
  }));
  await trx
    .insertInto("claimCodes")
    .values(
      coded.map(({ id, userId, code }) => ({
        membershipId: id,
        codeHash: hash(code),
        fromUserId: userId,
        expiresAt,
        issuedBy,
        requestId,
      })),
    )
    .onConflict((conflict) =>
      conflict.column("membershipId").doUpdateSet((eb) => ({
        codeHash: eb.ref("excluded.codeHash"),
        fromUserId: eb.ref("excluded.fromUserId"),
        expiresAt,
        issuedBy,
        requestId,
      })),
    )
    .execute();
  return coded.map(({ id, name, memberNo, email, phone, code }) => ({
    id,
    name,
    memberNo,
    email,
    phone,
    code,
    link: config.publicUrl + claimPath(code),
    codeExpiresAt: new Date(expiresAt).toISOString(),
  }));
}

/** The membership that a working code opens. */
async function findByCode(db: Database, codeHash: string, now: number) {
  const membership = await workingCodes(db, now)
    .innerJoin("communities", "communities.id", "memberships.communityId")
    .selectAll("memberships")
    .where("codeHash", "=", codeHash)
    .where(notDeleted)
    .executeTakeFirst();
  return membership && canHaveCode(membership) ? membership : undefined;
}

/** The same, or the person's own membership if they have used this code already. */
export const findByCodeFor = async (
  db: Database,
  codeHash: string,
  userId: string,
  now: number,
): Promise<MembershipRow | undefined> =>
  (await findByCode(db, codeHash, now)) ??
  db
    .selectFrom("claims")
    .innerJoin("memberships", "memberships.id", "claims.membershipId")
    .innerJoin("communities", "communities.id", "memberships.communityId")
    .selectAll("memberships")
    .where("codeHash", "=", codeHash)
    .where("userId", "=", userId)
    .where(notDeleted)
    .executeTakeFirst();

/** Looks a code up. The try is counted first and given back if right, so that parallel guesses all count. */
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
  const entry = await findByCodeFor(db, codeHash, userId, now());
  if (!entry) throw new Problem("claimCodeWrong");
  await addToCounter(db, tries, -1, now());
  return { entry, codeHash };
}

/** The community that a working code is for. It counts no try. */
export async function communityOfClaimCode(
  db: Database,
  code: string,
  now: number,
): Promise<string | undefined> {
  const hash = await loadCodeHasher(db);
  return (await findByCode(db, hash(code), now))?.communityId;
}
