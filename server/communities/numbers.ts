import {
  formatMemberNo,
  numberKey,
  type NumberFormat,
} from "@/core/communities/numbers";
import { Problem } from "@/core/problems";
import type { Database } from "../database/types";

/** Those who have any of these numbers, former members included. */
export const holdersOf = (
  db: Database,
  communityId: string,
  numbers: string[],
) =>
  db
    .selectFrom("memberships")
    .where("communityId", "=", communityId)
    .where("numberKey", "in", numbers.map(numberKey));

/** The format in which to look for bare digits. Where the settings have no prefix, imported numbers may. */
export async function formatInUse(
  db: Database,
  community: NumberFormat & { id: string },
): Promise<NumberFormat> {
  if (community.numberPrefix) return community;
  // Letters sort after digits.
  const last = await db
    .selectFrom("memberships")
    .select("memberNo")
    .where("communityId", "=", community.id)
    .where("numberKey", "is not", null)
    .orderBy("numberKey", "desc")
    .limit(1)
    .executeTakeFirst();
  return {
    numberPrefix: last?.memberNo?.replace(/\d+$/, "") ?? "",
    numberDigits: community.numberDigits,
  };
}

/** Takes the next free numbers of the community's series. Needs the lock. */
export async function allocateNumbers(
  trx: Database,
  communityId: string,
  count: number,
): Promise<string[]> {
  const format = await trx
    .selectFrom("communities")
    .select(["numberPrefix", "numberDigits", "nextNumber"])
    .where("id", "=", communityId)
    .executeTakeFirstOrThrow();
  const numbers: string[] = [];
  let { nextNumber } = format;
  for (let size = 20; numbers.length < count; size = 1000) {
    const candidates = Array.from({ length: size }, (_, step) =>
      formatMemberNo(format, nextNumber + step),
    );
    const holders = await holdersOf(trx, communityId, candidates)
      .select("numberKey")
      .execute();
    const taken = new Set(holders.map((holder) => holder.numberKey));
    for (const candidate of candidates) {
      if (numbers.length === count) break;
      if (!taken.has(numberKey(candidate))) numbers.push(candidate);
      nextNumber++;
    }
  }
  await trx
    .updateTable("communities")
    .set({ nextNumber })
    .where("id", "=", communityId)
    .execute();
  return numbers;
}

export async function allocateNumber(
  trx: Database,
  communityId: string,
): Promise<string> {
  const [number = ""] = await allocateNumbers(trx, communityId, 1);
  return number;
}

/** Refuses a number that someone else has. A member may always keep their own. Needs the lock. */
export async function requireFreeNumber(
  trx: Database,
  communityId: string,
  membershipId: string,
  memberNo: string,
): Promise<void> {
  const holders = await holdersOf(trx, communityId, [memberNo])
    .select(["id", "memberNo"])
    .execute();
  const others = holders.filter(({ id }) => id !== membershipId);
  const keeps = holders.some(
    (holder) => holder.id === membershipId && holder.memberNo === memberNo,
  );
  if (others.length > 0 && !keeps)
    throw new Problem("memberNoTaken", { memberNo, field: "memberNo" });
}
