import { CameraView, type BarcodeSettings } from "expo-camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useInSight } from "@/src/hooks/cards/useInSight";
import { useStayAwake } from "@/src/hooks/useStayAwake";
import { IconButton } from "../ui/Button";
import { EmptyState } from "../ui/States";

const QR_ONLY: BarcodeSettings = { barcodeTypes: ["qr"] };

const CORNERS = [
  "left-0 top-0 rounded-tl-lg border-l-4 border-t-4",
  "right-0 top-0 rounded-tr-lg border-r-4 border-t-4",
  "bottom-0 left-0 rounded-bl-lg border-b-4 border-l-4",
  "bottom-0 right-0 rounded-br-lg border-b-4 border-r-4",
];

/** The camera, running only while it is in sight. On the web it keeps its first `onText`. */
export const Viewfinder = memo(function Viewfinder({
  onText,
}: {
  onText: (text: string) => void;
}) {
  const { t } = useTranslation();
  const [torch, setTorch] = useState(false);
  const [failed, setFailed] = useState(false);
  const inSight = useInSight();
  useStayAwake(inSight);

  if (failed) {
    const action = {
      label: t("common.retry"),
      onPress: () => setFailed(false),
    };
    return (
      <EmptyState
        icon={CameraOff}
        tone="warning"
        title={t("cards.scan.noCamera")}
        hint={t("cards.scan.noCameraHint")}
        action={action}
      />
    );
  }
  return (
    <View className="min-h-40 flex-1 items-center justify-center overflow-hidden rounded-xl border border-line bg-print">
      {inSight && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onText(data)}
          onMountError={() => setFailed(true)}
        />
      )}
      <View className="aspect-square h-3/4 max-h-64">
        {CORNERS.map((corner) => (
          <View
            key={corner}
            className={`absolute h-9 w-9 border-accent ${corner}`}
          />
        ))}
      </View>
      <IconButton
        icon={torch ? FlashlightOff : Flashlight}
        variant={torch ? "primary" : "secondary"}
        label={t(torch ? "cards.scan.torchOff" : "cards.scan.torchOn")}
        onPress={() => setTorch(!torch)}
        className="absolute right-3 top-3"
      />
    </View>
  );
});
