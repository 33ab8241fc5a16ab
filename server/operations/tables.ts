import type { Migration } from "kysely";

export type OperationsTables = object;

export const operationsMigration: Migration = { async up() {} };
