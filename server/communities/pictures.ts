import { isAdmin, isAdmitted } from "@/core/communities/status";
import type { Database } from "../database/types";
import type { MediaReader } from "../feature";
import { deleteMedia, setHeldMedia } from "../media/holders";
import { findMembership, findVisible, isMember } from "./access";
import { fieldValuesOf, storedFieldsOf } from "./rows";
import type { CommunityRow, MembershipRow } from "./tables";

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

/** Holds the pictures among a member's answers. Those that are new must be this person's uploads. */
export function holdAnswers(
  trx: Database,
  community: CommunityRow,
  membership: Pick<MembershipRow, "id" | "answers">,
  userId: string,
) {
  const values = fieldValuesOf(membership);
  const urls = storedFieldsOf(community)
    .filter(({ kind }) => kind === "photo")
    .map(({ id }) => values[id]);
  return setHeldMedia(trx, { kind: ANSWERS, id: membership.id }, urls, userId);
}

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
