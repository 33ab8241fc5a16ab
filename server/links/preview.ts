import { getLinkLogo, type Link, type LinkPreview } from "@/core/links/routes";
import { claimCode } from "@/core/roster/claimCode";
import { routeUrl } from "@/core/route";
import type { Context } from "../context";
import { communityOfClaimCode } from "../roster/codes";

/** Finds nothing for a wrong, replaced, used or expired code, or a deleted community. */
export async function findLinkedCommunity(
  { db, now }: Context,
  { kind, code }: Link,
) {
  const communities = db
    .selectFrom("communities")
    .select(["id", "name", "logoUrl"])
    .where("deletedAt", "is", null);
  if (kind === "invite")
    return communities
      .where("inviteCode", "=", code.toLowerCase())
      .executeTakeFirst();

  const normalised = claimCode.safeParse(code).data;
  const id = normalised && (await communityOfClaimCode(db, normalised, now()));
  return id ? communities.where("id", "=", id).executeTakeFirst() : undefined;
}

export async function findPreview(
  context: Context,
  link: Link,
): Promise<LinkPreview | undefined> {
  const community = await findLinkedCommunity(context, link);
  return (
    community && {
      name: community.name,
      logoUrl: community.logoUrl && routeUrl(getLinkLogo, { params: link }),
    }
  );
}
