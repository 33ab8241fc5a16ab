import { randomUUID } from "node:crypto";
import type { User } from "@/core/accounts/user";
import { pickDetails } from "@/core/communities/details";
import type { HistoryDetails } from "@/core/communities/history";
import { joinPlates, MAX_PLATES, platesIn } from "@/core/communities/plates";
import { longerOf } from "@/core/communities/term";
import { Problem } from "@/core/problems";
import {
  cardsAndCheckInsOf,
  moveCardsAndCheckIns,
  returnCardsAndCheckIns,
} from "../attendance/move";
import type { Database } from "../database/types";
import { findMembership, requireOtherAdmin } from "./access";
import { movePictures, pictureIds } from "./approvalPictures";
import { requireNotBanned } from "./bans";
import {
  ownValues,
  snapshotOf,
  valuesOf,
  type Snapshot,
  type Values,
} from "./claimSnapshot";
import { updateMembership } from "./membershipWrites";
import { allocateNumber, holdersOf } from "./numbers";
import { fieldValuesOf } from "./rows";
import { searchColumns } from "./searchColumns";
import type { CommunityRow, MembershipRow } from "./tables";

/** The record of the entry that a membership was given, by a claim or by an admin. */
export const findClaim = (db: Database, membershipId: string) =>
  db
    .selectFrom("claims")
    .selectAll()
    .where("membershipId", "=", membershipId)
    .executeTakeFirst();

export async function entryIdOf(
  db: Database,
  membershipId: string,
): Promise<string | null> {
  const claim = await findClaim(db, membershipId);
  return (claim && snapshotOf(claim).entryId) ?? null;
}

/** Name and number are the roster's. The person's own details are the newer ones. No time that was paid for is lost. */
function combined(
  entry: MembershipRow,
  own: MembershipRow,
): Partial<MembershipRow> {
  const plates = [
    ...new Set([own, entry].flatMap(({ plate }) => platesIn(plate))),
  ];
  return {
    ...valuesOf(entry),
    ...pickDetails(own, entry),
    memberNo: entry.memberNo ?? own.memberNo,
    plate: joinPlates(plates.slice(0, MAX_PLATES)) || null,
    answers: JSON.stringify({ ...fieldValuesOf(entry), ...fieldValuesOf(own) }),
    rulesAcceptedAt: own.rulesAcceptedAt ?? entry.rulesAcceptedAt,
    ...(own.status === "active" &&
      entry.status !== "suspended" && {
        status: "active",
        reason: own.reason,
        endedAt: null,
        validUntil:
          entry.status === "active"
            ? longerOf(entry.validUntil, own.validUntil)
            : own.validUntil,
      }),
    ...(entry.status === "suspended" && { role: "member", renewal: null }),
  };
}

/**
 * Gives an unclaimed entry to a person. One person has one row, so the entry moves into theirs if
 * they have one. It needs the community's lock. The caller decides who may, and writes History.
 */
export async function giveEntry(
  trx: Database,
  entry: MembershipRow,
  person: Pick<User, "id" | "email" | "displayName">,
  { codeHash = null, now }: { codeHash?: string | null; now: number },
): Promise<MembershipRow> {
  await requireNotBanned(trx, entry.communityId, person.email);
  const own = await findMembership(trx, entry.communityId, person.id);
  if (own && (await findClaim(trx, own.id)))
    throw new Problem("alreadyMatched", { name: own.name });

  const history = await trx
    .updateTable("communityHistory")
    .set({ membershipId: (own ?? entry).id })
    .where("membershipId", "=", entry.id)
    .returning(["id", "details"])
    .execute();
  const pictures = pictureIds([
    entry.photoUrl,
    entry.proofUrl,
    ...Object.values(fieldValuesOf(entry)),
    ...history.map(
      ({ details }) => (JSON.parse(details) as HistoryDetails).proofUrl,
    ),
  ]);
  const snapshot: Snapshot = {
    entry: valuesOf(entry),
    own: own
      ? valuesOf(own)
      : {
          ...pickDetails(),
          status: "withdrawn",
          name: person.displayName || person.email,
          memberNo: null,
          validUntil: null,
          answers: "{}",
        },
    entryId: entry.id,
    historyIds: history.map(({ id }) => id),
    pictures,
    attendance: await cardsAndCheckInsOf(trx, entry.id, now),
  };
  if (own) {
    await movePictures(trx, pictures, entry.id, own.id);
    await moveCardsAndCheckIns(trx, entry.id, own.id);
    await trx.deleteFrom("memberships").where("id", "=", entry.id).execute();
  }
  const membership = await updateMembership(
    trx,
    own ?? entry,
    {
      ...(own && combined(entry, own)),
      userId: person.id,
      email: person.email,
    },
    now,
  );
  await trx
    .insertInto("claims")
    .values({
      membershipId: membership.id,
      codeHash,
      importedEmail: entry.email,
      snapshot: JSON.stringify(snapshot),
      claimedAt: new Date(now).toISOString(),
    })
    .execute();
  return membership;
}

/** The number that someone had, or the next one if it has passed to another since. */
async function numberAgain(
  trx: Database,
  communityId: string,
  memberNo: string | null,
  exceptId: string,
) {
  if (!memberNo) return null;
  const holder = await holdersOf(trx, communityId, [memberNo])
    .select("id")
    .where("id", "<>", exceptId)
    .executeTakeFirst();
  return holder ? allocateNumber(trx, communityId) : memberNo;
}

/** What has happened to the person since, such as a ban, stays with them. */
function statusAfterSplit({ status }: MembershipRow, own: Values) {
  if (status === "active") return own.status;
  return status === "suspended" && own.status !== "active" ? "removed" : status;
}

interface SplitOptions {
  /** Takes back the term that came with the match too. Otherwise a renewal since then is the entry's. */
  exactly?: boolean;
  /** False where nobody has said that the two are different people. */
  wrongPerson?: boolean;
}

/** Undoes `giveEntry`: the entry is unclaimed again, and the person is who they were. Needs the lock. */
export async function splitEntry(
  trx: Database,
  community: CommunityRow,
  holder: MembershipRow,
  now: number,
  { exactly = false, wrongPerson = true }: SplitOptions = {},
): Promise<{ entry: MembershipRow; own: MembershipRow }> {
  const claim = await findClaim(trx, holder.id);
  if (!claim || !holder.userId) throw new Problem("notClaimed");
  const snapshot = snapshotOf(claim);
  const { entryId = holder.id, historyIds = [], pictures = [] } = snapshot;

  const status = statusAfterSplit(holder, snapshot.own);
  if (status !== "active") await requireOtherAdmin(trx, community, holder);
  const own = await updateMembership(
    trx,
    holder,
    {
      endedAt: null,
      ...ownValues(holder, snapshot),
      status,
      email: holder.email,
      memberNo: await numberAgain(
        trx,
        community.id,
        snapshot.own.memberNo,
        holder.id,
      ),
      ...(holder.status !== "active" && { reason: holder.reason }),
      ...(status !== "active" && { role: "member", renewal: null }),
    },
    now,
  );
  await trx
    .deleteFrom("claims")
    .where("membershipId", "=", holder.id)
    .execute();

  const at = new Date(now).toISOString();
  const keepsRenewal =
    !exactly &&
    snapshot.entry.status === "active" &&
    snapshot.own.status !== "active";
  const values = {
    createdAt: at,
    ...snapshot.entry,
    ...(keepsRenewal && { validUntil: holder.validUntil }),
    email: claim.importedEmail,
    memberNo: await numberAgain(
      trx,
      community.id,
      snapshot.entry.memberNo,
      holder.id,
    ),
  };
  const entry = await trx
    .insertInto("memberships")
    .values({
      ...values,
      ...searchColumns(values),
      id: entryId === holder.id ? randomUUID() : entryId,
      communityId: community.id,
      updatedAt: at,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  await movePictures(trx, pictures, holder.id, entry.id);
  await returnCardsAndCheckIns(trx, holder.id, entry.id, snapshot.attendance);
  if (historyIds.length > 0)
    await trx
      .updateTable("communityHistory")
      .set({ membershipId: entry.id })
      .where("membershipId", "=", holder.id)
      .where("id", "in", historyIds)
      .execute();
  if (wrongPerson)
    await trx
      .insertInto("claimRefusals")
      .values({ membershipId: entry.id, userId: holder.userId })
      .execute();
  return { entry, own };
}
