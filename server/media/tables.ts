import type { Migration } from "kysely";

export type MediaTables = Record<never, never>;

export const mediaMigration: Migration = { async up() {} };
