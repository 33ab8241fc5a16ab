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
import type { ActionOptions } from "@/core/communities/actionOptions";
import { effectiveStatus, grantedUntil } from "@/core/communities/status";
import { MINUTE_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import type { Database } from "../database/types";
import {
  lockAsAdmin,
  lockMembership,
  requireOtherAdmin,
  todayIn,
} from "./access";
import { changedFields, updateMembership } from "./membershipWrites";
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
  membership: MembershipRow,
  { memberNo, validUntil, months }: ActionOptions,
  now: number,
): Promise<{ memberNo: string; validUntil: string | null }> {
  if (memberNo) await reserveNumber(trx, community.id, membership.id, memberNo);
  const number =
    memberNo ??
    membership.memberNo ??
    (await allocateNumber(trx, community.id, membership.id));
  if (validUntil !== undefined) return { memberNo: number, validUntil };

  const term = months ?? community.termMonths;
  return {
    memberNo: number,
    validUntil: grantedUntil(membership, term, todayIn(community, now)),
  };
}

/** Renewal is the one action that adds up, so a bare repeat within a minute counts as a retry. */
async function repeatsRenewal(act: Act, membership: MembershipRow) {
  const { requestId, validUntil } = act.options;
  if (act.action !== "renew" || requestId || validUntil !== undefined)
    return false;
  const last = await lastEntryAbout(act.trx, membership.id);
  return (
    last?.action === "renew" &&
    last.actorId === act.actorId &&
    act.now - Date.parse(last.createdAt) < MINUTE_MS &&
    membership.validUntil !== null &&
    membership.validUntil >= todayIn(act.community, act.now)
  );
}

/** The entry afterwards (the same object if nothing had to change), or null if the action does not apply. */
async function carryOut(
  act: Act,
  membership: MembershipRow,
): Promise<MembershipRow | null> {
  const { trx, community, actorId, action, options, now } = act;
  const status = effectiveStatus(membership, todayIn(community, now));
  const state = { ...membership, status };
  const verdict = judge(action, state);
  const grants = action === "approve" || action === "renew";
  if (verdict === "refused") return null;
  if (verdict === "done") {
    // Another admin was first. If they gave another number or date, this one must hear of it.
    const {
      memberNo = membership.memberNo,
      validUntil = membership.validUntil,
    } = options;
    const differs =
      changedFields(membership, { memberNo, validUntil }).length > 0;
    return grants && differs ? null : membership;
  }
  if (await repeatsRenewal(act, membership)) return membership;

  const next = advance(action, state);
  if (next.role === "member")
    await requireOtherAdmin(trx, community, membership);
  const reason = (takesReason(action) && options.reason) || null;
  const term =
    grants && (await grantTerm(trx, community, membership, options, now));
  const after = await updateMembership(
    trx,
    membership,
    {
      ...next,
      ...term,
      reason,
      ...(grants && { needsApproval: 0 }),
      ...(action === "leave" && status === "suspended" && { needsApproval: 1 }),
    },
    now,
  );
  if (membership.userId && (action === "remove" || action === "ban"))
    await trx
      .deleteFrom("invitees")
      .where("communityId", "=", community.id)
      .where("userId", "=", membership.userId)
      .execute();

  const details: HistoryDetails = { ...term, ...(reason && { reason }) };
  await writeHistory(
    trx,
    {
      communityId: community.id,
      membershipId: membership.id,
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
  const { community, membership, after } = await db
    .transaction()
    .execute(async (trx) => {
      const who = isAdminAction(action) ? "admin" : "self";
      const locked = await lockMembership(trx, membershipId, actorId, who);
      const reached = await reachedBy(trx, actorId, options.requestId);
      if (reached.has(membershipId))
        return { ...locked, after: locked.membership };
      const act = { ...locked, trx, actorId, action, options, now: now() };
      return { ...locked, after: await carryOut(act, locked.membership) };
    });
  if (!after) throw new Problem("membershipChanged", { name: membership.name });
  if (after !== membership) publishMemberships(bus, community.id, [after]);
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
    const memberships = found
      .filter((membership) => membership.communityId === communityId)
      .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
    const reached = await reachedBy(trx, actorId, options.requestId);

    const act = { trx, community, actorId, action, options, now: now() };
    const today = todayIn(community, act.now);
    const items: Membership[] = [];
    const skipped: Membership[] = [];
    for (const membership of memberships) {
      const after = reached.has(membership.id)
        ? membership
        : await carryOut(act, membership);
      (after ? items : skipped).push(toMembership(after ?? membership, today));
      if (after && after !== membership) changed.push(after);
    }
    return { items, skipped };
  });
  publishMemberships(bus, communityId, changed);
  return answer;
}
