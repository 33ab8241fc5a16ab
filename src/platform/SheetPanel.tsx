import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useRef, type PropsWithChildren } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/src/theme/useColors";

export type SheetPanelProps = PropsWithChildren<{
  tall?: boolean;
  /** May ask first, and leave the sheet open. */
  onClose: () => unknown;
}>;

const FILL = { flex: 1 };
const TALL = ["92%"];

export function SheetPanel({ tall, onClose, children }: SheetPanelProps) {
  const sheet = useRef<BottomSheet>(null);
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    // On Android the keyboard library takes a modal's window over, so its view does the avoiding.
    <KeyboardAvoidingView behavior="padding" style={FILL}>
      <GestureHandlerRootView style={FILL}>
        {/* Android's root of gestures lets no tap through to the backdrop behind it. */}
        <Pressable
          aria-hidden
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <BottomSheet
          ref={sheet}
          accessible={false}
          snapPoints={tall ? TALL : undefined}
          enableDynamicSizing={!tall}
          enablePanDownToClose
          // A tall sheet holds a list that scrolls by itself, so only its grabber drags.
          enableContentPanningGesture={!tall}
          topInset={top}
          onClose={async () => {
            await onClose();
            sheet.current?.expand();
          }}
          backgroundStyle={{ backgroundColor: colors.card, borderRadius: 28 }}
          handleIndicatorStyle={{ backgroundColor: colors.line, width: 40 }}
        >
          {tall ? (
            <View style={[FILL, { paddingBottom: bottom }]}>{children}</View>
          ) : (
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: bottom }}
            >
              {children}
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </GestureHandlerRootView>
    </KeyboardAvoidingView>
  );
}
