import { useTranslation } from "react-i18next";
import type { Community } from "@/core/communities/community";
import type { OWN_ACTIONS } from "@/core/communities/machine";
import { membershipAction } from "@/core/communities/actionRoutes";
import { newId } from "@/src/platform/random";
import { api } from "@/src/services/api/client";
import { showOwnMembership } from "@/src/services/communities/cache";
import { confirm } from "@/store/feedback";
import { useCommunityAction } from "./useCommunityAction";

type OwnAction = (typeof OWN_ACTIONS)[number];

/** What members do to their own membership. */
export function useOwnActions(community: Community, onLeft?: () => void) {
  const { t } = useTranslation();
  const { run, busy } = useCommunityAction(
    ({ action, ...body }: { action: OwnAction; requestId: string }) =>
      api(membershipAction(action), {
        params: { id: community.membership?.id ?? "" },
        body,
      }),
    {
      onSuccess(membership, { action }) {
        showOwnMembership(community, membership);
        if (action === "leave") onLeft?.();
      },
    },
  );
  const act = (action: OwnAction) => run({ action, requestId: newId() });
  const ask = async (action: "withdraw" | "leave") =>
    (await confirm({
      title: t(`communities.detail.${action}Title`, { name: community.name }),
      message: t(`communities.detail.${action}Message`),
      confirmLabel: t(`communities.detail.${action}Confirm`),
      destructive: true,
    })) && act(action);
  return {
    busy,
    requestRenewal: () => act("request-renewal"),
    withdraw: () => ask("withdraw"),
    leave: () => ask("leave"),
  };
}
