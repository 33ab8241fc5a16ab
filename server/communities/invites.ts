import { invitePath } from "@/core/communities/invite";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import { lockAsAdmin, lockCommunity, notDeleted } from "./access";
import { reachedBy, writeHistory } from "./history";
import { newInviteCode } from "./rows";

export const inviteOf = ({ config }: Context, code: string) => ({
  code,
  url: new URL(invitePath(code), config.publicUrl).href,
});

/** Answers with the new code. Those who followed the old link and did not join lose what it gave. */
export const replaceCode = (
  { db, now }: Context,
  communityId: string,
  actorId: string,
  requestId: string | undefined,
): Promise<string> =>
  db.transaction().execute(async (trx) => {
    const { community } = await lockAsAdmin(trx, communityId, actorId);
    if ((await reachedBy(trx, actorId, requestId)).size > 0)
      return community.inviteCode;
    const inviteCode = newInviteCode();
    await trx
      .updateTable("communities")
      .set({ inviteCode })
      .where("id", "=", communityId)
      .execute();
    await trx
      .deleteFrom("invitees")
      .where("communityId", "=", communityId)
      .execute();
    await writeHistory(
      trx,
      { communityId, actorId, action: "replace-invite", requestId },
      now(),
    );
    return inviteCode;
  });

/** Answers with the id of the community that the person may now see. */
export const followCode = (
  { db }: Context,
  code: string,
  userId: string,
): Promise<string> =>
  db.transaction().execute(async (trx) => {
    const inviteCode = code.toLowerCase();
    const found = await trx
      .selectFrom("communities")
      .select("id")
      .where("inviteCode", "=", inviteCode)
      .where(notDeleted)
      .executeTakeFirst();
    const community = found && (await lockCommunity(trx, found.id));
    if (community?.inviteCode !== inviteCode)
      throw new Problem("inviteNotValid");
    await trx
      .insertInto("invitees")
      .values({ communityId: community.id, userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return community.id;
  });
