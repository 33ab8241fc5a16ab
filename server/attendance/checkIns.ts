import type { CheckIn } from "@/core/attendance/schemas";
import { holderOf } from "@/core/cards/serial";
import { Problem } from "@/core/problems";
import { requirePostRow } from "../announcements/reading";
import { lockCommunity, requireAdmin } from "../communities/access";
import type { Context } from "../context";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";
import type { AttendanceTables } from "./tables";

/** An activity and its community, for an admin of it. */
export async function requireActivity(
  db: Database,
  id: string,
  userId: string,
) {
  const activity = await requirePostRow(db, id);
  const { community } = await requireAdmin(db, activity.communityId, userId);
  if (activity.kind !== "activity") throw new Problem("notAnActivity");
  return { activity, community };
}

const cardFrom = prepared(
  (db, { communityId, holder }: { communityId: string; holder: string }) =>
    db
      .selectFrom("cards")
      .select("membershipId as id")
      .where("communityId", "=", communityId)
      .where("serial", ">", holder)
      .orderBy("serial")
      .limit(1),
);

/** How many of the last changed memberships are searched for a holder whose card is gone. */
const RECENT_MEMBERS = 2000;

/** A holder is a hash of the membership's id, so it is looked up by its card. */
async function findHolders(
  trx: Database,
  communityId: string,
  holders: Set<string>,
) {
  const found = new Map<string, string>();
  const note = (ids: { id: string }[]) =>
    ids.forEach(({ id }) => found.set(holderOf(id), id));
  for (const holder of holders)
    note(await cardFrom(trx, { communityId, holder }));
  // Signing out removes a card, and may happen before the gate has a signal.
  if ([...holders].some((holder) => !found.has(holder))) {
    note(
      await trx
        .selectFrom("memberships")
        .select("id")
        .where("communityId", "=", communityId)
        .where("memberNo", "is not", null)
        .orderBy("updatedAt", "desc")
        .limit(RECENT_MEMBERS)
        .execute(),
    );
  }
  return found;
}

/** Maps the ids and holders in these check-ins to present memberships of the community. */
async function resolveMembers(
  trx: Database,
  communityId: string,
  checkIns: CheckIn[],
): Promise<Map<string | undefined, string>> {
  const ids = checkIns.map((checkIn) => checkIn.membershipId ?? "");
  const merged = await trx
    .selectFrom("mergedMemberships")
    .selectAll()
    .where("formerId", "in", ids)
    .execute();
  const holders = checkIns.flatMap((checkIn) =>
    checkIn.membershipId ? [] : (checkIn.holder ?? []),
  );
  // Whoever has a number, since a member may have left between the scan and its arrival here.
  const rows = await trx
    .selectFrom("memberships")
    .select("id")
    .where("communityId", "=", communityId)
    .where("id", "in", [...ids, ...merged.map((row) => row.membershipId)])
    .where("memberNo", "is not", null)
    .execute();
  const present = new Set(rows.map(({ id }) => id));
  return new Map([
    ...(await findHolders(trx, communityId, new Set(holders))),
    ...merged
      .filter((row) => present.has(row.membershipId))
      .map((row) => [row.formerId, row.membershipId] as const),
    ...rows.map(({ id }) => [id, id] as const),
  ]);
}

/** Answers whether any of them was news. */
async function insertCheckIns(
  trx: Database,
  rows: AttendanceTables["checkIns"][],
): Promise<boolean> {
  if (rows.length === 0) return false;
  // PostgreSQL refuses to upsert one key twice in a statement. An undo wins.
  const distinct = new Map(
    rows
      .toSorted((a, b) => a.undone - b.undone)
      .map((row) => [row.membershipId + row.at, row]),
  );
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto("checkIns")
    .values([...distinct.values()])
    .onConflict((conflict) =>
      conflict
        .columns(["announcementId", "membershipId", "at"])
        .doUpdateSet({ undone: 1 })
        .whereRef("excluded.undone", ">", "checkIns.undone"),
    )
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

/** A check-in that names nobody is ignored, so that it cannot hold up the rest of a gate's queue. */
export async function saveCheckIns(
  { db, bus, now }: Context,
  announcementId: string,
  userId: string,
  checkIns: CheckIn[],
): Promise<{ count: number; ignored: number }> {
  const { communityId } = await requirePostRow(db, announcementId);
  const { changed, ignored } = await db.transaction().execute(async (trx) => {
    await lockCommunity(trx, communityId);
    await requireActivity(trx, announcementId, userId);
    if (checkIns.length === 0) return { changed: false, ignored: 0 };

    const members = await resolveMembers(trx, communityId, checkIns);
    const rows = checkIns.flatMap((checkIn) => {
      const membershipId = members.get(checkIn.membershipId ?? checkIn.holder);
      if (!membershipId) return [];
      const at = Date.parse(checkIn.at);
      return {
        announcementId,
        membershipId,
        at,
        cameAt: Math.min(at, now()),
        undone: checkIn.undone ? 1 : 0,
      };
    });
    return {
      changed: await insertCheckIns(trx, rows),
      ignored: checkIns.length - rows.length,
    };
  });
  // The event restarts a gate's sync, so one for a repeat would keep a slow gate sending for ever.
  if (changed)
    bus.publish({
      audience: { adminsOf: communityId },
      event: { type: "checkIns.changed", communityId, id: announcementId },
    });
  const { count } = await db
    .selectFrom("checkIns")
    .select(({ fn }) => fn.count<number>("membershipId").distinct().as("count"))
    .where("announcementId", "=", announcementId)
    .where("undone", "=", 0)
    .executeTakeFirstOrThrow();
  return { count, ignored };
}
