import type { Migration } from "kysely";

export type CommunitiesTables = Record<never, never>;

export const communitiesMigration: Migration = { async up() {} };
