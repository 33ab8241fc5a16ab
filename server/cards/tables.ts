import type { Migration } from "kysely";

export type CardsTables = Record<never, never>;

export const cardsMigration: Migration = { async up() {} };
