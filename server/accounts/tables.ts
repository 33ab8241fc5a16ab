import type { Migration } from "kysely";
import { required } from "../database/columns";

export interface AccountsTables {
  users: {
    id: string;
    email: string;
    displayName: string;
    avatarUrl: string | null;
    createdAt: string;
    /** Set by `DELETE /me`. The person is hidden from then on, and erased by a job. */
    deletedAt: string | null;
  };
  /** One row a signed-in device. Its instants are milliseconds. */
  sessions: {
    id: string;
    userId: string;
    deviceName: string;
    /** Of the part that all the session's refresh tokens share. */
    familyHash: string;
    /** JSON: the refresh token last used, then the successors given out for it. */
    refreshHashes: string;
    createdAt: number;
    lastSeenAt: number;
    /** The row stays, so that the device can be told why its token is refused. */
    endedAt: number | null;
  };
  /** Lets a device learn that its account was deleted. Nothing here points to the person. */
  deletedAccountSessions: { familyHash: string; endedAt: number };
  accessTokens: {
    hash: string;
    sessionId: string;
    userId: string;
    expiresAt: number;
  };
  /** Addresses and networks are stored keyed-hashed, like the codes. */
  signInCodes: {
    addressHash: string;
    networkHash: string;
    codeHash: string;
    expiresAt: number;
  };
  counters: { key: string; count: number; resetsAt: number };
  passkeys: {
    id: string;
    userId: string;
    credentialId: string;
    publicKey: string;
    counter: number;
    name: string;
    createdAt: string;
    lastUsedAt: string | null;
  };
  passkeyAttempts: {
    challenge: string;
    userId: string | null;
    codeChallenge: string;
    options: string;
    expiresAt: number;
  };
}

export const accountsMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable("users")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("email", "text", (column) => column.notNull().unique())
      .addColumn("displayName", "text", required)
      .addColumn("avatarUrl", "text")
      .addColumn("createdAt", "text", required)
      .addColumn("deletedAt", "text")
      .execute();
    await db.schema
      .createTable("sessions")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("userId", "text", (column) =>
        column.notNull().references("users.id"),
      )
      .addColumn("deviceName", "text", required)
      .addColumn("familyHash", "text", (column) => column.notNull().unique())
      .addColumn("refreshHashes", "text", required)
      .addColumn("createdAt", "bigint", required)
      .addColumn("lastSeenAt", "bigint", required)
      .addColumn("endedAt", "bigint")
      .execute();
    await db.schema
      .createIndex("sessionsByUser")
      .on("sessions")
      .column("userId")
      .execute();
    await db.schema
      .createTable("accessTokens")
      .addColumn("hash", "text", (column) => column.primaryKey())
      .addColumn("sessionId", "text", (column) =>
        column.notNull().references("sessions.id").onDelete("cascade"),
      )
      .addColumn("userId", "text", required)
      .addColumn("expiresAt", "bigint", required)
      .execute();
    await db.schema
      .createIndex("accessTokensBySession")
      .on("accessTokens")
      .column("sessionId")
      .execute();
    await db.schema
      .createTable("signInCodes")
      .addColumn("addressHash", "text", required)
      .addColumn("networkHash", "text", required)
      .addColumn("codeHash", "text", required)
      .addColumn("expiresAt", "bigint", required)
      .addPrimaryKeyConstraint("signInCodesKey", ["addressHash", "networkHash"])
      .execute();
    await db.schema
      .createTable("counters")
      .addColumn("key", "text", (column) => column.primaryKey())
      .addColumn("count", "bigint", required)
      .addColumn("resetsAt", "bigint", required)
      .execute();
    await db.schema
      .createTable("passkeys")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("userId", "text", (column) =>
        column.notNull().references("users.id"),
      )
      .addColumn("credentialId", "text", (column) => column.notNull().unique())
      .addColumn("publicKey", "text", required)
      .addColumn("counter", "bigint", required)
      .addColumn("name", "text", required)
      .addColumn("createdAt", "text", required)
      .addColumn("lastUsedAt", "text")
      .execute();
    await db.schema
      .createIndex("passkeysByUser")
      .on("passkeys")
      .column("userId")
      .execute();
    await db.schema
      .createTable("passkeyAttempts")
      .addColumn("challenge", "text", (column) => column.primaryKey())
      .addColumn("userId", "text")
      .addColumn("codeChallenge", "text", required)
      .addColumn("options", "text", required)
      .addColumn("expiresAt", "bigint", required)
      .execute();
  },
};
