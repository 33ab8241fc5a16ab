import type { Migration } from "kysely";

export const activityChangesMigration: Migration = { async up() {} };
