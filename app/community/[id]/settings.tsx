import { useTranslation } from "react-i18next";
import { SettingsScreen } from "@/src/components/community/settings/SettingsScreen";
import { WithCommunity } from "@/src/components/community/WithCommunity";

export default function CommunitySettings() {
  const { t } = useTranslation();
  return (
    <WithCommunity adminsOnly title={t("communities.form.editTitle")}>
      {(community) => <SettingsScreen community={community} />}
    </WithCommunity>
  );
}
