import type { Migration } from "kysely";
import { partOf, required } from "../database/columns";

export interface RosterTables {
  /** At most one for a membership. */
  claimCodes: {
    membershipId: string;
    codeHash: string;
    expiresAt: number;
    requestId: string | null;
    /** A user id. The code works only while that person is an admin. */
    issuedBy: string | null;
    /** The account that the code moves the membership from; null for an unclaimed entry. */
    fromUserId: string | null;
  };
  /** What one account's imports have done in one community. */
  rosterImports: {
    communityId: string;
    userId: string;
    /** Counts towards the account's quota. */
    bytes: number;
    /** Transactions so far, by which one import notices another. */
    batches: number;
  };
  /** A claim that stands, with what is needed to undo it. */
  claims: {
    /** The claimer's membership. */
    membershipId: string;
    /** Null for a claim by e-mail. It lets the claimer's retry succeed. */
    codeHash: string | null;
    importedEmail: string | null;
    /** JSON of a `ClaimSnapshot`. */
    snapshot: string;
    claimedAt: string;
  };
  /** Entries that a person is not offered: they declined, or an admin undid their claim. */
  claimRefusals: { userId: string; membershipId: string };
}

const ofMembership = partOf("memberships");

export const rosterMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable("claimCodes")
      .addColumn("membershipId", "text", (c) => ofMembership(c).primaryKey())
      .addColumn("codeHash", "text", (column) => column.notNull().unique())
      .addColumn("expiresAt", "bigint", required)
      .addColumn("requestId", "text")
      .execute();
    await schema
      .createTable("claims")
      .addColumn("membershipId", "text", (c) => ofMembership(c).primaryKey())
      .addColumn("codeHash", "text", (column) => column.unique())
      .addColumn("importedEmail", "text")
      .addColumn("snapshot", "text", required)
      .addColumn("claimedAt", "text", required)
      .execute();
    await schema
      .createTable("claimRefusals")
      .addColumn("membershipId", "text", ofMembership)
      .addColumn("userId", "text", (column) =>
        column.notNull().references("users.id").onDelete("cascade"),
      )
      .addPrimaryKeyConstraint("claimRefusals_key", ["membershipId", "userId"])
      .execute();
  },
};
