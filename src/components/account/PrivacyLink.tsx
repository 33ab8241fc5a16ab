import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "@/src/components/ui/Button";
import { currentLanguage } from "@/src/i18n";
import { serverUrl } from "@/src/services/api/client";

export function PrivacyLink() {
  const { t } = useTranslation();
  return (
    <Button
      role="link"
      variant="ghost"
      shape="pill"
      className="self-center"
      label={t("accounts.privacy")}
      onPress={() =>
        Linking.openURL(`${serverUrl()}/privacy?lang=${currentLanguage()}`)
      }
    />
  );
}
