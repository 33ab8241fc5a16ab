import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { CommunityList } from "@/src/components/community/CommunityList";
import { IconButton } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";

export default function Communities() {
  const { t } = useTranslation();
  return (
    <Screen
      tab
      layout="fill"
      title={t("common.tabs.community")}
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t("communities.form.newTitle")}
          onPress={() => router.push("/community/new")}
        />
      }
    >
      <CommunityList />
    </Screen>
  );
}
