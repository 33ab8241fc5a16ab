import type { Migration } from "kysely";

export interface MediaTables {
  /** A row with no file reserves the id for its owner, whose upload may come later. */
  media: {
    id: string;
    /** Null for a community's picture whose uploader has deleted their account. */
    ownerId: string | null;
    /** The name in the store. Files never change, so copies share one. */
    file: string | null;
    bytes: number;
    /** The id stays taken, so that a late or foreign upload cannot bring it back. */
    deleted: 0 | 1;
    unusedSince: number | null;
  };
  mediaHolders: {
    kind: string;
    holderId: string;
    mediaId: string;
    communal: 0 | 1;
  };
  /** Files to remove from the store, which takes no part in transactions. */
  mediaTrash: { file: string; dueAt: number };
}

export const mediaMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable("media")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("ownerId", "text", (column) => column.references("users.id"))
      .addColumn("file", "text")
      .addColumn("bytes", "integer", (column) => column.notNull())
      .addColumn("deleted", "integer", (column) => column.notNull())
      .addColumn("unusedSince", "bigint")
      .execute();
    await db.schema
      .createIndex("mediaByOwner")
      .on("media")
      .columns(["ownerId", "bytes"])
      .execute();
    await db.schema
      .createIndex("mediaByFile")
      .on("media")
      .column("file")
      .execute();

    await db.schema
      .createTable("mediaHolders")
      .addColumn("kind", "text", (column) => column.notNull())
      .addColumn("holderId", "text", (column) => column.notNull())
      .addColumn("mediaId", "text", (column) =>
        column.notNull().references("media.id").onDelete("cascade"),
      )
      .addColumn("communal", "integer", (column) => column.notNull())
      .addPrimaryKeyConstraint("mediaHoldersKey", [
        "kind",
        "holderId",
        "mediaId",
      ])
      .execute();
    await db.schema
      .createIndex("mediaHoldersByMedia")
      .on("mediaHolders")
      .column("mediaId")
      .execute();

    await db.schema
      .createTable("mediaTrash")
      .addColumn("file", "text", (column) => column.primaryKey())
      .addColumn("dueAt", "bigint", (column) => column.notNull())
      .execute();
  },
};
