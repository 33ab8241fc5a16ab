import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Membership } from "@/core/communities/membership";
import { showToast } from "@/store/feedback";
import { useClubAction } from "../communities/useClubAction";

/** Claims an entry, then opens its community. */
export function useClaim(
  claim: () => Promise<Membership>,
  how: "push" | "replace",
) {
  const { t } = useTranslation();
  return useClubAction<void, Membership>(claim, {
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
