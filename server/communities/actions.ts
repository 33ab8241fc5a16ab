import type { HistoryDetails } from "@/core/communities/history";
import {
  advance,
  isAdminAction,
  judge,
  takesReason,
  type Action,
  type AdminAction,
} from "@/core/communities/machine";
import type { Membership } from "@/core/communities/membership";
import type { ActionOptions } from "@/core/communities/requests";
import { effectiveStatus, grantedUntil } from "@/core/communities/status";
import { MINUTE_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { lockAsAdmin, lockEntry, requireOtherAdmin, todayIn } from "./access";
import { changedFields, updateEntry } from "./entries";
import { publishMemberships } from "./events";
import { lastEntryAbout, reachedBy, writeHistory } from "./history";
import { allocateNumber, reserveNumber } from "./numbers";
import { toMembership } from "./rows";
import type { CommunityRow, MembershipRow } from "./tables";

interface Act {
  trx: Database;
  community: CommunityRow;
  actorId: string;
  action: Action;
  options: ActionOptions;
  now: number;
}

/** The number and the last valid day of someone who is admitted or renewed. */
export async function grantTerm(
  trx: Database,
  community: CommunityRow,
  entry: MembershipRow,
  { memberNo, validUntil, months }: ActionOptions,
  now: number,
): Promise<{ memberNo: string; validUntil: string | null }> {
  if (memberNo) await reserveNumber(trx, community.id, entry.id, memberNo);
  const number =
    memberNo ??
    entry.memberNo ??
    (await allocateNumber(trx, community.id, entry.id));
  if (validUntil !== undefined) return { memberNo: number, validUntil };

  const term = months ?? community.termMonths;
  return {
    memberNo: number,
    validUntil: grantedUntil(entry, term, todayIn(community, now)),
  };
}

/** Renewal is the one action that adds up, so a bare repeat within a minute counts as a retry. */
async function repeatsRenewal(act: Act, entry: MembershipRow) {
  const { requestId, validUntil } = act.options;
  if (act.action !== "renew" || requestId || validUntil !== undefined)
    return false;
  const last = await lastEntryAbout(act.trx, entry.id);
  return (
    last?.action === "renew" &&
    last.actorId === act.actorId &&
    act.now - Date.parse(last.createdAt) < MINUTE_MS &&
    entry.validUntil !== null &&
    entry.validUntil >= todayIn(act.community, act.now)
  );
}

/** The entry afterwards (the same object if nothing had to change), or null if the action does not apply. */
async function carryOut(
  act: Act,
  entry: MembershipRow,
): Promise<MembershipRow | null> {
  const { trx, community, actorId, action, options, now } = act;
  const status = effectiveStatus(entry, todayIn(community, now));
  const state = { ...entry, status };
  const verdict = judge(action, state);
  const grants = action === "approve" || action === "renew";
  if (verdict === "refused") return null;
  if (verdict === "done") {
    // Another admin was first. If they gave another number or date, this one must hear of it.
    const { memberNo = entry.memberNo, validUntil = entry.validUntil } =
      options;
    const differs = changedFields(entry, { memberNo, validUntil }).length > 0;
    return grants && differs ? null : entry;
  }
  if (await repeatsRenewal(act, entry)) return entry;

  const next = advance(action, state);
  if (next.role === "member") await requireOtherAdmin(trx, community, entry);
  const reason = (takesReason(action) && options.reason) || null;
  const term = grants && (await grantTerm(trx, community, entry, options, now));
  const after = await updateEntry(
    trx,
    entry,
    {
      ...next,
      ...term,
      reason,
      ...(grants && { needsApproval: 0 }),
      ...(action === "leave" && status === "suspended" && { needsApproval: 1 }),
    },
    now,
  );
  if (entry.userId && (action === "remove" || action === "ban"))
    await trx
      .deleteFrom("invitees")
      .where("communityId", "=", community.id)
      .where("userId", "=", entry.userId)
      .execute();

  const details: HistoryDetails = { ...term, ...(reason && { reason }) };
  await writeHistory(
    trx,
    {
      communityId: community.id,
      membershipId: entry.id,
      actorId,
      action,
      details,
      requestId: options.requestId,
    },
    now,
  );
  return after;
}

export async function actOnOne(
  { db, bus, now }: Context,
  membershipId: string,
  actorId: string,
  action: Action,
  options: ActionOptions,
): Promise<Membership> {
  const { community, entry, after } = await db
    .transaction()
    .execute(async (trx) => {
      const who = isAdminAction(action) ? "admin" : "self";
      const locked = await lockEntry(trx, membershipId, actorId, who);
      const reached = await reachedBy(trx, actorId, options.requestId);
      if (reached.has(membershipId)) return { ...locked, after: locked.entry };
      const act = { ...locked, trx, actorId, action, options, now: now() };
      return { ...locked, after: await carryOut(act, locked.entry) };
    });
  if (!after) throw new Problem("membershipChanged", { name: entry.name });
  if (after !== entry) publishMemberships(bus, community.id, [after]);
  return toMembership(after, todayIn(community, now()));
}

/** In the order of `ids`, which is the order in which numbers are given. */
export async function actOnMany(
  { db, bus, now }: Context,
  communityId: string,
  actorId: string,
  {
    action,
    ids,
    ...options
  }: ActionOptions & { action: AdminAction; ids: string[] },
): Promise<{ items: Membership[]; skipped: Membership[] }> {
  const changed: MembershipRow[] = [];
  const answer = await db.transaction().execute(async (trx) => {
    const { community } = await lockAsAdmin(trx, communityId, actorId);
    const found = await trx
      .selectFrom("memberships")
      .selectAll()
      .where("id", "in", ids)
      .execute();
    const entries = found
      .filter((entry) => entry.communityId === communityId)
      .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
    const reached = await reachedBy(trx, actorId, options.requestId);

    const act = { trx, community, actorId, action, options, now: now() };
    const today = todayIn(community, act.now);
    const items: Membership[] = [];
    const skipped: Membership[] = [];
    for (const entry of entries) {
      const after = reached.has(entry.id) ? entry : await carryOut(act, entry);
      (after ? items : skipped).push(toMembership(after ?? entry, today));
      if (after && after !== entry) changed.push(after);
    }
    return { items, skipped };
  });
  publishMemberships(bus, communityId, changed);
  return answer;
}
