import type { HistoryAction, HistoryDetails } from "@/core/communities/history";
import { batches } from "../database/batches";
import type { Database } from "../database/types";

export interface NewHistoryEntry {
  communityId: string;
  /** A user id. */
  actorId: string | null;
  action: HistoryAction;
  membershipId?: string;
  /** No names or contact details: names are looked up on reading, so that they go with an account. */
  details?: HistoryDetails;
  requestId?: string;
  /** From `undoRecord`, for what can be undone. */
  undo?: string;
}

/** Answers with the last entry's id. Call it under the community's lock, which keeps the ids apart. */
export async function writeHistoryEntries(
  trx: Database,
  communityId: string,
  entries: Omit<NewHistoryEntry, "communityId">[],
  now: number,
): Promise<number> {
  const { last } = await trx
    .selectFrom("communityHistory")
    .select(({ fn }) => fn.max<number | null>("id").as("last"))
    .where("communityId", "=", communityId)
    .executeTakeFirstOrThrow();
  let id = last ?? 0;
  const createdAt = new Date(now).toISOString();
  for (const batch of batches(entries))
    await trx
      .insertInto("communityHistory")
      .values(
        batch.map(({ details = {}, ...entry }) => ({
          ...entry,
          communityId,
          id: ++id,
          details: JSON.stringify(details),
          createdAt,
        })),
      )
      .execute();
  return id;
}

export async function writeHistory(
  trx: Database,
  entry: NewHistoryEntry,
  now: number,
): Promise<void> {
  await writeHistoryEntries(trx, entry.communityId, [entry], now);
}

/** The memberships on which this request has been carried out before; null stands for the community. */
export async function reachedBy(
  trx: Database,
  actorId: string,
  requestId: string | undefined,
  among?: string[],
): Promise<Set<string | null>> {
  if (!requestId || among?.length === 0) return new Set();
  let query = trx
    .selectFrom("communityHistory")
    .select(["membershipId", "actorId"])
    .where("requestId", "=", requestId);
  if (among) query = query.where("membershipId", "in", among);
  const entries = await query.execute();
  return new Set(
    entries
      .filter((entry) => entry.actorId === actorId)
      .map((entry) => entry.membershipId),
  );
}

/** These leave a membership as it is. */
const NO_CHANGE: HistoryAction[] = [
  "undo",
  "claim-code",
  "move-code",
  "reissue-card",
  "print-cards",
  "void-printed-card",
];

/** By membership id, the last change that has not been undone. */
export async function lastChanges(db: Database, membershipIds: string[]) {
  const entries =
    membershipIds.length === 0
      ? []
      : await db
          .selectFrom("memberships")
          .innerJoin("communityHistory as entry", (join) =>
            join
              .onRef("entry.membershipId", "=", "memberships.id")
              .on("entry.id", "=", (eb) =>
                eb
                  .selectFrom("communityHistory")
                  .select("communityHistory.id")
                  .whereRef(
                    "communityHistory.membershipId",
                    "=",
                    "memberships.id",
                  )
                  .where("communityHistory.action", "not in", NO_CHANGE)
                  .where("communityHistory.undoneAt", "is", null)
                  .orderBy("communityHistory.id", "desc")
                  .limit(1),
              ),
          )
          .select([
            "memberships.id as membershipId",
            "entry.id",
            "entry.action",
            "entry.actorId",
            "entry.createdAt",
          ])
          .where("memberships.id", "in", membershipIds)
          .execute();
  return new Map(entries.map((entry) => [entry.membershipId, entry]));
}

/** Keeps what was done to a membership that is about to go with its account, without anything that names the person. */
export async function detachHistory(
  trx: Database,
  membershipId: string,
): Promise<void> {
  const entries = await trx
    .selectFrom("communityHistory")
    .select(["id", "details"])
    .where("membershipId", "=", membershipId)
    .execute();
  for (const entry of entries) {
    const details: HistoryDetails = {
      ...(JSON.parse(entry.details) as HistoryDetails),
      proofUrl: undefined,
      accountDeleted: true,
    };
    await trx
      .updateTable("communityHistory")
      .set({ membershipId: null, undo: null, details: JSON.stringify(details) })
      .where("membershipId", "=", membershipId)
      .where("id", "=", entry.id)
      .execute();
  }
}
