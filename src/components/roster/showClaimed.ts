import type { Membership } from "@/core/communities/membership";
import { t } from "@/src/i18n";
import { showToast } from "@/store/feedback";

/** Tells a person the true status of what they have claimed. */
export function showClaimed({ status }: Membership): void {
  if (status === "active") return showToast({ message: t("roster.welcome") });
  showToast({
    tone: "warning",
    message:
      status === "expired"
        ? t("roster.welcomeExpired")
        : t("roster.yourStatus", { status: t(`communities.status.${status}`) }),
  });
}
