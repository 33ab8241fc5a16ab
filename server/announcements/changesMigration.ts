import { sql, type Migration } from "kysely";

export const activityChangesMigration: Migration = {
  async up({ schema }) {
    for (const column of ["endsAt", "changedAt", "changedBy", "previous"])
      await schema
        .alterTable("announcements")
        .addColumn(column, "text")
        .execute();
    await schema
      .alterTable("announcementReads")
      .addColumn("edition", "integer", (column) =>
        column.notNull().defaultTo(0),
      )
      .execute();
    await schema
      .createIndex("announcements_changer")
      .on("announcements")
      .column("changedBy")
      .where(sql.ref("changedBy"), "is not", null)
      .execute();
  },
};
