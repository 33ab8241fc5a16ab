import { sql, type Migration } from "kysely";
import { partOf, required } from "../database/columns";

export interface ApprovalTables {
  /** A ban or a suspension that outlasts its account, or a change of the account's address. */
  addressBans: {
    communityId: string;
    /** Keyed, so that the address cannot be looked up. */
    emailHash: string;
    /** 0 where the person may apply, but never join without an admin. */
    banned: number;
    /** While the account exists, this membership's state counts in place of `banned`. */
    membershipId: string | null;
    /** The History entry of the account's deletion, where an admin lifts the ban. */
    historyId: number | null;
  };
}

const NEW_COLUMNS = [
  ["memberships", "proofUrl"],
  ["memberships", "endedAt"],
  ["communityHistory", "undo"],
  ["communityHistory", "undoneAt"],
] as const;

export const approvalsMigration: Migration = {
  async up(db) {
    const { schema } = db;
    for (const [table, column] of NEW_COLUMNS)
      await schema.alterTable(table).addColumn(column, "text").execute();

    await sql`update "memberships" set "endedAt" = (
        select max("createdAt") from "communityHistory"
        where "membershipId" = "memberships"."id" and "action" in ('leave', 'remove', 'ban'))
      where "memberNo" is not null and "status" not in ('active', 'suspended')`.execute(
      db,
    );

    await schema
      .createTable("addressBans")
      .addColumn("communityId", "text", partOf("communities"))
      .addColumn("emailHash", "text", required)
      .addColumn("banned", "integer", required)
      .addColumn("membershipId", "text", (column) =>
        column.references("memberships.id").onDelete("cascade"),
      )
      .addColumn("historyId", "integer")
      .addPrimaryKeyConstraint("addressBans_key", ["communityId", "emailHash"])
      .execute();

    const index = (
      table: string,
      name: string,
      columns: string[],
      set: string,
    ) =>
      schema
        .createIndex(`${table}_${name}`)
        .on(table)
        .columns(columns)
        .where(sql.ref(set), "is not", null);
    for (const each of [
      index("addressBans", "member", ["membershipId"], "membershipId"),
      index("memberships", "phone", ["communityId", "phone"], "phone"),
      index("memberships", "plate", ["communityId", "plate"], "plate"),
      schema
        .createIndex("memberships_plate_lists")
        .on("memberships")
        .columns(["communityId", "plate"])
        .where(sql<boolean>`"plate" like '%,%'`),
      index(
        "communityHistory",
        "request",
        ["requestId", "membershipId"],
        "requestId",
      ),
    ])
      await each.execute();
  },
};
