import type { Migration } from "kysely";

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
  sessions: { id: string; userId: string; accessHash: string };
}

export const accountsMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable("users")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("email", "text", (column) => column.notNull().unique())
      .addColumn("displayName", "text", (column) => column.notNull())
      .addColumn("avatarUrl", "text")
      .addColumn("createdAt", "text", (column) => column.notNull())
      .addColumn("deletedAt", "text")
      .execute();
    await db.schema
      .createTable("sessions")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("userId", "text", (column) =>
        column.notNull().references("users.id"),
      )
      .addColumn("accessHash", "text", (column) => column.notNull().unique())
      .execute();
  },
};
