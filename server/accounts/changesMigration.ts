import type { Migration } from "kysely";

export const accountChangesMigration: Migration = { async up() {} };
