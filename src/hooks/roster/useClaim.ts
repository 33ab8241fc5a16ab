import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Membership } from "@/core/communities/membership";
import { showToast } from "@/store/feedback";
import { useCommunityAction } from "../communities/useCommunityAction";

/** Claims an entry, then opens its community. */
export function useClaim(
  claim: () => Promise<Membership>,
  how: "push" | "replace",
) {
  const { t } = useTranslation();
  return useCommunityAction<void, Membership>(claim, {
    onSuccess({ communityId, status }) {
      showToast({
        message: t(
          status === "expired" ? "roster.welcomeExpired" : "roster.welcome",
        ),
      });
      router[how](`/community/${communityId}`);
    },
  });
}
