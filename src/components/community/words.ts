import type { TFunction } from "i18next";
import type { Listing } from "@/core/communities/community";
import type { Membership } from "@/core/communities/membership";
import { isAdmitted } from "@/core/communities/status";
import { dotted, formatDate, formatNumber } from "@/src/lib/format";

/** i18next picks the plural by `count`, and prints `n` with its separators. */
export const counted = (count: number) => ({ count, n: formatNumber(count) });

export const placeAndSize = (t: TFunction, community: Listing): string =>
  dotted(
    community.city,
    t("communities.members", counted(community.memberCount)),
  );

export const validity = (t: TFunction, validUntil: string | null): string =>
  validUntil
    ? t("communities.until", { date: formatDate(validUntil) })
    : t("communities.lifetime");

export const numberAndValidity = (t: TFunction, entry: Membership): string =>
  dotted(
    entry.memberNo && t("communities.numbered", { memberNo: entry.memberNo }),
    isAdmitted(entry) && validity(t, entry.validUntil),
  );

export const termOf = (t: TFunction, months: number | null): string =>
  months
    ? t("communities.months", { count: months })
    : t("communities.lifetime");
