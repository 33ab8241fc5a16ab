import type { Migration } from "kysely";
import { DAY_MS } from "@/core/dates";
import { partOf, required } from "../database/columns";
import type { Database } from "../database/types";

const CODES_LASTED_MS = 30 * DAY_MS;

/** A code's issuer is the actor of the line of History that was written with it. */
async function findIssuers(db: Database) {
  const issues = await db
    .selectFrom("claimCodes")
    .innerJoin("memberships", "memberships.id", "claimCodes.membershipId")
    .select(["communityId", "expiresAt"])
    .distinct()
    .execute();
  for (const { communityId, expiresAt } of issues) {
    const lines = await db
      .selectFrom("communityHistory")
      .select(["actorId", "createdAt"])
      .where("communityId", "=", communityId)
      .where("action", "=", "claim-code")
      .execute();
    const distance = ({ createdAt }: { createdAt: string }) =>
      Math.abs(Date.parse(createdAt) + CODES_LASTED_MS - expiresAt);
    const [nearest] = lines.sort((a, b) => distance(a) - distance(b));
    await db
      .updateTable("claimCodes")
      .set({ issuedBy: nearest?.actorId ?? null })
      .where("expiresAt", "=", expiresAt)
      .where("membershipId", "in", (eb) =>
        eb
          .selectFrom("memberships")
          .select("id")
          .where("communityId", "=", communityId),
      )
      .execute();
  }
}

export const importsMigration: Migration = {
  async up(db: Database) {
    for (const name of ["issuedBy", "fromUserId"])
      await db.schema
        .alterTable("claimCodes")
        .addColumn(name, "text", (column) =>
          column.references("users.id").onDelete("cascade"),
        )
        .execute();
    await findIssuers(db);
    await db.schema
      .createTable("rosterImports")
      .addColumn("communityId", "text", partOf("communities"))
      .addColumn("userId", "text", partOf("users"))
      .addColumn("bytes", "bigint", required)
      .addColumn("batches", "integer", required)
      .addPrimaryKeyConstraint("rosterImports_key", ["communityId", "userId"])
      .execute();
  },
};
