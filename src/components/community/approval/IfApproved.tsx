import { useTranslation } from "react-i18next";
import type { Community } from "@/core/communities/community";
import type { Membership } from "@/core/communities/membership";
import { grantedUntil } from "@/core/communities/term";
import { useTodayIn } from "@/src/hooks/communities/useTodayIn";
import { Text } from "../../ui/Text";
import { validity } from "../words";

/** The date that a plain approval would give. */
export function IfApproved({
  community,
  membership,
}: {
  community: Community;
  membership: Membership;
}) {
  const { t } = useTranslation();
  const todayIn = useTodayIn();
  const end = grantedUntil(membership, community, todayIn(community));
  return (
    <Text variant="meta">
      {t("approvals.queue.renewsTo", { validity: validity(t, end) })}
    </Text>
  );
}
