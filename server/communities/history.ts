import type { HistoryAction, HistoryDetails } from "@/core/communities/history";
import type { Database } from "../database/types";

export interface NewHistoryEntry {
  communityId: string;
  /** A user id. */
  actorId: string;
  action: HistoryAction;
  membershipId?: string;
  /** No names or contact details: names are looked up on reading, so that they go with an account. */
  details?: HistoryDetails;
  requestId?: string;
}

/** Call it under the community's lock, which keeps the entries' ids apart. */
export async function writeHistory(
  trx: Database,
  { details = {}, ...entry }: NewHistoryEntry,
  now: number,
): Promise<void> {
  await trx
    .insertInto("communityHistory")
    .values((eb) => ({
      ...entry,
      id: eb
        .selectFrom("communityHistory")
        .select(({ fn, lit, eb }) =>
          eb(fn.coalesce(fn.max("id"), lit(0)), "+", 1).as("next"),
        )
        .where("communityId", "=", entry.communityId),
      details: JSON.stringify(details),
      createdAt: new Date(now).toISOString(),
    }))
    .execute();
}

/** Whether this person's request has been carried out before. */
export async function wasCarriedOut(
  trx: Database,
  actorId: string,
  requestId: string | undefined,
): Promise<boolean> {
  if (!requestId) return false;
  const found = await trx
    .selectFrom("communityHistory")
    .select("id")
    .where("actorId", "=", actorId)
    .where("requestId", "=", requestId)
    .limit(1)
    .executeTakeFirst();
  return found !== undefined;
}
