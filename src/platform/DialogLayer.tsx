import { useEffect, type PropsWithChildren } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";

type DialogLayerProps = PropsWithChildren<{
  label: string;
  onDismiss: () => void;
}>;

/**
 * Covers its host. On iOS it is no modal: while one closes, the system drops the next
 * sheet or picker, and a sheet that closes together with its dialog can stay stuck.
 */
export function DialogLayer({ label, onDismiss, children }: DialogLayerProps) {
  useEffect(() => {
    if (Platform.OS !== "web") Keyboard.dismiss();
  }, []);
  if (Platform.OS === "ios") {
    return (
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
