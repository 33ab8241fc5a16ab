import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";

export function ClaimCodeEntry() {
  const { t } = useTranslation();
  return (
    <Button
      variant="ghost"
      shape="pill"
      icon={KeyRound}
      label={t("roster.haveCode")}
      onPress={() => router.push("/claim")}
    />
  );
}
