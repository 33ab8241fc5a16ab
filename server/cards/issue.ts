import { isDeepStrictEqual } from "node:util";
import { cardColorsOf } from "@/core/cards/colors";
import { signCredential } from "@/core/cards/format";
import { claimsOf, shortName, type Claims } from "@/core/cards/layout";
import { CHECK_PAGE_PATH } from "@/core/cards/routes";
import type { NoCardReason, SavedCards } from "@/core/cards/schemas";
import { holderOf, revokedUpTo, serialOf } from "@/core/cards/serial";
import { utcOffsetHoursOf, whyNoCard } from "@/core/cards/validity";
import { hasAccess } from "@/core/communities/status";
import { Problem } from "@/core/problems";
import { lockCommunity, todayIn } from "../communities/access";
import type { Context } from "../context";
import type { Database } from "../database/types";
import type { Caller } from "../http/serve";
import { detailsOnCards } from "./details";
import { cardHoldersOf, type CardHolder } from "./holders";
import { signingKey } from "./keys";
import { restoreGapsOf } from "./restore";
import { revokeCards } from "./revoke";
import { revocationsOf, verificationVersion } from "./verificationData";

interface Request {
  caller: Caller;
  deviceKey: string;
  key: { keyId: string; secretKey: string };
  now: number;
}

const reasonFor = (membership: CardHolder, now: number): NoCardReason | null =>
  whyNoCard(
    membership,
    membership.cardEnabled === 1,
    todayIn(membership, now),
  ) ?? (membership.signedInBeforeReissue ? "reissued" : null);

const claimsFor = (
  membership: CardHolder,
  { key, deviceKey }: Request,
  issuedAt: number,
): Claims => ({
  keyId: key.keyId,
  communityId: membership.communityId,
  holder: holderOf(membership.id),
  issuedAt,
  memberNo: membership.memberNo ?? "",
  name: shortName(membership.name),
  validUntil: membership.validUntil,
  utcOffsetHours: utcOffsetHoursOf(membership.timeZone),
  deviceKey,
});

function needsIssuing(membership: CardHolder, request: Request): boolean {
  if (reasonFor(membership, request.now)) return false;
  if (!membership.credential) return true;
  const held = claimsOf(membership.credential);
  return !isDeepStrictEqual(
    held,
    claimsFor(membership, request, held.issuedAt),
  );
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
  const membership = await cardHoldersOf(trx, caller)
    .where("communities.id", "=", communityId)
    .executeTakeFirst();
  if (!membership || !needsIssuing(membership, request)) return;

  // One session has one key. Revoking by member keeps the list from growing with each new one.
  if (
    membership.credential &&
    claimsOf(membership.credential).deviceKey !== deviceKey
  ) {
    await revokeCards(trx, { membershipIds: [membership.id] }, now);
  }
  const serial = serialOf(holderOf(membership.id), deviceKey);
  // Also takes over from an earlier session of the same device.
  const replaced = await trx
    .deleteFrom("cards")
    .where("membershipId", "=", membership.id)
    .where("serial", "=", serial)
    .returning("issuedAt")
    .execute();
  const issuedAt = Math.max(
    Math.floor(now / 1000),
    revokedUpTo(await revocationsOf(trx, communityId, serial), serial) + 1,
    ...(await restoreGapsOf(trx, communityId)).map((gap) => gap.until + 1),
    ...replaced.map((card) => card.issuedAt),
  );
  const claims = claimsFor(membership, request, issuedAt);
  await trx
    .insertInto("cards")
    .values({
      sessionId: caller.sessionId,
      communityId,
      membershipId: membership.id,
      serial,
      issuedAt,
      credential: signCredential(claims, key.secretKey),
    })
    .execute();
}

/** Writes nothing, and takes no lock, while the device's cards are up to date. */
export async function cardsFor(
  { db, config, now }: Context,
  caller: Caller,
  deviceKey: string,
): Promise<SavedCards> {
  const request = { caller, deviceKey, key: await signingKey(db), now: now() };
  let memberships = await cardHoldersOf(db, caller).execute();
  const due = memberships.filter((membership) =>
    needsIssuing(membership, request),
  );
  for (const { communityId } of due) {
    await db.transaction().execute((trx) => issue(trx, communityId, request));
  }
  if (due.length > 0) memberships = await cardHoldersOf(db, caller).execute();

  const updatedAt = new Date(request.now).toISOString();
  const saved: SavedCards = {
    cards: [],
    withheld: {},
    checkable: {},
    updatedAt,
  };
  for (const membership of memberships) {
    const {
      communityId: id,
      communityName: name,
      logoUrl,
      credential,
    } = membership;
    if (
      membership.cardEnabled &&
      hasAccess(membership, todayIn(membership, request.now))
    ) {
      saved.checkable[id] = await verificationVersion(db, id);
    }
    const reason = reasonFor(membership, request.now);
    if (reason || !credential) {
      saved.withheld[id] = reason ?? "revoked";
      continue;
    }
    saved.cards.push({
      ...claimsOf(credential),
      community: { id, name, logoUrl },
      membershipId: membership.id,
      role: membership.role,
      name: membership.name,
      photoUrl: membership.photoUrl ?? membership.avatarUrl,
      colors: membership.cardColor
        ? cardColorsOf(membership.cardColor)
        : undefined,
      details: detailsOnCards(membership)(membership),
      credential,
      checkUrl: config.publicUrl + CHECK_PAGE_PATH,
    });
  }
  return saved;
}
