import { sql, type Migration, type SqlBool } from "kysely";
import type { Entity } from "@/core/records";
import { startEpoch } from "./cursor";

export interface SyncRecord {
  ownerId: string;
  id: string;
  /** The owner's counter just after this was written. */
  seq: number;
  entity: Entity;
  vehicleId: string | null;
  updatedAt: number;
  fieldStamps: string | null;
  /** The length of `content` and `fieldStamps`. */
  size: number;
  /** As `reservedPlate` gives it. */
  plate: string | null;
  /** The odometer that a reading, a service or an expense gives its vehicle. */
  km: number | null;
  /** A trip's reading as JSON, so that it can be read without the route. */
  tripReading: string | null;
  hasMedia: 0 | 1;
  /** Digests of the last few changes that were restamped, so that a resend is recognised. */
  restamped: string | null;
  content: string | null;
}

export interface SyncTables {
  /** One row. */
  syncEpoch: { value: string };
  /** Every push locks its owner's row, so counters commit in the order they were given. */
  syncHeads: { ownerId: string; seq: number; size: number };
  syncRecords: SyncRecord;
}

export const syncMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable("syncEpoch")
      .addColumn("value", "text", (column) => column.primaryKey())
      .execute();
    await startEpoch(db);
    await db.schema
      .createTable("syncHeads")
      .addColumn("ownerId", "text", (column) =>
        column.primaryKey().references("users.id"),
      )
      .addColumn("seq", "bigint", (column) => column.notNull())
      .addColumn("size", "bigint", (column) => column.notNull())
      .execute();
    await db.schema
      .createTable("syncRecords")
      .addColumn("ownerId", "text", (column) => column.notNull())
      .addColumn("id", "text", (column) => column.notNull())
      .addColumn("seq", "bigint", (column) => column.notNull())
      .addColumn("entity", "text", (column) => column.notNull())
      .addColumn("vehicleId", "text")
      .addColumn("updatedAt", "bigint", (column) => column.notNull())
      .addColumn("size", "integer", (column) => column.notNull())
      .addColumn("plate", "text")
      .addColumn("km", "integer")
      .addColumn("hasMedia", "integer", (column) => column.notNull())
      .addColumn("restamped", "text")
      // Last, so that SQLite reads the other columns without passing through a long trip.
      .addColumn("content", "text")
      .addPrimaryKeyConstraint("syncRecordsKey", ["ownerId", "id"])
      .execute();
    await db.schema
      .createIndex("syncRecordsBySeq")
      .on("syncRecords")
      .columns(["ownerId", "seq"])
      .execute();
    await db.schema
      .createIndex("syncRecordsByPlate")
      .on("syncRecords")
      .columns(["ownerId", "plate"])
      .where(sql.ref("plate"), "is not", null)
      .execute();
    await db.schema
      .createIndex("syncRecordsByKm")
      .on("syncRecords")
      .columns(["ownerId", "vehicleId", "entity", "km"])
      .where(sql.ref("km"), "is not", null)
      .execute();
    await db.schema
      .createIndex("syncRecordsBasic")
      .on("syncRecords")
      .columns(["ownerId", "entity"])
      .where(sql<SqlBool>`entity in ('vehicle', 'settings', 'reminderRule')`)
      .execute();
  },
};
