import type { PropsWithChildren } from "react";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export { KeyboardProvider } from "react-native-keyboard-controller";

const SAVE_BAR_HEIGHT = 110;

/** Keeps the focused field above the keyboard and the save bar. */
export function FormScroll({ children }: PropsWithChildren) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={SAVE_BAR_HEIGHT}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </KeyboardAwareScrollView>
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
