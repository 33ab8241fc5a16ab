import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppUpdate } from "@/store/offlineApp";
import { Button, IconButton } from "../ui/Button";
import { Text } from "../ui/Text";

/** Updating reloads the page, so the person chooses when: they may be in the middle of a form or a ride. */
export function UpdateOffer() {
  const { t } = useTranslation();
  const { apply } = useAppUpdate();
  const [busy, setBusy] = useState(false);
  if (!apply) return null;
  return (
    <View role="status" className="bg-card">
      <View className="w-full max-w-column flex-row items-center gap-2 self-center px-4 py-2">
        <Text variant="smallLabel" className="flex-1">
          {t("install.updateReady")}
        </Text>
        <Button
          shape="pill"
          label={t("install.update")}
          busy={busy}
          onPress={() => {
            setBusy(true);
            apply();
          }}
        />
        <IconButton
          icon={X}
          label={t("install.updateLater")}
          onPress={() => useAppUpdate.setState({ apply: null })}
        />
      </View>
    </View>
  );
}
