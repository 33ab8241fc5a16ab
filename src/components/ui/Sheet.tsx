import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, View } from "react-native";
import { SheetPanel, type SheetPanelProps } from "@/src/platform/SheetPanel";
import { IconButton } from "./Button";
import { Overlays } from "./Overlays";
import { Text } from "./Text";

/** Padded and as high as its content, or `tall` and unpadded to hold a `List`. */
export function Sheet({
  open,
  title,
  tall,
  onClose,
  children,
}: SheetPanelProps & { open: boolean; title: string }) {
  const { t } = useTranslation();
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-print/70"
        onPress={onClose}
      />
      <SheetPanel tall={tall} onClose={onClose}>
        <View className="flex-row items-center gap-2 px-4 pb-2">
          <Text
            role="heading"
            aria-level={2}
            variant="subheading"
            className="flex-1"
          >
            {title}
          </Text>
          <IconButton icon={X} label={t("common.close")} onPress={onClose} />
        </View>
        <View className={tall ? "flex-1" : "gap-3 px-4 pb-5"}>{children}</View>
      </SheetPanel>
      <Overlays />
    </Modal>
  );
}
