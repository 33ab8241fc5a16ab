import type { TFunction } from "i18next";
import type { Membership } from "@/core/communities/membership";
import { isAdmitted } from "@/core/communities/status";
import { dotted, formatDate, formatNumber } from "./format";

/** i18next picks the plural by `count`, and prints `n` with its separators. */
export const counted = (count: number) => ({ count, n: formatNumber(count) });

export const validity = (t: TFunction, validUntil: string | null): string =>
  validUntil
    ? t("communities.until", { date: formatDate(validUntil) })
    : t("communities.lifetime");

export const numberAndValidity = (
  t: TFunction,
  membership: Pick<Membership, "memberNo" | "status" | "validUntil">,
): string =>
  dotted(
    membership.memberNo &&
      t("communities.numbered", { memberNo: membership.memberNo }),
    isAdmitted(membership) && validity(t, membership.validUntil),
  );
