import { numberKey } from "@/core/communities/numbers";
import { membershipsById } from "../communities/access";
import {
  updateMemberships,
  type MembershipChange,
} from "../communities/membershipWrites";
import { updateClaimedEntries } from "../communities/claimSnapshot";
import { holdersOf } from "../communities/numbers";
import type { MembershipRow } from "../communities/tables";
import type { Database } from "../database/types";
import type { Batch } from "./importBatches";

/** Whether anyone has taken one of the batch's numbers since it was planned. */
async function isNumberTaken(
  trx: Database,
  communityId: string,
  { additions }: Batch,
  updates: MembershipChange[],
) {
  const renumbered = updates.filter(
    ({ before, changes: { memberNo } }) =>
      memberNo && numberKey(memberNo) !== before.numberKey,
  );
  const numbers = [
    ...additions,
    ...renumbered.map(({ changes }) => changes),
  ].flatMap(({ memberNo }) => memberNo ?? []);
  if (numbers.length === 0) return false;
  const moving = new Set(renumbered.map(({ before }) => before.id));
  const holders = await holdersOf(trx, communityId, numbers)
    .select("id")
    .execute();
  return holders.some(({ id }) => !moving.has(id));
}

/** Each update with its row, or nothing if a member has changed since the batch was planned. */
async function loadUpdates(trx: Database, { updates }: Batch) {
  const byId = await membershipsById(
    trx,
    updates.map(({ id }) => id),
  );
  const loaded: MembershipChange[] = [];
  for (const { id, updatedAt, values } of updates) {
    const before = byId.get(id);
    if (before?.updatedAt !== updatedAt) return undefined;
    const changes = {
      ...values,
      ...(values.status && { renewal: null, reason: null }),
    };
    loaded.push({ before, changes });
  }
  return loaded;
}

/** Answers with the memberships that it wrote, or with nothing if the plan is out of date. Needs the lock. */
export async function writeBatch(
  trx: Database,
  communityId: string,
  batch: Batch,
  now: number,
): Promise<Pick<MembershipRow, "id" | "userId">[] | undefined> {
  const updates = await loadUpdates(trx, batch);
  if (!updates || (await isNumberTaken(trx, communityId, batch, updates)))
    return undefined;

  const updated = await updateMemberships(trx, updates, now);
  await updateClaimedEntries(trx, updates);
  const at = new Date(now).toISOString();
  const added = batch.additions.map((columns) => ({
    ...columns,
    communityId,
    userId: null,
    createdAt: at,
    updatedAt: at,
  }));
  if (added.length > 0)
    await trx.insertInto("memberships").values(added).execute();
  return [...updated, ...added];
}
