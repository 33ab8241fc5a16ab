import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePhoto } from "@/src/hooks/media/usePhoto";
import { Zoomable } from "@/src/platform/Zoomable";
import { useColors } from "@/src/theme/useColors";
import { Button, IconButton } from "../ui/Button";
import { Text } from "../ui/Text";
import { Picture } from "./Photo";

interface PhotoViewerProps {
  urls: readonly string[];
  /** Where it opens. Null while it is closed. */
  index: number | null;
  onClose: () => void;
  onMakeFirst?: (url: string) => void;
}

export function PhotoViewer({ index, ...props }: PhotoViewerProps) {
  return index === null ? null : <OpenViewer first={index} {...props} />;
}

function OpenViewer({
  urls,
  first,
  onClose,
  onMakeFirst,
}: Omit<PhotoViewerProps, "index"> & { first: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const [wanted, setWanted] = useState(first);
  const total = urls.length;
  const index = Math.min(wanted, total - 1);
  const url = urls[index];
  const { uri, failed } = usePhoto(url, "full");
  const step = (by: number) =>
    setWanted(Math.max(0, Math.min(total - 1, index + by)));
  const place = { number: index + 1, total };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("media.photo")}
      onRequestClose={onClose}
    >
      <View
        className="flex-1 bg-canvas"
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        <View className="flex-row items-center justify-between gap-3 px-4 py-3">
          <IconButton icon={X} label={t("common.close")} onPress={onClose} />
          {onMakeFirst && url && index > 0 ? (
            <Button
              variant="secondary"
              shape="pill"
              className="shrink"
              label={t("media.makeFirst")}
              onPress={() => {
                onMakeFirst(url);
                onClose();
              }}
            />
          ) : null}
        </View>
        <Zoomable key={url} onStep={step}>
          <View className="flex-1 items-center justify-center p-6">
            {uri ? (
              <Picture
                uri={uri}
                fit="contain"
                label={t("media.numbered", place)}
              />
            ) : failed ? (
              <Text tone="secondary" className="text-center">
                {t("media.unavailable")}
              </Text>
            ) : (
              <ActivityIndicator
                aria-label={t("common.loading")}
                color={colors.muted}
              />
            )}
          </View>
        </Zoomable>
        {total > 1 && (
          <View className="flex-row items-center justify-center gap-6 px-4 py-3">
            <IconButton
              repeatable
              icon={ChevronLeft}
              label={t("media.previous")}
              disabled={index === 0}
              onPress={() => step(-1)}
            />
            <Text figure variant="label" aria-live="polite">
              {t("media.count", place)}
            </Text>
            <IconButton
              repeatable
              icon={ChevronRight}
              label={t("media.next")}
              disabled={index === total - 1}
              onPress={() => step(1)}
            />
          </View>
        )}
      </View>
    </Modal>
  );
}
