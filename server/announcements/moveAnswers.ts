import type { Database } from "../database/types";

/** For a membership that moves to a new account: its person is still going, and still hears of changes. */
export async function moveAnswers(
  trx: Database,
  communityId: string,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  await trx
    .updateTable("attendances")
    .set({ userId: toUserId })
    .where("userId", "=", fromUserId)
    .where(
      "announcementId",
      "in",
      trx
        .selectFrom("announcements")
        .select("id")
        .where("communityId", "=", communityId),
    )
    .where(
      "announcementId",
      "not in",
      trx
        .selectFrom("attendances")
        .select("announcementId")
        .where("userId", "=", toUserId),
    )
    .execute();
}
