import type { ViewStyle } from "react-native";

/** Hides a screen and keeps its layout and scroll position. */
export const OUT_OF_SIGHT: ViewStyle = { opacity: 0, pointerEvents: "none" };
