import { namesCommunity } from "@/core/communities/community";
import { DAY_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import { revokeCards } from "../cards/revoke";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { giveWay } from "../work/giveWay";
import { lockAsAdmin } from "./access";
import { deleteLogo, deleteMemberPictures } from "./pictures";

/** A deleted community stays hidden for this long, so that the operator can bring it back. */
export const KEPT_DAYS = 14;

/** As `deletedAt`, it says that erasing has begun: the job finishes it, and it cannot come back. */
const ERASING = new Date(0).toISOString();

async function hide(
  trx: Database,
  communityId: string,
  now: number,
): Promise<void> {
  await trx
    .updateTable("communities")
    .set({ deletedAt: new Date(now).toISOString() })
    .where("id", "=", communityId)
    .where("deletedAt", "is", null)
    .execute();
  await revokeCards(trx, { communityId }, now);
}

/** Tells each person by id, since a hidden community has no members. Answers with who they are. */
async function tellPeople(
  { db, bus }: Context,
  communityId: string,
): Promise<string[]> {
  const memberships = await db
    .selectFrom("memberships")
    .select("userId")
    .where("communityId", "=", communityId)
    .execute();
  const users = memberships.flatMap(({ userId }) => userId ?? []);
  bus.publish({
    audience: { users },
    event: { type: "community.updated", communityId },
  });
  return users;
}

/** An admin's deletion. A community that nobody else had joined is erased at once. */
export async function dissolveCommunity(
  context: Context,
  communityId: string,
  userId: string,
  confirmation: string,
): Promise<void> {
  await context.db.transaction().execute(async (trx) => {
    const { community } = await lockAsAdmin(trx, communityId, userId);
    if (!namesCommunity(confirmation, community.name))
      throw new Problem("confirmationMismatch", { field: "confirm" });
    await hide(trx, communityId, context.now());
  });
  const people = await tellPeople(context, communityId);
  if (people.every((id) => id === userId))
    await eraseCommunity(context, communityId);
}

/** The operator's deletion. */
export async function removeCommunity(
  context: Context,
  communityId: string,
): Promise<void> {
  await context.db
    .transaction()
    .execute((trx) => hide(trx, communityId, context.now()));
  await tellPeople(context, communityId);
}

/** False if it is not deleted, or erasing has begun. */
export async function reviveCommunity(
  context: Context,
  communityId: string,
): Promise<boolean> {
  const revived = await context.db
    .updateTable("communities")
    .set({ deletedAt: null })
    .where("id", "=", communityId)
    .where("deletedAt", ">", ERASING)
    .returning("id")
    .executeTakeFirst();
  if (revived) await tellPeople(context, communityId);
  return revived !== undefined;
}

/** In many small transactions, so that other requests never wait for a large community to go. */
export async function eraseCommunity(
  context: Context,
  communityId: string,
): Promise<void> {
  const { db } = context;
  /** Each step holds the community's lock, and answers whether there may be more to do. */
  async function repeat(
    step: (trx: Database) => Promise<boolean>,
  ): Promise<void> {
    const locked = async (trx: Database) => {
      const community = await trx
        .updateTable("communities")
        .set({ deletedAt: ERASING })
        .where("id", "=", communityId)
        .where("deletedAt", "is not", null)
        .returning("id")
        .executeTakeFirst();
      return community !== undefined && step(trx);
    };
    while (await db.transaction().execute(locked)) await giveWay();
  }
  const deleteSome = (
    trx: Database,
    table: "announcements" | "communityHistory" | "memberships",
    count: number,
  ) =>
    trx
      .deleteFrom(table)
      .where("communityId", "=", communityId)
      .where(
        "id",
        "in",
        trx
          .selectFrom(table)
          .select("id")
          .where("communityId", "=", communityId)
          .limit(count),
      )
      .returning("id")
      .execute();

  await repeat(async (trx) => {
    for (const feature of context.features)
      await feature.eraseCommunity?.(trx, communityId, context);
    await deleteLogo(trx, communityId);
    return false;
  });
  // Few posts at a time, since each takes the reads of all members with it.
  await repeat(
    async (trx) => (await deleteSome(trx, "announcements", 2)).length > 0,
  );
  await repeat(
    async (trx) => (await deleteSome(trx, "communityHistory", 200)).length > 0,
  );
  await repeat(async (trx) => {
    const gone = await deleteSome(trx, "memberships", 50);
    await deleteMemberPictures(
      trx,
      gone.map(({ id }) => String(id)),
    );
    if (gone.length === 0)
      await trx
        .deleteFrom("communities")
        .where("id", "=", communityId)
        .execute();
    return gone.length > 0;
  });
}

export async function eraseDeletedCommunities(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom("communities")
    .select("id")
    .where(
      "deletedAt",
      "<=",
      new Date(context.now() - KEPT_DAYS * DAY_MS).toISOString(),
    )
    .execute();
  for (const { id } of due) await eraseCommunity(context, id);
}
