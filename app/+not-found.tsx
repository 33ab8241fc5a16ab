import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/src/components/ui/States";

export default function NotFound() {
  const { t } = useTranslation();
  return (
    <View role="main" className="flex-1 justify-center bg-canvas">
      <EmptyState
        icon={SearchX}
        title={t("common.missingTitle")}
        hint={t("common.missingHint")}
        action={{
          label: t("common.toGarage"),
          onPress: () => router.replace("/"),
        }}
      />
    </View>
  );
}
