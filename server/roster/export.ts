import { effectiveStatus } from "@/core/communities/status";
import { toCsv } from "@/core/csv";
import { ROSTER_FIELDS } from "@/core/roster/fields";
import { lockAsAdmin, todayIn } from "../communities/access";
import { writeHistory } from "../communities/history";
import type { Context } from "../context";

const inNumberOrder = new Intl.Collator("en", { numeric: true }).compare;

/** Leaves out former members, who would come back if the file were imported elsewhere. */
export async function exportCsv(
  { db, now }: Context,
  communityId: string,
  actorId: string,
): Promise<string> {
  const { community } = await db.transaction().execute(async (trx) => {
    const access = await lockAsAdmin(trx, communityId, actorId);
    await writeHistory(trx, { communityId, actorId, action: "export" }, now());
    return access;
  });
  const members = await db
    .selectFrom("memberships")
    .select([...ROSTER_FIELDS, "vehicle", "status", "role", "userId"])
    .where("communityId", "=", communityId)
    .where("status", "in", ["active", "suspended"])
    .execute();
  const today = todayIn(community, now());
  return toCsv([
    [...ROSTER_FIELDS, "vehicle", "status", "role", "claimed"],
    ...members
      .sort((a, b) => inNumberOrder(a.memberNo ?? "", b.memberNo ?? ""))
      .map((member) => [
        ...ROSTER_FIELDS.map((field) => member[field] ?? ""),
        member.vehicle ?? "",
        effectiveStatus(member, today),
        member.role,
        member.userId ? "yes" : "no",
      ]),
  ]);
}
