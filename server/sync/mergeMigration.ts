import type { Migration } from "kysely";

export const fieldMergeMigration: Migration = { async up() {} };
