import {
  BRIEFLY_LISTED,
  emptyResult,
  MAX_LISTED,
  type SkipReason,
} from "@/core/communities/actionRoutes";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { queueDecisionMail } from "../mail/outbox";
import { publishMemberships } from "./events";
import { membershipView } from "./rows";
import type { CommunityRow, MembershipRow } from "./tables";

/** What a request did to one membership. */
export interface Outcome {
  row: MembershipRow;
  /** The row before, if it was written. */
  was?: MembershipRow;
  /** An earlier try had carried it out. */
  repeated?: true;
  why?: SkipReason;
}

/** Work on many members takes one transaction for each of so many, so that other requests run in between. */
export const ROWS_AT_ONCE = 100;
/** A merge is many statements, and cannot be batched. */
const MERGES_AT_ONCE = 8;

/** The first of these that fit in one transaction. */
export function nextBatch<Item>(
  items: Item[],
  mayMerge: (item: Item) => boolean,
): Item[] {
  let merges = 0;
  const batch = items.slice(0, ROWS_AT_ONCE);
  const end = batch.findIndex(
    (item) => mayMerge(item) && ++merges > MERGES_AT_ONCE,
  );
  return end < 0 ? batch : batch.slice(0, end);
}

/** Call it in the transaction of an admin's decision, or of its undoing. */
export const mailOutcomes = (
  trx: Database,
  context: Context,
  outcomes: Outcome[],
) =>
  queueDecisionMail(
    trx,
    context,
    outcomes.flatMap(({ was }) => was ?? []),
  );

/** Gathers the answer to an admin. `add` takes each transaction's outcomes after its commit, and publishes them. */
export function collectResult({ bus, now }: Context, brief: boolean) {
  const result = emptyResult();
  const { items, skipped, counts } = result;
  const limit = brief ? BRIEFLY_LISTED : MAX_LISTED;
  function add(community: CommunityRow, outcomes: Outcome[]) {
    const view = membershipView(community, now(), "admin");
    for (const { row, why, repeated } of outcomes) {
      counts[why ?? "done"]++;
      if (repeated) counts.repeated++;
      if (why && counts[why] <= limit) skipped.push({ ...view(row), why });
      if (!why && items.length < limit) items.push(view(row));
    }
    const written = outcomes.filter(({ was }) => was);
    publishMemberships(
      bus,
      community.id,
      written.map(({ row }) => row),
    );
  }
  return { result, add };
}
