import type { User } from "@/core/accounts/user";
import { Problem } from "@/core/problems";
import {
  afterClaim,
  claimRefusal,
  claimedValuesOf,
  type ClaimSnapshot,
} from "@/core/roster/claim";
import { lockUser } from "../accounts/users";
import { findMembership } from "../communities/access";
import { updateMembership } from "../communities/membershipWrites";
import { writeHistory } from "../communities/history";
import type { MembershipRow } from "../communities/tables";
import type { Database } from "../database/types";

export const findClaim = (db: Database, membershipId: string) =>
  db
    .selectFrom("claims")
    .selectAll()
    .where("membershipId", "=", membershipId)
    .executeTakeFirst();

export async function standingOf(
  db: Database,
  communityId: string,
  userId: string,
) {
  const own = await findMembership(db, communityId, userId);
  return own && { ...own, hasClaim: !!(await findClaim(db, own.id)) };
}

/** The unclaimed entries that carry a person's verified address, less those that they refused. */
export const offersTo = (db: Database, userId: string) =>
  db
    .selectFrom("users")
    .innerJoin("memberships", "memberships.email", "users.email")
    .where("users.id", "=", userId)
    .where("memberships.status", "=", "active")
    // Not `is null`, which SQLite would answer by walking every unclaimed entry.
    .where((eb) =>
      eb(eb.fn.coalesce("memberships.userId", eb.val("")), "=", ""),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("claimRefusals")
            .select("claimRefusals.userId")
            .whereRef("claimRefusals.membershipId", "=", "memberships.id")
            .where("claimRefusals.userId", "=", userId),
        ),
      ),
    );

export const findOffer = (db: Database, communityId: string, userId: string) =>
  offersTo(db, userId)
    .selectAll("memberships")
    .where("memberships.communityId", "=", communityId)
    .orderBy("memberships.id")
    .executeTakeFirst();

export const refuseOffer = (
  db: Database,
  membershipId: string,
  userId: string,
) =>
  db
    .insertInto("claimRefusals")
    .values({ membershipId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** One person has one row, so the entry's numbers and history move to theirs. */
async function absorb(trx: Database, entryId: string, ownId: string) {
  for (const table of ["memberNumbers", "communityHistory"] as const)
    await trx
      .updateTable(table)
      .set({ membershipId: ownId })
      .where("membershipId", "=", entryId)
      .execute();
  await trx.deleteFrom("memberships").where("id", "=", entryId).execute();
}

/** Gives a claimable entry to a person. It needs the community's lock, and never changes a role. */
export async function claimEntry(
  trx: Database,
  entry: MembershipRow,
  person: Pick<User, "id" | "email" | "displayName">,
  codeHash: string | null,
  now: number,
): Promise<MembershipRow> {
  const { communityId } = entry;
  const own = await standingOf(trx, communityId, person.id);
  const refusal = claimRefusal(own, codeHash ? "code" : "email");
  if (refusal) throw new Problem(refusal);

  const snapshot: ClaimSnapshot = {
    entry: claimedValuesOf(entry),
    own: own
      ? claimedValuesOf(own)
      : {
          status: "withdrawn",
          name: person.displayName || person.email,
          memberNo: null,
          validUntil: null,
          phone: null,
          plate: null,
        },
  };
  await trx
    .deleteFrom("claimCodes")
    .where("membershipId", "=", entry.id)
    .execute();
  if (own) await absorb(trx, entry.id, own.id);
  const membership = await updateMembership(
    trx,
    own ?? entry,
    {
      ...afterClaim(snapshot),
      userId: person.id,
      email: person.email,
      reason: null,
      renewal: null,
    },
    now,
  );
  const membershipId = membership.id;
  await trx
    .insertInto("claims")
    .values({
      membershipId,
      codeHash,
      importedEmail: entry.email,
      snapshot: JSON.stringify(snapshot),
      claimedAt: new Date(now).toISOString(),
    })
    .execute();
  await writeHistory(
    trx,
    { communityId, actorId: person.id, action: "claim", membershipId },
    now,
  );
  return membership;
}

/** Claims the entry that carries a joining person's address, if there is one that they may have. */
export async function claimByEmail(
  trx: Database,
  community: { id: string },
  userId: string,
  now: number,
): Promise<MembershipRow | undefined> {
  const entry = await findOffer(trx, community.id, userId);
  if (
    !entry ||
    claimRefusal(await standingOf(trx, community.id, userId), "email")
  )
    return undefined;
  return claimEntry(trx, entry, await lockUser(trx, userId), null, now);
}
