import { randomUUID } from "node:crypto";
import type { User } from "@/core/accounts/user";
import { changesOf } from "@/core/communities/changes";
import { isWaiting } from "@/core/communities/machine";
import { outdatesCards } from "@/core/communities/status";
import { revokeCards } from "../cards/revoke";
import type { Database } from "../database/types";
import { searchColumns } from "./search";
import type { MembershipRow } from "./tables";

export const changedFields = <Values extends object>(
  before: Values,
  changes: Partial<Values>,
): string[] => Object.keys(changesOf(before, changes));

/** A person's first entry in a community. It counts as withdrawn until `updateMembership` gives it a status. */
export function insertMembership(
  trx: Database,
  communityId: string,
  {
    id: userId,
    email,
    displayName,
  }: Pick<User, "id" | "email" | "displayName">,
  now: number,
): Promise<MembershipRow> {
  const at = new Date(now).toISOString();
  return trx
    .insertInto("memberships")
    .values({
      id: randomUUID(),
      communityId,
      userId,
      email,
      name: displayName || "Admin",
      status: "withdrawn",
      sortName: "",
      search: "",
      createdAt: at,
      updatedAt: at,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Changes an entry under the community's lock, with all that follows: search, queue and cards. */
export async function updateMembership(
  trx: Database,
  before: MembershipRow,
  changes: Partial<MembershipRow>,
  now: number,
): Promise<MembershipRow> {
  const at = new Date(now).toISOString();
  const changed = { ...before, ...changes };
  const columns = {
    ...(changed.memberNo !== before.memberNo && { automaticNumber: 0 }),
    ...(changed.validUntil !== before.validUntil && { automaticDate: 0 }),
    ...changes,
    ...searchColumns(changed),
    requestedAt: isWaiting(changed) ? (before.requestedAt ?? at) : null,
    updatedAt: at,
  };
  await trx
    .updateTable("memberships")
    .set(columns)
    .where("id", "=", before.id)
    .execute();
  if (before.userId && outdatesCards(before, changed))
    await revokeCards(trx, { membershipIds: [before.id] }, now);
  return { ...before, ...columns };
}
