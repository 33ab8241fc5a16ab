import { z } from "zod";
import type { HistoryDetails, HistoryEntry } from "@/core/communities/history";
import type { Page } from "@/core/route";
import { readCursor, toPage } from "../database/paging";
import type { Database } from "../database/types";
import { findUndoable } from "./undo";

const PAGE = 50;

/** By entry id, the request to undo and how many members it changed. */
async function undoOffers(
  db: Database,
  entries: Parameters<typeof findUndoable>[1],
  now: number,
) {
  const undoable = await findUndoable(db, entries, now);
  const requestIds = undoable.flatMap(({ entry }) => entry.requestId ?? []);
  const requests =
    requestIds.length === 0
      ? []
      : await db
          .selectFrom("communityHistory")
          .select(({ fn }) => ["requestId", fn.countAll<number>().as("count")])
          .where("requestId", "in", [...new Set(requestIds)])
          .groupBy("requestId")
          .$narrowType<{ requestId: string }>()
          .execute();
  return new Map(
    undoable.map(({ entry }) => [
      entry.id,
      requests.find(({ requestId }) => requestId === entry.requestId),
    ]),
  );
}

export async function pageOfHistory(
  db: Database,
  communityId: string,
  { cursor, membershipId }: { cursor?: string; membershipId?: string },
  now: number,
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
  const { items, nextCursor } = toPage(
    await query.execute(),
    PAGE,
    ({ id }) => id,
  );

  const offers = await undoOffers(db, items, now);
  const bans = await db
    .selectFrom("addressBans")
    .select("historyId")
    .where("communityId", "=", communityId)
    .where("banned", "=", 1)
    .execute();
  return {
    items: items.map((entry) => ({
      ...entry,
      details: JSON.parse(entry.details) as HistoryDetails,
      undo: offers.get(entry.id) ?? null,
      banned: bans.some(({ historyId }) => historyId === entry.id),
    })),
    nextCursor,
  };
}
