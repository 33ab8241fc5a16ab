import type { Migration } from "kysely";

export type StoriesTables = Record<never, never>;

export const storiesMigration: Migration = { async up() {} };
