import { formatMemberNo, numberKey } from "@/core/communities/numbers";
import { Problem } from "@/core/problems";
import type { Database } from "../database/types";

const CANDIDATES = 50;

/** Takes the first number from the community's next one on that nobody has had. Needs the lock. */
export async function allocateNumber(
  trx: Database,
  communityId: string,
  membershipId: string,
): Promise<string> {
  const format = await trx
    .selectFrom("communities")
    .select(["numberPrefix", "numberDigits", "nextNumber"])
    .where("id", "=", communityId)
    .executeTakeFirstOrThrow();
  for (let first = format.nextNumber; ; first += CANDIDATES) {
    const keys = Array.from({ length: CANDIDATES }, (_, step) =>
      numberKey(formatMemberNo(format, first + step)),
    );
    const taken = await trx
      .selectFrom("memberNumbers")
      .select("numberKey")
      .where("communityId", "=", communityId)
      .where("numberKey", "in", keys)
      .execute();
    const free = keys.findIndex((key) =>
      taken.every((row) => row.numberKey !== key),
    );
    if (free < 0) continue;
    const memberNo = formatMemberNo(format, first + free);
    await reserveNumber(trx, communityId, membershipId, memberNo);
    await trx
      .updateTable("communities")
      .set({ nextNumber: first + free + 1 })
      .where("id", "=", communityId)
      .execute();
    return memberNo;
  }
}

/** Ties a number to a membership for good, or refuses if it was ever another's. */
export async function reserveNumber(
  trx: Database,
  communityId: string,
  membershipId: string,
  memberNo: string,
): Promise<void> {
  const key = numberKey(memberNo);
  const holder = await trx
    .insertInto("memberNumbers")
    .values({ communityId, numberKey: key, membershipId })
    .onConflict((conflict) =>
      conflict
        .columns(["communityId", "numberKey"])
        .doUpdateSet({ numberKey: key }),
    )
    .returning("membershipId")
    .executeTakeFirstOrThrow();
  if (holder.membershipId !== membershipId)
    throw new Problem("memberNoTaken", { memberNo, field: "memberNo" });
}
