import { changesOf } from "@/core/communities/changes";
import { DETAIL_KEYS, pickDetails } from "@/core/communities/details";
import { joinPlates, platesIn } from "@/core/communities/plates";
import { isShorter } from "@/core/communities/status";
import { longerOf } from "@/core/communities/term";
import type { HeldCardsAndCheckIns } from "../attendance/move";
import type { Database } from "../database/types";
import type { MembershipChange } from "./membershipWrites";
import { fieldValuesOf } from "./rows";
import type { MembershipRow } from "./tables";

const KEPT = [
  "status",
  "memberNo",
  "validUntil",
  "name",
  "answers",
  "reason",
  "endedAt",
  "createdAt",
  ...DETAIL_KEYS,
] as const;

/** Snapshots that release 0.1.0 wrote have only the required values, phone and plate. */
export type Values = Pick<
  MembershipRow,
  "status" | "memberNo" | "validUntil" | "name"
> &
  Partial<Pick<MembershipRow, (typeof KEPT)[number]>>;

/** The person's own membership as it was, the entry as the roster last had it, and what belonged to the entry. */
export interface Snapshot {
  entry: Values;
  own: Values;
  entryId?: string;
  historyIds?: number[];
  pictures?: string[];
  attendance?: HeldCardsAndCheckIns;
}

export const snapshotOf = (claim: { snapshot: string }) =>
  JSON.parse(claim.snapshot) as Snapshot;

const answersOf = ({ answers = "{}" }: { answers?: string }) =>
  fieldValuesOf({ answers });

/** A claimed entry without what its person has added or changed. */
export function listedValues(claim: { snapshot: string }) {
  const { entry } = snapshotOf(claim);
  return { ...pickDetails(entry), answers: answersOf(entry) };
}

export const valuesOf = (row: MembershipRow) =>
  Object.fromEntries(KEPT.map((key) => [key, row[key]])) as Values;

/** Notes an import's changes on the entries that these members hold, so that a split leaves them with the entry. */
export async function updateClaimedEntries(
  trx: Database,
  updates: MembershipChange[],
): Promise<void> {
  const held = updates.filter(({ before }) => before.userId);
  if (held.length === 0) return;
  const claims = await trx
    .selectFrom("claims")
    .selectAll()
    .where(
      "membershipId",
      "in",
      held.map(({ before }) => before.id),
    )
    .execute();
  const updated = held.flatMap(({ before, changes }) => {
    const claim = claims.find(({ membershipId }) => membershipId === before.id);
    if (!claim) return [];
    const snapshot = snapshotOf(claim);
    const answers = JSON.stringify({
      ...answersOf(snapshot.entry),
      ...changesOf(answersOf(before), answersOf(changes)),
    });
    const entry = { ...snapshot.entry, ...changes, answers };
    return { ...claim, snapshot: JSON.stringify({ ...snapshot, entry }) };
  });
  if (updated.length === 0) return;
  await trx
    .insertInto("claims")
    .values(updated)
    .onConflict((conflict) =>
      conflict
        .column("membershipId")
        .doUpdateSet((eb) => ({ snapshot: eb.ref("excluded.snapshot") })),
    )
    .execute();
}

/** What someone had before they were given an entry, with the edits and renewals that did not come from it. */
export function ownValues(
  holder: MembershipRow,
  { own, entry }: Snapshot,
): Values {
  if (own.status !== "active" && own.status !== "pending") return own;
  const plates = platesIn(holder.plate).filter(
    (plate) =>
      platesIn(own.plate ?? null).includes(plate) ||
      !platesIn(entry.plate ?? null).includes(plate),
  );
  const renewed =
    own.status === "active" &&
    isShorter(longerOf(own.validUntil, entry.validUntil), holder.validUntil);
  return {
    ...own,
    ...changesOf(pickDetails(entry), pickDetails(holder)),
    plate: joinPlates(plates) || null,
    answers: JSON.stringify({
      ...answersOf(own),
      ...changesOf(answersOf(entry), answersOf(holder)),
    }),
    ...(renewed && { validUntil: holder.validUntil }),
  };
}
