import type { Migration } from "kysely";

export const printedCardsMigration: Migration = { async up() {} };
