import type { Answer } from "@/core/communities/membership";
import { answerPictures } from "@/core/communities/requests";
import { isAdmin, isAdmitted } from "@/core/communities/status";
import type { Database } from "../database/types";
import type { MediaReader } from "../feature";
import { deleteMedia, setHeldMedia } from "../media/holders";
import { findMembership, findVisible, isMember } from "./access";

const LOGO = "communityLogo";
const PHOTO = "memberPhoto";
const ANSWERS = "applicationAnswers";

export const holdLogo = (
  trx: Database,
  communityId: string,
  url: string | null,
  userId: string,
) =>
  setHeldMedia(
    trx,
    { kind: LOGO, id: communityId, communal: true },
    [url],
    userId,
  );

export const holdPhoto = (
  trx: Database,
  membershipId: string,
  url: string | null,
  userId: string,
) => setHeldMedia(trx, { kind: PHOTO, id: membershipId }, [url], userId);

export const holdAnswers = (
  trx: Database,
  membershipId: string,
  answers: Answer[],
  userId: string,
) =>
  setHeldMedia(
    trx,
    { kind: ANSWERS, id: membershipId },
    answerPictures(answers),
    userId,
  );

export const deleteLogo = (trx: Database, communityId: string) =>
  deleteMedia(trx, LOGO, [communityId]);

export async function deleteMemberPictures(
  trx: Database,
  membershipIds: string[],
): Promise<void> {
  await deleteMedia(trx, PHOTO, membershipIds);
  await deleteMedia(trx, ANSWERS, membershipIds);
}

/** A card's photo is also for fellow members, who check it against the face at a meet. */
const memberPictureReader =
  (forFellowMembers: boolean): MediaReader =>
  async ({ db, now }, userId, membershipId) => {
    const membership = await db
      .selectFrom("memberships")
      .select(["communityId", "userId", "status"])
      .where("id", "=", membershipId)
      .executeTakeFirst();
    if (!membership) return false;
    if (membership.userId === userId) return true;
    return forFellowMembers && isAdmitted(membership)
      ? isMember(db, membership.communityId, userId, now())
      : isAdmin(await findMembership(db, membership.communityId, userId));
  };

export const mediaReaders: Record<string, MediaReader> = {
  [LOGO]: async ({ db }, userId, communityId) =>
    (await findVisible(db, communityId, userId)) !== undefined,
  [PHOTO]: memberPictureReader(true),
  [ANSWERS]: memberPictureReader(false),
};
