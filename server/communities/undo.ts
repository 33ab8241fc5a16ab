import type { Selectable } from "kysely";
import { UNDO_DAYS, type BulkResult } from "@/core/communities/actionRoutes";
import { formatMemberNo } from "@/core/communities/numbers";
import { DAY_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import type { Database, Tables } from "../database/types";
import { giveWay } from "../work/giveWay";
import { lockAsAdmin, requireAdmin, membershipsById } from "./access";
import {
  collectResult,
  mailOutcomes,
  nextBatch,
  ROWS_AT_ONCE,
  type Outcome,
} from "./actionResults";
import { lastChanges, writeHistoryEntries } from "./history";
import {
  changedFields,
  updateMemberships,
  type MembershipChange,
} from "./membershipWrites";
import { splitEntry } from "./merge";
import { requireFreeNumber } from "./numbers";
import type { CommunityRow, MembershipRow } from "./tables";

/** What a decision sets. */
const DECIDED = [
  "status",
  "role",
  "memberNo",
  "validUntil",
  "reason",
  "renewal",
  "requestedAt",
  "proofUrl",
  "endedAt",
  "needsApproval",
] as const;

type Decided = Partial<Pick<MembershipRow, (typeof DECIDED)[number]>>;

interface UndoRecord {
  before: Decided;
  after: Decided;
  merged?: boolean;
}

/** What a History entry keeps so that it can be undone. */
export function undoRecord(
  before: MembershipRow,
  after: MembershipRow,
  merged?: boolean,
): string {
  const changed = DECIDED.filter((key) => before[key] !== after[key]);
  const valuesOf = (row: MembershipRow) =>
    Object.fromEntries(changed.map((key) => [key, row[key]]));
  const record: UndoRecord = {
    before: valuesOf(before),
    after: valuesOf(after),
    merged,
  };
  return JSON.stringify(record);
}

type HistoryRow = Selectable<Tables["communityHistory"]>;

const recordOf = ({ undo }: HistoryRow) =>
  undo ? (JSON.parse(undo) as UndoRecord) : undefined;

/** Those of these entries that are recent, and the last thing that happened to their member. */
export async function findUndoable(
  db: Database,
  entries: HistoryRow[],
  now: number,
) {
  const since = new Date(now - UNDO_DAYS * DAY_MS).toISOString();
  const recent = entries.filter(
    ({ undo, undoneAt, createdAt }) => undo && !undoneAt && createdAt > since,
  );
  const ids = recent.flatMap(({ membershipId }) => membershipId ?? []);
  const rows = await membershipsById(db, ids);
  const last = await lastChanges(db, ids);
  return recent.flatMap((entry) => {
    const row = rows.get(entry.membershipId ?? "");
    const record = recordOf(entry);
    // An import changes members without an entry about each, so their values are compared too.
    return row &&
      record &&
      last.get(row.id)?.id === entry.id &&
      changedFields(row, record.after).length === 0
      ? [{ entry, row, record }]
      : [];
  });
}

/** Hands back the last numbers of the series, so that an undone approval leaves no gap. */
async function rewindNumbers(
  trx: Database,
  community: CommunityRow,
  freed: Set<unknown>,
) {
  let { nextNumber } = community;
  while (freed.has(formatMemberNo(community, nextNumber - 1))) nextNumber--;
  if (nextNumber < community.nextNumber)
    await trx
      .updateTable("communities")
      .set({ nextNumber })
      .where("id", "=", community.id)
      .execute();
}

interface Undoing {
  trx: Database;
  community: CommunityRow;
  actorId: string;
  /** Undoing one match says that it was wrong. Undoing hundreds does not. */
  wrongPerson: boolean;
  now: number;
}

async function undoEntries(
  { trx, community, actorId, wrongPerson, now }: Undoing,
  entries: HistoryRow[],
): Promise<Outcome[]> {
  const undoable = await findUndoable(trx, entries, now);
  const changes: MembershipChange[] = [];
  for (const { row, record } of undoable) {
    if (record.merged) {
      const { own } = await splitEntry(trx, community, row, now, {
        exactly: true,
        wrongPerson,
      });
      changes.push({
        before: own,
        changes: { ...record.before, memberNo: own.memberNo },
      });
    } else {
      const { memberNo } = record.before;
      if (memberNo)
        await requireFreeNumber(trx, community.id, row.id, memberNo);
      // Someone whose approval is undone never was a member, so no membership of theirs has ended.
      changes.push({
        before: row,
        changes: { endedAt: row.endedAt, ...record.before },
      });
    }
  }
  const restored = await updateMemberships(trx, changes, now);

  const undoneIds = undoable.map(({ entry }) => entry.id);
  if (undoneIds.length > 0) {
    await rewindNumbers(
      trx,
      community,
      new Set(
        undoable.map(({ record }) => !record.merged && record.after.memberNo),
      ),
    );
    await trx
      .updateTable("communityHistory")
      .set({ undoneAt: new Date(now).toISOString() })
      .where("communityId", "=", community.id)
      .where("id", "in", undoneIds)
      .execute();
    await writeHistoryEntries(
      trx,
      community.id,
      undoable.map(({ entry, row }) => ({
        actorId,
        action: "undo",
        membershipId: row.id,
        details: { undid: entry.action },
      })),
      now,
    );
  }

  const others = entries.filter(({ id }) => !undoneIds.includes(id));
  const rows = await membershipsById(
    trx,
    others.flatMap(({ membershipId }) => membershipId ?? []),
  );
  return [
    ...restored.map((row, index) => ({ row, was: undoable[index]?.row })),
    ...others.flatMap(({ membershipId, undoneAt }): Outcome[] => {
      const row = rows.get(membershipId ?? "");
      if (!row) return [];
      return [undoneAt ? { row, repeated: true } : { row, why: "changed" }];
    }),
  ];
}

/** Undoing twice changes nothing, so a retry is safe. */
export async function undo(
  context: Context,
  communityId: string,
  actorId: string,
  { requestId, membershipId }: { requestId: string; membershipId?: string },
): Promise<BulkResult> {
  const { db, now } = context;
  await requireAdmin(db, communityId, actorId);
  let query = db
    .selectFrom("communityHistory")
    .select(["id", "communityId"])
    .where("requestId", "=", requestId);
  if (membershipId) query = query.where("membershipId", "=", membershipId);
  // Newest first, which is the order in which numbers can be handed back.
  const remaining = (await query.execute())
    .filter((entry) => entry.communityId === communityId)
    .map(({ id }) => id)
    .sort((a, b) => b - a);
  const wrongPerson = remaining.length === 1;

  const { result, add } = collectResult(context, true);
  while (remaining.length > 0) {
    const { community, outcomes } = await db
      .transaction()
      .execute(async (trx) => {
        const { community } = await lockAsAdmin(trx, communityId, actorId);
        const entries = await trx
          .selectFrom("communityHistory")
          .selectAll()
          .where("communityId", "=", communityId)
          .where("id", "in", remaining.slice(0, ROWS_AT_ONCE))
          .execute();
        const merges = entries
          .filter((entry) => recordOf(entry)?.merged)
          .map(({ id }) => id);
        const ids = new Set(nextBatch(remaining, (id) => merges.includes(id)));
        remaining.splice(0, ids.size);
        const undoing = { trx, community, actorId, wrongPerson, now: now() };
        const outcomes = await undoEntries(
          undoing,
          entries.filter(({ id }) => ids.has(id)),
        );
        await mailOutcomes(trx, context, outcomes);
        return { community, outcomes };
      });
    add(community, outcomes);
    if (remaining.length > 0) await giveWay();
  }
  if (result.counts.done === 0)
    throw new Problem("tooLateToUndo", { days: UNDO_DAYS });
  return result;
}
