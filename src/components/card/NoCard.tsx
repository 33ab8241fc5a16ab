import { router } from "expo-router";
import IdCard from "lucide-react-native/icons/id-card";
import { useTranslation } from "react-i18next";
import { signOut } from "@/core/accounts/routes";
import type { NoCardReason } from "@/core/cards/schemas";
import { useCommunity } from "@/src/hooks/communities/useCommunity";
import { useAction } from "@/src/hooks/useAction";
import { api } from "@/src/services/api/client";
import { usePreferences } from "@/store/preferences";
import { lapseSession, useSession } from "@/store/session";
import { Contacts } from "../community/approval/Contacts";
import { EmptyState } from "../ui/States";

/** Ends only the session: the person's records stay on the device, synced or not. */
async function signInAgain(communityId: string) {
  if (useSession.getState().tokens) {
    await api(signOut);
    lapseSession(false);
  }
  usePreferences.setState({ returnTo: `/card/${communityId}` });
  router.replace("/sign-in");
}

function CommunityContacts({ id }: { id: string }) {
  return <Contacts community={useCommunity(id).data} />;
}

export function NoCard({
  reason,
  communityId,
}: {
  reason: NoCardReason;
  communityId: string;
}) {
  const { t } = useTranslation();
  const signIn = useAction(signInAgain);
  const action =
    reason === "reissued" || reason === "revoked"
      ? {
          label: t("cards.signInAgain"),
          onPress: () => signIn.run(communityId),
        }
      : {
          label: t("cards.openCommunity"),
          onPress: () => router.dismissTo(`/community/${communityId}`),
        };
  return (
    <>
      <EmptyState
        icon={IdCard}
        title={t("cards.unavailable")}
        hint={t(`cards.reasons.${reason}`)}
        action={action}
      />
      {reason === "suspended" && <CommunityContacts id={communityId} />}
    </>
  );
}
