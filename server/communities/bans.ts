import { createHmac } from "node:crypto";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import { prepared } from "../database/prepared";
import { loadSecret } from "../database/secrets";
import type { Database } from "../database/types";
import { lockAsAdmin } from "./access";
import { writeHistory } from "./history";
import type { MembershipRow } from "./tables";

const hashOf = async (db: Database, communityId: string, email: string) =>
  createHmac("sha256", await loadSecret(db, "address-bans"))
    .update(`${communityId} ${email}`)
    .digest("base64url");

type Restriction = "banned" | "needsApproval" | undefined;

const restrictionOf = ({
  status,
  needsApproval,
}: {
  status: string | null;
  needsApproval: number | null;
}): Restriction =>
  status === "banned"
    ? "banned"
    : status === "suspended" || needsApproval
      ? "needsApproval"
      : undefined;

async function rememberAddress(
  trx: Database,
  membership: MembershipRow,
  email: string,
) {
  const { communityId, id: membershipId } = membership;
  await trx
    .insertInto("addressBans")
    .values({
      communityId,
      emailHash: await hashOf(trx, communityId, email),
      banned: 0,
      membershipId,
    })
    .onConflict((conflict) =>
      conflict
        .columns(["communityId", "emailHash"])
        .doUpdateSet({ membershipId }),
    )
    .execute();
}

/** Call before a person gives up an address, so that a new account with it is still under their bans. */
export async function rememberBans(
  trx: Database,
  userId: string,
  email: string,
): Promise<void> {
  const memberships = await trx
    .selectFrom("memberships")
    .selectAll()
    .where("userId", "=", userId)
    .execute();
  for (const membership of memberships.filter(restrictionOf))
    await rememberAddress(trx, membership, email);
}

/** Call before a membership is deleted with its account. */
export async function keepBan(
  trx: Database,
  membership: MembershipRow,
  historyId: number,
): Promise<void> {
  const restriction = restrictionOf(membership);
  if (!restriction || !membership.email) return;
  await rememberAddress(trx, membership, membership.email);
  await trx
    .updateTable("addressBans")
    .set({
      membershipId: null,
      historyId,
      banned: Number(restriction === "banned"),
    })
    .where("membershipId", "=", membership.id)
    .execute();
}

const anyBanIn = prepared((db, { communityId }: { communityId: string }) =>
  db
    .selectFrom("addressBans")
    .select("banned")
    .where("communityId", "=", communityId)
    .limit(1),
);

/** Refuses an address that was banned under another account. Answers whether it must wait for an admin. */
export async function requireNotBanned(
  trx: Database,
  communityId: string,
  email: string,
): Promise<{ needsApproval: boolean }> {
  if ((await anyBanIn(trx, { communityId })).length === 0)
    return { needsApproval: false };
  const ban = await trx
    .selectFrom("addressBans")
    .leftJoin("memberships", "memberships.id", "addressBans.membershipId")
    .select(["banned", "status", "needsApproval"])
    .where("addressBans.communityId", "=", communityId)
    .where("emailHash", "=", await hashOf(trx, communityId, email))
    .executeTakeFirst();
  if (!ban) return { needsApproval: false };
  const restriction = ban.status
    ? restrictionOf(ban)
    : ban.banned
      ? "banned"
      : "needsApproval";
  if (restriction === "banned") throw new Problem("banned");
  return { needsApproval: !!restriction };
}

export const liftBan = (
  { db, now }: Context,
  communityId: string,
  actorId: string,
  historyId: number,
): Promise<void> =>
  db.transaction().execute(async (trx) => {
    await lockAsAdmin(trx, communityId, actorId);
    const lifted = await trx
      .deleteFrom("addressBans")
      .where("communityId", "=", communityId)
      .where("historyId", "=", historyId)
      .returning("banned")
      .execute();
    if (lifted.length > 0)
      await writeHistory(
        trx,
        {
          communityId,
          actorId,
          action: "unban",
          details: { accountDeleted: true },
        },
        now(),
      );
  });
