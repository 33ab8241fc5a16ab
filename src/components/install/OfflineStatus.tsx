import { useQuery } from "@tanstack/react-query";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOfflineApp } from "@/src/hooks/install/useOfflineApp";
import { isPrivateWindow } from "@/src/platform/offlineApp";
import { Banner } from "../ui/Banner";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

/** Says whether the card will open with no signal. In a browser that needs the whole app saved first. */
export function OfflineStatus() {
  const { t } = useTranslation();
  const state = useOfflineApp();
  const { data: isPrivate } = useQuery({
    queryKey: ["privateWindow"],
    queryFn: isPrivateWindow,
    networkMode: "always",
    staleTime: Infinity,
  });
  if (state === "builtIn" || isPrivate === undefined) return null;
  if (isPrivate)
    return <Banner tone="warning" message={t("install.offline.private")} />;
  const message = t(`install.offline.${state}`);
  if (state === "interrupted" || state === "unsupported")
    return <Banner tone="warning" icon={WifiOff} message={message} />;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2">
      {state === "saved" ? (
        <Icon icon={CircleCheck} size={16} color="success" />
      ) : (
        <Icon icon={CloudDownload} size={16} color="secondary" />
      )}
      <Text variant="meta" className="shrink">
        {message}
      </Text>
    </View>
  );
}
