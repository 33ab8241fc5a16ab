import type { TFunction } from "i18next";
import type { Listing } from "@/core/communities/community";
import type { TermRules } from "@/core/communities/term";
import { dotted, formatAs } from "@/src/lib/format";
import { counted } from "@/src/lib/membershipText";

export * from "@/src/lib/membershipText";

export const placeAndSize = (t: TFunction, community: Listing): string =>
  dotted(
    community.city,
    community.memberCount > 0 &&
      t("communities.members", counted(community.memberCount)),
  );

export function termOf(
  t: TFunction,
  { termMonths, termEnd }: TermRules,
): string {
  if (termEnd)
    return t("approvals.term.everyYear", {
      day: formatAs(`2000-${termEnd}`, "D MMM"),
    });
  return termMonths
    ? t("communities.months", { count: termMonths })
    : t("communities.lifetime");
}

/** Tells an entry from its namesakes. */
export const nameAndNumber = ({
  name,
  memberNo,
}: {
  name: string;
  memberNo: string | null;
}): string => (memberNo ? `${name} (${memberNo})` : name);
