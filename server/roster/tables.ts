import type { Migration } from "kysely";

export type RosterTables = Record<never, never>;

export const rosterMigration: Migration = { async up() {} };
