import type { ActionOptions } from "@/core/communities/actionOptions";
import { isUndoable } from "@/core/communities/history";
import {
  advance,
  isAdminAction,
  isWaiting,
  judge,
  takesReason,
  type Action,
} from "@/core/communities/machine";
import {
  clearMatchOf,
  isAvailable,
  isUnclear,
  type Matched,
} from "@/core/communities/matching";
import { effectiveStatus, isAdmitted } from "@/core/communities/status";
import { grantedUntil } from "@/core/communities/term";
import { MINUTE_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import type { Database } from "../database/types";
import { requireOtherAdmin, todayIn, membershipsById } from "./access";
import { type Outcome } from "./actionResults";
import { eraseApplication, takeProof } from "./applications";
import { keepProofs } from "./approvalPictures";
import { lastChanges, reachedBy, writeHistoryEntries } from "./history";
import { findMatches } from "./matches";
import { updateMemberships } from "./membershipWrites";
import { entryIdOf, giveEntry } from "./merge";
import { allocateNumbers, requireFreeNumber } from "./numbers";
import type { CommunityRow, MembershipRow } from "./tables";
import { undoRecord } from "./undo";

/** One action, in a transaction that holds the community's lock. */
export interface Decision {
  trx: Database;
  community: CommunityRow;
  actorId: string;
  action: Action;
  options: ActionOptions;
  /** The caller's, or one made for them so that the action can be undone from History. */
  requestId: string;
  /** Nobody has looked at each of these members. */
  many: boolean;
  now: number;
}

/** A change that is yet to be written. */
interface Plan {
  original: MembershipRow;
  /** The original, or what it became by taking over an entry. */
  before: MembershipRow;
  changes: Partial<MembershipRow>;
  why?: Outcome["why"];
}

const grantsTerm = (action: Action) =>
  action === "approve" || action === "renew";

/** Gives an unclaimed entry to the person of this membership, on an admin's word. */
export async function matchWith(
  trx: Database,
  own: MembershipRow,
  entryId: string,
  now: number,
) {
  const entry = (await membershipsById(trx, [entryId])).get(entryId);
  if (
    entry?.communityId !== own.communityId ||
    !isAvailable(entry) ||
    !own.userId ||
    !own.email
  )
    throw new Problem("entryUnavailable");
  return giveEntry(
    trx,
    entry,
    { id: own.userId, email: own.email, displayName: own.name },
    { now },
  );
}

/** Those for whom this is a retry. Renewals add up, so with no `requestId` a repeat within a minute counts as one. */
async function findRetried(decision: Decision, rows: MembershipRow[]) {
  const { trx, community, actorId, action, options, now } = decision;
  const ids = rows.map(({ id }) => id);
  if (
    action !== "renew" ||
    options.requestId ||
    options.validUntil !== undefined
  )
    return reachedBy(trx, actorId, options.requestId, ids);
  const changes = await lastChanges(trx, ids);
  const today = todayIn(community, now);
  const retried = rows.filter(({ id, validUntil }) => {
    const last = changes.get(id);
    return (
      last?.action === "renew" &&
      last.actorId === actorId &&
      now - Date.parse(last.createdAt) < MINUTE_MS &&
      validUntil !== null &&
      validUntil >= today
    );
  });
  return new Set(retried.map(({ id }) => id));
}

/** The aim is met already. If another admin met it with another number, date or entry, this one must hear of it. */
async function alreadyDone(
  { trx, action, options }: Decision,
  row: MembershipRow,
): Promise<Outcome> {
  if (action === "renew") return { row, why: "keptLonger" };
  if (action !== "approve") return { row };
  const { memberNo, validUntil, asMembershipId } = options;
  const differs =
    (memberNo !== undefined && memberNo !== row.memberNo) ||
    (validUntil !== undefined && validUntil !== row.validUntil) ||
    (asMembershipId !== undefined &&
      asMembershipId !== (await entryIdOf(trx, row.id)));
  return { row, why: differs ? "changed" : undefined };
}

async function planTerm(
  decision: Decision,
  original: MembershipRow,
  matched?: Matched,
): Promise<Plan | Outcome> {
  const { trx, community, options, many, now } = decision;
  let entryId = options.asMembershipId;
  if (entryId && original.status !== "pending")
    return { row: original, why: "changed" };
  if (matched) {
    // An admin who types a number has not chosen the entry's.
    entryId = options.memberNo
      ? undefined
      : clearMatchOf(matched)?.membershipId;
    if (
      !entryId &&
      (many ? isUnclear(original, matched) : matched.matches.length > 0)
    )
      return { row: original, why: "unclearMatch" };
  }
  const before = entryId
    ? await matchWith(trx, original, entryId, now)
    : original;

  const keepsDate =
    entryId &&
    isAdmitted(before) &&
    !options.months &&
    options.validUntil === undefined;
  const validUntil = keepsDate
    ? before.validUntil
    : grantedUntil(before, community, todayIn(community, now), options);
  const why =
    isAdmitted(original) && validUntil === original.validUntil
      ? "keptLonger"
      : undefined;
  if (why && !isWaiting(original)) return { row: original, why };

  const { memberNo = before.memberNo } = options;
  if (options.memberNo)
    await requireFreeNumber(trx, community.id, before.id, options.memberNo);
  return {
    original,
    before,
    why,
    changes: { memberNo, validUntil, needsApproval: 0 },
  };
}

async function plan(
  decision: Decision,
  row: MembershipRow,
  matched?: Matched,
): Promise<Plan | Outcome> {
  const { trx, community, actorId, action, options, many, now } = decision;
  const state = {
    ...row,
    status: effectiveStatus(row, todayIn(community, now)),
  };
  const verdict = judge(action, state);
  if (verdict === "refused") return { row, why: "changed" };
  if (verdict === "done") return alreadyDone(decision, row);

  const changes: Partial<MembershipRow> = {
    ...advance(action, state),
    reason: (takesReason(action) && options.reason) || null,
  };
  if (changes.role === "member") {
    // This keeps one admin in an action on many, whose rows are written together.
    if (many && row.userId === actorId) return { row, why: "self" };
    await requireOtherAdmin(trx, community, row);
  }
  if (grantsTerm(action)) {
    const planned = await planTerm(decision, row, matched);
    return "row" in planned
      ? planned
      : { ...planned, changes: { ...changes, ...planned.changes } };
  }
  if (action === "leave" && row.status === "suspended")
    changes.needsApproval = 1;
  if (action === "request-renewal")
    changes.proofUrl = await takeProof(
      trx,
      community,
      row,
      "renew",
      options.proofUrl,
    );
  if (action === "withdraw")
    Object.assign(changes, await eraseApplication(trx, community, row));
  return { original: row, before: row, changes };
}

/** In the order of the plans, which is the order in which numbers are given. */
async function write(decision: Decision, plans: Plan[]): Promise<Outcome[]> {
  const { trx, community, actorId, action, requestId, now } = decision;
  if (plans.length === 0) return [];
  const unnumbered = plans.filter(({ changes }) => changes.memberNo === null);
  if (unnumbered.length > 0) {
    const numbers = await allocateNumbers(trx, community.id, unnumbered.length);
    unnumbered.forEach(
      ({ changes }, index) => (changes.memberNo = numbers[index]),
    );
  }
  const rows = await updateMemberships(trx, plans, now);
  const written = plans.map((each, index) => ({
    ...each,
    row: rows[index] ?? each.before,
  }));

  const userIds = rows.flatMap(({ userId }) => userId ?? []);
  if (userIds.length > 0 && (action === "remove" || action === "ban"))
    await trx
      .deleteFrom("invitees")
      .where("communityId", "=", community.id)
      .where("userId", "in", userIds)
      .execute();

  const byAdmin = isAdminAction(action);
  if (byAdmin)
    await keepProofs(
      trx,
      plans.map(({ original }) => original),
    );
  await writeHistoryEntries(
    trx,
    community.id,
    written.map(({ original, before, row }) => {
      const matched = before !== original || undefined;
      return {
        membershipId: row.id,
        actorId,
        action,
        requestId,
        details: {
          ...(grantsTerm(action) && {
            memberNo: row.memberNo ?? undefined,
            validUntil: row.validUntil,
          }),
          reason: row.reason ?? undefined,
          proofUrl: (byAdmin && original.proofUrl) || undefined,
          matched,
        },
        undo: isUndoable(action)
          ? undoRecord(original, row, matched)
          : undefined,
      };
    }),
    now,
  );
  return written.map(({ row, why, original }) => ({ row, why, was: original }));
}

/** Carries an action out on these memberships, and answers in their order. */
export async function decide(
  decision: Decision,
  rows: MembershipRow[],
): Promise<Outcome[]> {
  const { trx, community, action, options, now } = decision;
  const retried = await findRetried(decision, rows);
  const toMatch =
    action === "approve" && options.asMembershipId === undefined
      ? rows.filter(({ status, userId }) => status === "pending" && userId)
      : [];
  const matches = await findMatches(trx, community, toMatch, now);

  const outcomes: Outcome[] = [];
  const plans: Plan[] = [];
  // Matching sees only those who were admitted before this transaction.
  const appliedTwice = (row: MembershipRow) =>
    decision.many &&
    matches.has(row.id) &&
    !!row.phone &&
    plans.some(
      ({ original }) =>
        original.phone === row.phone && original.sortName === row.sortName,
    );
  for (const row of rows) {
    const step: Plan | Outcome = retried.has(row.id)
      ? { row, repeated: true }
      : appliedTwice(row)
        ? { row, why: "unclearMatch" }
        : await plan(decision, row, matches.get(row.id));
    if ("row" in step) outcomes.push(step);
    else plans.push(step);
  }
  outcomes.push(...(await write(decision, plans)));
  const byId = new Map(outcomes.map((outcome) => [outcome.row.id, outcome]));
  return rows.flatMap(({ id }) => byId.get(id) ?? []);
}
