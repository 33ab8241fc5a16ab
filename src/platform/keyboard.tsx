import type { PropsWithChildren } from "react";
import type { ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export { KeyboardProvider } from "react-native-keyboard-controller";

const SAVE_BAR_HEIGHT = 110;

/** Keeps the focused field above the keyboard and the save bar. */
export function FormScroll(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={SAVE_BAR_HEIGHT}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

export function AboveKeyboard({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      {children}
    </KeyboardStickyView>
  );
}
