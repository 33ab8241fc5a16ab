import type { Migration } from "kysely";
import { partOf, required } from "../database/columns";

export const printedCardsMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable("printedCards")
      .addColumn("printedFor", "text", required)
      .addColumn("printedAt", "bigint", required)
      .addColumn("membershipId", "text", partOf("memberships"))
      .addColumn("voidedAt", "bigint")
      .addPrimaryKeyConstraint("printedCards_key", ["printedFor", "printedAt"])
      .execute();
    await schema
      .createIndex("printedCards_member")
      .on("printedCards")
      .column("membershipId")
      .execute();
    await schema
      .createTable("cardRestoreGaps")
      .addColumn("communityId", "text", partOf("communities"))
      .addColumn("since", "bigint", required)
      .addColumn("until", "bigint", required)
      .addColumn("kept", "text", required)
      .addPrimaryKeyConstraint("cardRestoreGaps_key", ["communityId", "until"])
      .execute();
    await schema
      .alterTable("cardKeys")
      .addColumn("withdrawn", "integer", (column) =>
        column.notNull().defaultTo(0),
      )
      .execute();
  },
};
