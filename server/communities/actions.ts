import { randomUUID } from "node:crypto";
import type { ActionOptions } from "@/core/communities/actionOptions";
import type { BulkResult } from "@/core/communities/actionRoutes";
import {
  isAdminAction,
  type Action,
  type AdminAction,
} from "@/core/communities/machine";
import type { Membership } from "@/core/communities/membership";
import { isAdmitted } from "@/core/communities/status";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import { giveWay } from "../work/giveWay";
import { lockAsAdmin, lockMembership, membershipsById } from "./access";
import {
  collectResult,
  mailOutcomes,
  nextBatch,
  ROWS_AT_ONCE,
} from "./actionResults";
import { decide, matchWith } from "./decisions";
import { publishMemberships } from "./events";
import { reachedBy, writeHistory } from "./history";
import { entryIdOf } from "./merge";
import { membershipView } from "./rows";
import { undoRecord } from "./undo";

export async function actOnOne(
  context: Context,
  membershipId: string,
  actorId: string,
  action: Action,
  options: ActionOptions,
): Promise<Membership> {
  const { db, bus, now } = context;
  const who = isAdminAction(action) ? "admin" : "self";
  const { requestId = randomUUID() } = options;
  const { community, row, was } = await db
    .transaction()
    .execute(async (trx) => {
      const { community, membership } = await lockMembership(
        trx,
        membershipId,
        actorId,
        who,
      );
      const [outcome = { row: membership }] = await decide(
        {
          trx,
          community,
          actorId,
          action,
          options,
          requestId,
          many: false,
          now: now(),
        },
        [membership],
      );
      const { name } = membership;
      if (outcome.why === "changed")
        throw new Problem("membershipChanged", { name });
      if (outcome.why === "unclearMatch")
        throw new Problem("unclearMatch", { name, field: "asMembershipId" });
      if (who === "admin") await mailOutcomes(trx, context, [outcome]);
      return { community, ...outcome };
    });
  if (was) publishMemberships(bus, community.id, [row]);
  return membershipView(community, now(), who)(row);
}

/** In the order of `ids`. After a failure, the same `requestId` finishes what is left. */
export async function actOnMany(
  context: Context,
  communityId: string,
  actorId: string,
  {
    action,
    ids,
    brief = false,
    ...options
  }: ActionOptions & { action: AdminAction; ids: string[]; brief?: boolean },
): Promise<BulkResult> {
  const { requestId = randomUUID() } = options;
  const remaining = [...new Set(ids)];
  const { result, add } = collectResult(context, brief);
  while (remaining.length > 0) {
    const { community, outcomes } = await context.db
      .transaction()
      .execute(async (trx) => {
        const { community } = await lockAsAdmin(trx, communityId, actorId);
        const found = await membershipsById(
          trx,
          remaining.slice(0, ROWS_AT_ONCE),
        );
        const batch = nextBatch(
          remaining,
          (id) => action === "approve" && found.get(id)?.status === "pending",
        );
        remaining.splice(0, batch.length);
        const rows = batch
          .flatMap((id) => found.get(id) ?? [])
          .filter((row) => row.communityId === communityId);
        const decision = {
          trx,
          community,
          actorId,
          action,
          options,
          requestId,
          many: true,
          now: context.now(),
        };
        const outcomes = await decide(decision, rows);
        await mailOutcomes(trx, context, outcomes);
        return { community, outcomes };
      });
    add(community, outcomes);
    if (remaining.length > 0) await giveWay();
  }
  return result;
}

export async function mergeWithEntry(
  { db, bus, now }: Context,
  membershipId: string,
  actorId: string,
  {
    asMembershipId,
    requestId = randomUUID(),
  }: { asMembershipId: string; requestId?: string },
): Promise<Membership> {
  const { community, row } = await db.transaction().execute(async (trx) => {
    const { community, membership } = await lockMembership(
      trx,
      membershipId,
      actorId,
      "admin",
    );
    const retried =
      (await reachedBy(trx, actorId, requestId)).has(membershipId) ||
      (await entryIdOf(trx, membershipId)) === asMembershipId;
    if (retried) return { community, row: membership };
    if (!isAdmitted(membership))
      throw new Problem("membershipChanged", { name: membership.name });

    const row = await matchWith(trx, membership, asMembershipId, now());
    await writeHistory(
      trx,
      {
        communityId: community.id,
        membershipId,
        actorId,
        action: "merge",
        requestId,
        details: {
          memberNo: row.memberNo ?? undefined,
          validUntil: row.validUntil,
        },
        undo: undoRecord(membership, row, true),
      },
      now(),
    );
    return { community, row };
  });
  publishMemberships(bus, community.id, [row]);
  return membershipView(community, now(), "admin")(row);
}
