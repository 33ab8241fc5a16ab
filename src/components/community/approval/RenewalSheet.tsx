import { useState } from "react";
import { useTranslation } from "react-i18next";
import { membershipAction } from "@/core/communities/actionRoutes";
import type { Community } from "@/core/communities/community";
import { renewalFormFor } from "@/core/communities/dues";
import type { Membership } from "@/core/communities/membership";
import { useSendForm } from "@/src/hooks/useSendForm";
import { newId } from "@/src/platform/random";
import { api } from "@/src/services/api/client";
import { showOwnMembership } from "@/src/services/communities/cache";
import { CLUB_PATHS } from "@/src/services/communities/paths";
import { uploadNow } from "@/src/services/media/uploads";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";
import { DuesFields } from "./DuesFields";
import { IfApproved } from "./IfApproved";

/** A member's request to renew, in a community that has dues. */
export function RenewalSheet({
  community,
  membership,
  onClose,
}: {
  community: Community;
  membership: Membership;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [requestId] = useState(newId);
  const { form, button } = useSendForm(
    renewalFormFor(community.dues),
    { proofUrl: null },
    {
      invalidates: CLUB_PATHS,
      askBeforeLeaving: false,
      onward: onClose,
      async send({ proofUrl }) {
        await uploadNow([proofUrl]);
        const waiting = await api(membershipAction("request-renewal"), {
          params: { id: membership.id },
          body: { proofUrl, requestId },
        });
        showOwnMembership(community, waiting);
      },
    },
  );
  return (
    <Sheet open title={t("approvals.dues.renewTitle")} onClose={onClose}>
      <IfApproved community={community} membership={membership} />
      <DuesFields
        control={form.control}
        community={community}
        purpose="renew"
      />
      <Button label={t("approvals.dues.send")} {...button} />
    </Sheet>
  );
}
