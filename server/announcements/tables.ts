import type { Migration } from "kysely";

export type AnnouncementsTables = Record<never, never>;

export const announcementsMigration: Migration = { async up() {} };
