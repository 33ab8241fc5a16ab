import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDebounced } from "@/src/hooks/useDebounced";
import { formatError } from "@/src/lib/format";
import { useUploads } from "@/store/uploads";
import { useSyncStatus } from "@/store/syncStatus";
import { Banner } from "../ui/Banner";
import { Icon } from "../ui/Icon";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

/** What is waiting, arriving or stuck. Draws nothing while device and server are in sync. */
export function SyncIndicator() {
  const { t } = useTranslation();
  const { progress, failure, ...records } = useSyncStatus();
  const photos = useUploads();
  const rejected = records.rejected + photos.refused.length;
  const waiting = records.waiting + photos.waiting;
  // A save that goes straight through should not make the screen jump.
  const lingers = useDebounced(waiting > 0, 1000);
  const isFull = failure === "deviceDiskFull" || failure === "serverDiskFull";

  return (
    <>
      {rejected > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t("sync.rejected", { count: rejected })}
          action={{
            label: t("sync.review"),
            onPress: () => router.push("/attention"),
          }}
        />
      )}
      {isFull && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={
            failure === "serverDiskFull"
              ? t("sync.serverFull")
              : formatError(failure)
          }
        />
      )}
      {progress !== undefined && (
        <View className="gap-1.5">
          <Text variant="meta">
            {t(failure ? "sync.fetchPaused" : "sync.fetching")}
          </Text>
          <ProgressBar label={t("sync.fetching")} fraction={progress} />
        </View>
      )}
      {waiting > 0 && lingers && (
        <View role="status" className="flex-row items-center gap-2">
          <Icon
            icon={failure ? CloudOff : CloudUpload}
            size={16}
            color="muted"
          />
          <Text variant="meta" className="shrink">
            {t("sync.waiting", { count: waiting })}
          </Text>
        </View>
      )}
    </>
  );
}
