import { useTranslation } from "react-i18next";
import { InviteScreen } from "@/src/components/community/InviteScreen";
import { WithCommunity } from "@/src/components/community/WithCommunity";

export default function Invite() {
  const { t } = useTranslation();
  return (
    <WithCommunity adminsOnly title={t("communities.invite.title")}>
      {(community) => <InviteScreen community={community} />}
    </WithCommunity>
  );
}
