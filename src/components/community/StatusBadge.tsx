import { useTranslation } from "react-i18next";
import type { Membership } from "@/core/communities/membership";
import { isExpiringSoon, type Status } from "@/core/communities/status";
import { Badge } from "../ui/Badge";
import type { Tone } from "../ui/Icon";

export const STATUS_TONES: Record<Status | "expiring", Tone> = {
  active: "success",
  pending: "warning",
  expiring: "warning",
  expired: "danger",
  suspended: "danger",
  rejected: "danger",
  removed: "danger",
  banned: "danger",
  withdrawn: "neutral",
  left: "neutral",
};

export function StatusBadge({
  membership,
  today,
  quiet,
}: {
  membership: Membership;
  today: string;
  /** In a list, where nearly all are active and only the exceptions should catch the eye. */
  quiet?: boolean;
}) {
  const { t } = useTranslation();
  const status = isExpiringSoon(membership, today)
    ? "expiring"
    : membership.status;
  return (
    <>
      {!(quiet && status === "active") && (
        <Badge
          tone={STATUS_TONES[status]}
          label={t(`communities.status.${status}`)}
        />
      )}
      {membership.role === "admin" && <Badge label={t("communities.admin")} />}
    </>
  );
}
