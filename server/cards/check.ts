import { claimsOf, readCode, type Code } from "@/core/cards/layout";
import type { Verdict } from "@/core/cards/schemas";
import { serialOf } from "@/core/cards/serial";
import { acceptsPrinted, utcOffsetHoursOf } from "@/core/cards/validity";
import {
  judge,
  type MemberRecord,
  type VerificationData,
} from "@/core/cards/verdict";
import { notDeleted } from "../communities/access";
import type { Context } from "../context";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";
import { readPortrait } from "../media/portrait";
import { detailsOnCards } from "./details";
import { publicKeys } from "./keys";
import { lastVoided } from "./print/records";
import { restoreGapsOf } from "./restore";
import { revocationsOf } from "./verificationData";

const members = (db: Database) =>
  db
    .selectFrom("memberships")
    .innerJoin("communities", "communities.id", "memberships.communityId")
    .leftJoin("users", "users.id", "memberships.userId")
    .selectAll("memberships")
    .select([
      "users.avatarUrl",
      "communities.name as communityName",
      "communities.timeZone",
      "communities.cardEnabled",
      "communities.printedCards",
      "communities.cardColor",
      "communities.cardDetails",
      "communities.form",
      lastVoided,
    ])
    .where(notDeleted);

type MemberRow = Awaited<
  ReturnType<ReturnType<typeof members>["executeTakeFirstOrThrow"]>
>;

const phoneCardHolders = prepared(
  (db, card: { communityId: string; serial: string }) =>
    members(db)
      .innerJoin("cards", "cards.membershipId", "memberships.id")
      .select("cards.credential")
      .where("cards.communityId", "=", card.communityId)
      .where("cards.serial", "=", card.serial),
);

/** A card that was printed since the last backup has no row after a restore, and still names its member. */
const printedCardHolders = prepared(
  (db, card: { membershipId: string; printedAt: number }) =>
    members(db).where("memberships.id", "=", (eb) =>
      eb.fn.coalesce(
        eb
          .selectFrom("printedCards")
          .select("printedCards.membershipId")
          .where("printedFor", "=", card.membershipId)
          .where("printedAt", "=", card.printedAt),
        eb.val(card.membershipId),
      ),
    ),
);

/** Asks for the record of this very card, so that a leaked signing key cannot add one. */
async function findHolder(
  db: Database,
  code: Code,
): Promise<MemberRow | undefined> {
  if (code.printed) {
    const rows = await printedCardHolders(db, code.claims);
    return rows.find((row) => row.communityId === code.claims.communityId);
  }
  const { communityId, holder, deviceKey } = code.claims;
  const rows = await phoneCardHolders(db, {
    communityId,
    serial: serialOf(holder, deviceKey),
  });
  return rows.find((row) => claimsOf(row.credential).deviceKey === deviceKey);
}

const toRecord = (row: MemberRow): MemberRecord => ({
  member: {
    name: row.name,
    memberNo: row.memberNo ?? "",
    validUntil: row.validUntil,
    communityName: row.communityName,
    details: detailsOnCards(row)(row),
    color: row.cardColor ?? undefined,
  },
  status: row.status,
  utcOffsetHours: utcOffsetHoursOf(row.timeZone),
  printedVoidUpTo: acceptsPrinted(row) ? (row.lastVoided ?? 0) : Infinity,
});

async function verificationDataFor(
  db: Database,
  code: Code,
): Promise<VerificationData> {
  const keys = await publicKeys(db);
  if (code.printed) return { keys, revocations: {}, asOf: null };
  const { communityId, holder, deviceKey } = code.claims;
  return {
    keys,
    revocations: await revocationsOf(
      db,
      communityId,
      serialOf(holder, deviceKey),
    ),
    restoreGaps: await restoreGapsOf(db, communityId),
    asOf: null,
  };
}

export async function liveVerdict(
  context: Context,
  link: string,
  communityId?: string,
): Promise<Verdict> {
  const { db, now } = context;
  const code = readCode(link);
  const row = code && (await findHolder(db, code));
  const verdict = await judge(code, {
    verificationData: code && (await verificationDataFor(db, code)),
    lookup: { record: row ? toRecord(row) : undefined, asOf: null },
    communityId,
    now: now(),
  });

  const photoUrl = row?.photoUrl ?? row?.avatarUrl;
  if (!photoUrl || !verdict.member || verdict.kind === "revoked")
    return verdict;
  const portrait = await readPortrait(context, photoUrl);
  const photo = portrait
    ? `data:image/jpeg;base64,${portrait.toString("base64")}`
    : undefined;
  return { ...verdict, member: { ...verdict.member, photo } };
}
