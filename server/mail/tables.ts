import type { Migration } from "kysely";

export type MailTables = object;

export const mailMigration: Migration = { async up() {} };
