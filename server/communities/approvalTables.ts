import type { Migration } from "kysely";

export type ApprovalTables = object;

export const approvalsMigration: Migration = { async up() {} };
