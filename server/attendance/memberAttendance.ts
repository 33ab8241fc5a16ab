import { z } from "zod";
import { readCursor, toPage } from "../database/paging";
import type { Database } from "../database/types";

const PAGE_SIZE = 10;

const cursorSchema = z.tuple([z.int(), z.uuid()]);

export async function pageOfAttendance(
  db: Database,
  membershipId: string,
  cursor: string | undefined,
) {
  const attended = db
    .selectFrom("checkIns")
    .select(({ fn }) => ["announcementId", fn.min("cameAt").as("cameAt")])
    .where("membershipId", "=", membershipId)
    .where("undone", "=", 0)
    .groupBy("announcementId")
    .as("attended");
  const { total } = await db
    .selectFrom(attended)
    .select(({ fn }) => fn.countAll<number>().as("total"))
    .executeTakeFirstOrThrow();

  let query = db
    .selectFrom(attended)
    .innerJoin("announcements", "announcements.id", "attended.announcementId")
    .select(["announcementId", "title", "cameAt"])
    .orderBy("cameAt", "desc")
    .orderBy("announcementId", "desc")
    .limit(PAGE_SIZE + 1);
  const before = readCursor(cursor, cursorSchema);
  if (before) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple("cameAt", "announcementId"), "<", tuple(...before)),
    );
  }
  const page = toPage(await query.execute(), PAGE_SIZE, (row) => [
    row.cameAt,
    row.announcementId,
  ]);
  const items = page.items.map((row) => ({
    ...row,
    cameAt: new Date(row.cameAt).toISOString(),
  }));
  return { ...page, items, total };
}
