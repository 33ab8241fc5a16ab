import type { Migration } from "kysely";

export type AttendanceTables = object;

export const checkInsMigration: Migration = { async up() {} };
