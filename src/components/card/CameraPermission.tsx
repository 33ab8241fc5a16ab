import { useCameraPermissions } from "expo-camera";
import Camera from "lucide-react-native/icons/camera";
import { useEffect, useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useInSight } from "@/src/hooks/cards/useInSight";
import { EmptyState, LoadingState } from "../ui/States";

/** Says why before the system asks, and shows the way to Settings once it no longer does. */
export function CameraPermission({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [permission, ask, readAgain] = useCameraPermissions({ get: false });
  // Android WebViews cannot say what they allow, but they can ask.
  const [unknown, setUnknown] = useState(false);
  const inSight = useInSight();
  useEffect(() => {
    if (inSight) readAgain().catch(() => setUnknown(true));
  }, [inSight, readAgain]);

  if (!permission && !unknown) return <LoadingState />;
  if (permission?.granted) return children;
  return (
    <EmptyState
      icon={Camera}
      title={t("cards.scan.camera")}
      hint={t(
        permission?.status === "denied"
          ? "cards.scan.cameraDenied"
          : "cards.scan.cameraWhy",
      )}
      action={
        permission?.canAskAgain !== false
          ? { label: t("cards.scan.allow"), onPress: ask }
          : {
              label: t("common.openSettings"),
              onPress: () => Linking.openSettings(),
            }
      }
    />
  );
}
