import type { Migration } from "kysely";

export const importsMigration: Migration = { async up() {} };
