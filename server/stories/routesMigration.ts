import type { Migration } from "kysely";

export const storyRoutesMigration: Migration = { async up() {} };
