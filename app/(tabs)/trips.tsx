import { useTranslation } from "react-i18next";
import { Screen } from "@/src/components/ui/Screen";

export default function Tab() {
  const { t } = useTranslation();
  return <Screen tab title={t("common.tabs.trips")} />;
}
