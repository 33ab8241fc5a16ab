import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { CommunityList } from "@/src/components/community/CommunityList";
import { Button } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";

export default function Communities() {
  const { t } = useTranslation();
  return (
    <Screen
      tab
      layout="fill"
      title={t("common.tabs.clubs")}
      actions={
        <Button
          shape="pill"
          icon={Plus}
          label={t("communities.create")}
          onPress={() => router.push("/community/new")}
        />
      }
    >
      <CommunityList />
    </Screen>
  );
}
