import type { Migration } from "kysely";

export type SyncTables = Record<never, never>;

export const syncMigration: Migration = { async up() {} };
