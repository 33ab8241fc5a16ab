import { closeEverywhere } from "../accounts/deletion";
import { notDeleted } from "../communities/access";
import { removeCommunity } from "../communities/deletion";
import type { Context } from "../context";
import type { Database } from "../database/types";

/**
 * Deletes an account as its owner could, even that of a community's only admin. Answers with
 * the ids of the communities that it hides because nobody else had joined them.
 */
export async function removeAccount(
  context: Context,
  userId: string,
): Promise<string[]> {
  const { db } = context;
  const led = await db
    .updateTable("memberships")
    .set({ role: "member" })
    .where("userId", "=", userId)
    .where("role", "=", "admin")
    .returning("communityId")
    .execute();
  await closeEverywhere(context, userId);
  const hidden: string[] = [];
  for (const { communityId } of led) {
    const anyone = await db
      .selectFrom("memberships")
      .select("id")
      .where("communityId", "=", communityId)
      .where("userId", "is not", null)
      .limit(1)
      .executeTakeFirst();
    if (anyone) continue;
    await removeCommunity(context, communityId);
    hidden.push(communityId);
  }
  return hidden;
}

export const communitiesWithoutAdmin = (db: Database) =>
  db
    .selectFrom("communities")
    .select(["id", "name"])
    .where(notDeleted)
    .where(
      "id",
      "not in",
      db
        .selectFrom("memberships")
        .select("communityId")
        .where("role", "=", "admin"),
    )
    .execute();
