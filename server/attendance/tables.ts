import type { Migration } from "kysely";
import { partOf, required } from "../database/columns";

export interface AttendanceTables {
  /**
   * One row for each time that a gate checked someone in. A person came if any of their rows
   * stands, so gates can send in any order, and an undo never cancels a scan that it had not seen.
   */
  checkIns: {
    announcementId: string;
    membershipId: string;
    /** By the gate's clock, in milliseconds. It identifies the check-in. */
    at: number;
    /** `at`, or the time of receipt if that is earlier. */
    cameAt: number;
    undone: number;
  };
  /** Where a merged membership went, for gates that were offline during the merge. */
  mergedMemberships: { formerId: string; membershipId: string };
}

export const checkInsMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable("checkIns")
      .addColumn("announcementId", "text", partOf("announcements"))
      .addColumn("membershipId", "text", partOf("memberships"))
      .addColumn("at", "bigint", required)
      .addColumn("cameAt", "bigint", required)
      .addColumn("undone", "integer", required)
      .addPrimaryKeyConstraint("checkIns_key", [
        "announcementId",
        "membershipId",
        "at",
      ])
      .execute();
    await schema
      .createTable("mergedMemberships")
      .addColumn("formerId", "text", (column) => column.primaryKey())
      .addColumn("membershipId", "text", partOf("memberships"))
      .execute();
    for (const table of ["checkIns", "mergedMemberships"]) {
      await schema
        .createIndex(`${table}_member`)
        .on(table)
        .column("membershipId")
        .execute();
    }
    // Holds all that the versions of an offline roster are computed from.
    await schema
      .createIndex("memberships_changes")
      .on("memberships")
      .columns(["communityId", "id", "status", "updatedAt", "userId"])
      .execute();
  },
};
