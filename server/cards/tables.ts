import type { Generated, Migration } from "kysely";

export interface CardsTables {
  /** Of the two that still have a secret, the first signs and the second is published ahead. */
  cardKeys: {
    position: number;
    publicKey: string;
    secretKey: string | null;
    /** 1 once the operator has withdrawn it: nothing that it signed verifies. */
    withdrawn: Generated<number>;
  };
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
  /** No foreign key and no personal data: a revocation outlives the member and the community. */
  cardRevocations: { communityId: string; prefix: string; upTo: number };
  /** Devices signed in before `at` get no new card, as one of them is the lost phone. */
  cardReissues: {
    membershipId: string;
    at: number;
    /** The member's own device, if they asked for it themselves. */
    trustedSessionId: string | null;
  };
  /** Times are in seconds. The QR carries `printedFor` and `printedAt`. */
  printedCards: {
    /** The membership's id at the time of printing. */
    printedFor: string;
    printedAt: number;
    /** Differs from `printedFor` after a merge. */
    membershipId: string;
    voidedAt: number | null;
  };
  /** A `RestoreGap`, with `kept` as JSON. */
  cardRestoreGaps: {
    communityId: string;
    since: number;
    until: number;
    kept: string;
  };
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
    await db.schema
      .createIndex("cards_member")
      .on("cards")
      .column("membershipId")
      .execute();
    await db.schema
      .createIndex("cards_serial")
      .on("cards")
      .columns(["communityId", "serial"])
      .execute();
    await db.schema
      .createTable("cardRevocations")
      .addColumn("communityId", "text", (column) => column.notNull())
      .addColumn("prefix", "text", (column) => column.notNull())
      .addColumn("upTo", "bigint", (column) => column.notNull())
      .addPrimaryKeyConstraint("cardRevocations_key", ["communityId", "prefix"])
      .execute();
    await db.schema
      .createTable("cardReissues")
      .addColumn("membershipId", "text", (column) =>
        column.primaryKey().references("memberships.id").onDelete("cascade"),
      )
      .addColumn("at", "bigint", (column) => column.notNull())
      .addColumn("trustedSessionId", "text")
      .execute();
  },
};
