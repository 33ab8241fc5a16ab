import { cardDetailsOf, cardFieldsOf } from "@/core/cards/details";
import type { CardDetail } from "@/core/cards/schemas";
import { fieldsOf, fieldValuesOf } from "../communities/rows";
import type { CommunityRow, MembershipRow } from "../communities/tables";

/** Gives each member's values of the details that their community shows on its cards. */
export function detailsOnCards(
  community: Pick<CommunityRow, "cardDetails" | "form">,
): (member: MembershipRow) => CardDetail[] | undefined {
  const keys = JSON.parse(community.cardDetails) as string[];
  if (keys.length === 0) return () => undefined;
  const fields = cardFieldsOf(keys, fieldsOf(community));
  return (member) => cardDetailsOf(fields, member, fieldValuesOf(member));
}
