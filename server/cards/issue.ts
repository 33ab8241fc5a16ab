import { isDeepStrictEqual } from "node:util";
import {
  claimsOf,
  shortName,
  signCredential,
  type Claims,
} from "@/core/cards/format";
import { CHECK_PAGE_PATH } from "@/core/cards/routes";
import type { NoCardReason, Wallet } from "@/core/cards/schemas";
import { holderOf, revokedUpTo, serialOf } from "@/core/cards/serial";
import { whyNoCard } from "@/core/cards/validity";
import { hasAccess } from "@/core/communities/status";
import { HOUR_MS, ZONES } from "@/core/dates";
import { Problem } from "@/core/problems";
import { lockCommunity, todayIn } from "../communities/access";
import type { Context } from "../context";
import type { Database } from "../database/types";
import type { Caller } from "../http/serve";
import { entriesOf, type Entry } from "./entries";
import { signingKey } from "./keys";
import { revokeCards } from "./revoke";
import { revocationsOf, trustVersion } from "./trust";

interface Request {
  caller: Caller;
  deviceKey: string;
  key: { keyId: string; secretKey: string };
  now: number;
}

const reasonFor = (entry: Entry, now: number): NoCardReason | null =>
  whyNoCard(entry, entry.cardEnabled === 1, todayIn(entry, now)) ??
  (entry.signedInBeforeReissue ? "reissued" : null);

const claimsFor = (
  entry: Entry,
  { key, deviceKey }: Request,
  issuedAt: number,
): Claims => ({
  keyId: key.keyId,
  communityId: entry.communityId,
  holder: holderOf(entry.id),
  issuedAt,
  memberNo: entry.memberNo ?? "",
  name: shortName(entry.name),
  validUntil: entry.validUntil,
  utcOffsetHours: ZONES[entry.timeZone].offsetMs / HOUR_MS,
  deviceKey,
});

function needsIssuing(entry: Entry, request: Request): boolean {
  if (reasonFor(entry, request.now)) return false;
  if (!entry.credential) return true;
  const held = claimsOf(entry.credential);
  return !isDeepStrictEqual(held, claimsFor(entry, request, held.issuedAt));
}

/** Keeps a sign-out from passing between the check of the session and the issue of its card. */
async function lockSession(trx: Database, { sessionId }: Caller) {
  const session = await trx
    .updateTable("sessions")
    .set((eb) => ({ endedAt: eb.ref("endedAt") }))
    .where("id", "=", sessionId)
    .returning("endedAt")
    .executeTakeFirst();
  if (session?.endedAt !== null) throw new Problem("unauthorized");
}

async function issue(trx: Database, communityId: string, request: Request) {
  const { caller, deviceKey, key, now } = request;
  await lockCommunity(trx, communityId);
  await lockSession(trx, caller);
  const entry = await entriesOf(trx, caller)
    .where("communities.id", "=", communityId)
    .executeTakeFirst();
  if (!entry || !needsIssuing(entry, request)) return;

  // One session has one key. Revoking by member keeps the list from growing with each new one.
  if (entry.credential && claimsOf(entry.credential).deviceKey !== deviceKey) {
    await revokeCards(trx, { membershipIds: [entry.id] }, now);
  }
  const serial = serialOf(holderOf(entry.id), deviceKey);
  // Also takes over from an earlier session of the same device.
  const replaced = await trx
    .deleteFrom("cards")
    .where("membershipId", "=", entry.id)
    .where("serial", "=", serial)
    .returning("issuedAt")
    .execute();
  const issuedAt = Math.max(
    Math.floor(now / 1000),
    revokedUpTo(await revocationsOf(trx, communityId, serial), serial) + 1,
    ...replaced.map((card) => card.issuedAt),
  );
  const claims = claimsFor(entry, request, issuedAt);
  await trx
    .insertInto("cards")
    .values({
      sessionId: caller.sessionId,
      communityId,
      membershipId: entry.id,
      serial,
      issuedAt,
      credential: signCredential(claims, key.secretKey),
    })
    .execute();
}

/** Writes nothing, and takes no lock, while the device's cards are up to date. */
export async function walletFor(
  { db, config, now }: Context,
  caller: Caller,
  deviceKey: string,
): Promise<Wallet> {
  const request = { caller, deviceKey, key: await signingKey(db), now: now() };
  let entries = await entriesOf(db, caller).execute();
  const due = entries.filter((entry) => needsIssuing(entry, request));
  for (const { communityId } of due) {
    await db.transaction().execute((trx) => issue(trx, communityId, request));
  }
  if (due.length > 0) entries = await entriesOf(db, caller).execute();

  const updatedAt = new Date(request.now).toISOString();
  const wallet: Wallet = { cards: [], withheld: {}, checkable: {}, updatedAt };
  for (const entry of entries) {
    const { communityId: id, communityName: name, logoUrl, credential } = entry;
    if (entry.cardEnabled && hasAccess(entry, todayIn(entry, request.now))) {
      wallet.checkable[id] = await trustVersion(db, id, request.key.keyId);
    }
    const reason = reasonFor(entry, request.now);
    if (reason || !credential) {
      wallet.withheld[id] = reason ?? "revoked";
      continue;
    }
    wallet.cards.push({
      ...claimsOf(credential),
      community: { id, name, logoUrl },
      membershipId: entry.id,
      role: entry.role,
      name: entry.name,
      photoUrl: entry.photoUrl,
      credential,
      checkUrl: config.publicUrl + CHECK_PAGE_PATH,
    });
  }
  return wallet;
}
