import { sql, type SqlBool } from "kysely";
import { isAdmin, isAdmitted } from "@/core/communities/status";
import { mediaUrl } from "@/core/fields";
import type { Database } from "../database/types";
import type { MediaReader } from "../feature";
import { deleteMedia, holdClaimedMedia, setHeldMedia } from "../media/holders";
import { findMembership, findVisible, isMember, notDeleted } from "./access";
import { PROOF_KINDS } from "./approvalPictures";
import { fieldValuesOf, storedFieldsOf } from "./rows";
import type { CommunityRow, MembershipRow } from "./tables";

const LOGO = "communityLogo";
const PHOTO = "memberPhoto";
const ANSWERS = "applicationAnswers";
const ADMIN_ONLY = "adminOnlyAnswers";
const MEMBER_PICTURES = [PHOTO, ANSWERS, ADMIN_ONLY];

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

/** A picture that an admin added for a member is the community's, and outlasts that admin's account. */
async function markCommunal(trx: Database, membershipIds: string[]) {
  await trx
    .updateTable("mediaHolders")
    .set({ communal: 1 })
    .where("kind", "in", MEMBER_PICTURES)
    .where("holderId", "in", membershipIds)
    .where(
      sql<SqlBool>`(select "ownerId" from "media" where "id" = "mediaId") is distinct from (select "userId" from "memberships" where "id" = "holderId")`,
    )
    .execute();
}

export async function holdPhoto(
  trx: Database,
  membershipId: string,
  url: string | null,
  userId: string,
): Promise<void> {
  await setHeldMedia(trx, { kind: PHOTO, id: membershipId }, [url], userId);
  if (url) await markCommunal(trx, [membershipId]);
}

type WithFields = Pick<CommunityRow, "form" | "removedFields">;
type WithAnswers = Pick<MembershipRow, "id" | "answers">;

/** For each kind of holder, how to find its pictures among a member's answers. */
function answerHolders(community: WithFields) {
  const fields = storedFieldsOf(community).filter(
    ({ kind }) => kind === "photo",
  );
  return [ANSWERS, ADMIN_ONLY].map((kind) => ({
    kind,
    urlsOf(membership: WithAnswers) {
      const values = fieldValuesOf(membership);
      return fields
        .filter(({ adminOnly = false }) => adminOnly === (kind === ADMIN_ONLY))
        .map(({ id }) => mediaUrl.safeParse(values[id]).data);
    },
  }));
}

/** Holds the pictures among a member's answers. Those that are new must be this person's uploads. */
export async function holdAnswers(
  trx: Database,
  community: WithFields,
  membership: WithAnswers,
  userId: string,
): Promise<void> {
  const { id } = membership;
  if (!storedFieldsOf(community).some(({ kind }) => kind === "photo")) return;
  for (const { kind, urlsOf } of answerHolders(community))
    await setHeldMedia(trx, { kind, id }, urlsOf(membership), userId);
  await markCommunal(trx, [id]);
}

/** Holds the pictures of rows whose values the server itself has moved, from another row or field. */
export async function reholdPictures(
  trx: Database,
  community: WithFields,
  rows: (WithAnswers & Pick<MembershipRow, "photoUrl">)[],
): Promise<void> {
  if (rows.length === 0) return;
  await holdClaimedMedia(
    trx,
    { kind: PHOTO },
    rows.map(({ id, photoUrl }) => ({ id, urls: [photoUrl] })),
  );
  for (const { kind, urlsOf } of answerHolders(community))
    await holdClaimedMedia(
      trx,
      { kind },
      rows.map((row) => ({ id: row.id, urls: urlsOf(row) })),
    );
  await markCommunal(
    trx,
    rows.map(({ id }) => id),
  );
}

export const deleteLogo = (trx: Database, communityId: string) =>
  deleteMedia(trx, LOGO, [communityId]);

export async function deleteMemberPictures(
  trx: Database,
  membershipIds: string[],
): Promise<void> {
  for (const kind of [...MEMBER_PICTURES, ...PROOF_KINDS])
    await deleteMedia(trx, kind, membershipIds);
}

/** A card's photo is also for fellow members, who check it against the face at a meet. */
const memberPictureReader =
  (besidesAdmins: "members" | "self" | "nobody"): MediaReader =>
  async ({ db, now }, userId, membershipId) => {
    const membership = await db
      .selectFrom("memberships")
      .innerJoin("communities", "communities.id", "memberships.communityId")
      .select(["communityId", "userId", "status"])
      .where("memberships.id", "=", membershipId)
      .where(notDeleted)
      .executeTakeFirst();
    if (!membership) return false;
    if (besidesAdmins !== "nobody" && membership.userId === userId) return true;
    return besidesAdmins === "members" && isAdmitted(membership)
      ? isMember(db, membership.communityId, userId, now())
      : isAdmin(await findMembership(db, membership.communityId, userId));
  };

export const mediaReaders: Record<string, MediaReader> = {
  [LOGO]: async ({ db }, userId, communityId) =>
    (await findVisible(db, communityId, userId)) !== undefined,
  [PHOTO]: memberPictureReader("members"),
  [ANSWERS]: memberPictureReader("self"),
  [ADMIN_ONLY]: memberPictureReader("nobody"),
  ...Object.fromEntries(
    PROOF_KINDS.map((kind) => [kind, memberPictureReader("self")]),
  ),
};
