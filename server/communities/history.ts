import { z } from "zod";
import type {
  HistoryAction,
  HistoryDetails,
  HistoryEntry,
} from "@/core/communities/history";
import type { Page } from "@/core/route";
import { readCursor, toPage } from "../database/paging";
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
  { details = {}, ...membership }: NewHistoryEntry,
  now: number,
): Promise<void> {
  await trx
    .insertInto("communityHistory")
    .values((eb) => ({
      ...membership,
      id: eb
        .selectFrom("communityHistory")
        .select(({ fn, lit, eb }) =>
          eb(fn.coalesce(fn.max("id"), lit(0)), "+", 1).as("next"),
        )
        .where("communityId", "=", membership.communityId),
      details: JSON.stringify(details),
      createdAt: new Date(now).toISOString(),
    }))
    .execute();
}

/** The memberships on which this request has been carried out before; null stands for the community. */
export async function reachedBy(
  trx: Database,
  actorId: string,
  requestId: string | undefined,
): Promise<Set<string | null>> {
  if (!requestId) return new Set();
  const memberships = await trx
    .selectFrom("communityHistory")
    .select("membershipId")
    .where("actorId", "=", actorId)
    .where("requestId", "=", requestId)
    .execute();
  return new Set(memberships.map((membership) => membership.membershipId));
}

export const lastEntryAbout = (db: Database, membershipId: string) =>
  db
    .selectFrom("communityHistory")
    .select(["action", "actorId", "createdAt"])
    .where("membershipId", "=", membershipId)
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();

const PAGE = 50;

export async function pageOfHistory(
  db: Database,
  communityId: string,
  { cursor, membershipId }: { cursor?: string; membershipId?: string },
): Promise<Page<HistoryEntry>> {
  let query = db
    .selectFrom("communityHistory as entry")
    .leftJoin("memberships as member", "member.id", "entry.membershipId")
    .leftJoin("memberships as actor", (join) =>
      join
        .onRef("actor.userId", "=", "entry.actorId")
        .onRef("actor.communityId", "=", "entry.communityId"),
    )
    .selectAll("entry")
    .select(["actor.name as actorName", "member.name as memberName"])
    .where("entry.communityId", "=", communityId)
    .orderBy("entry.id", "desc")
    .limit(PAGE + 1);
  if (membershipId)
    query = query.where("entry.membershipId", "=", membershipId);
  const before = readCursor(cursor, z.int32());
  if (before !== undefined) query = query.where("entry.id", "<", before);
  const memberships = (await query.execute()).map((row) => ({
    ...row,
    details: JSON.parse(row.details) as HistoryDetails,
  }));
  return toPage(memberships, PAGE, (membership) => membership.id);
}
