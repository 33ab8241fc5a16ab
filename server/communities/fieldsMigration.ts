import type { Migration } from "kysely";

export const memberFieldsMigration: Migration = { async up() {} };
