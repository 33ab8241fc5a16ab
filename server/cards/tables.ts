import type { Migration } from "kysely";

/** None of these has a foreign key: no deletion elsewhere may take a revocation with it. */
export interface CardsTables {
  /** Of the two that still have a secret, the first signs and the second is published ahead. */
  cardKeys: { position: number; publicKey: string; secretKey: string | null };
  /** The card that each signed-in device holds now. */
  cards: {
    sessionId: string;
    communityId: string;
    membershipId: string;
    serial: string;
    /** In seconds, as in the credential. */
    issuedAt: number;
    credential: string;
  };
  cardRevocations: { communityId: string; prefix: string; upTo: number };
}

export const cardsMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable("cardKeys")
      .addColumn("position", "integer", (column) => column.primaryKey())
      .addColumn("publicKey", "text", (column) => column.notNull())
      .addColumn("secretKey", "text")
      .execute();
    await db.schema
      .createTable("cards")
      .addColumn("sessionId", "text", (column) => column.notNull())
      .addColumn("communityId", "text", (column) => column.notNull())
      .addColumn("membershipId", "text", (column) => column.notNull())
      .addColumn("serial", "text", (column) => column.notNull())
      .addColumn("issuedAt", "bigint", (column) => column.notNull())
      .addColumn("credential", "text", (column) => column.notNull())
      .addPrimaryKeyConstraint("cards_key", ["sessionId", "communityId"])
      .execute();
    for (const column of ["membershipId", "communityId"]) {
      await db.schema
        .createIndex(`cards_${column}`)
        .on("cards")
        .column(column)
        .execute();
    }
    await db.schema
      .createTable("cardRevocations")
      .addColumn("communityId", "text", (column) => column.notNull())
      .addColumn("prefix", "text", (column) => column.notNull())
      .addColumn("upTo", "bigint", (column) => column.notNull())
      .addPrimaryKeyConstraint("cardRevocations_key", ["communityId", "prefix"])
      .execute();
  },
};
