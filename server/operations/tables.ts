import type { Migration } from "kysely";
import { partOf, required } from "../database/columns";

export interface OperationsTables {
  /** The admins who have yet to dismiss the notice of a restore. */
  restoreNotices: { communityId: string; userId: string; restoredTo: string };
}

export const operationsMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable("restoreNotices")
      .addColumn("communityId", "text", partOf("communities"))
      .addColumn("userId", "text", partOf("users"))
      .addColumn("restoredTo", "text", required)
      .addPrimaryKeyConstraint("restoreNotices_key", ["communityId", "userId"])
      .execute();
  },
};
