import { sql, type Migration } from "kysely";
import { required } from "../database/columns";

export const accountChangesMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable("deletedAccountSessions")
      .addColumn("familyHash", "text", (column) => column.primaryKey())
      .addColumn("endedAt", "bigint", required)
      .execute();
    // Accounts that are closed but not erased yet.
    await sql`insert into "deletedAccountSessions"
      select "familyHash", "endedAt" from sessions join users on users.id = "userId"
      where "deletedAt" is not null and "endedAt" is not null`.execute(db);
  },
};
