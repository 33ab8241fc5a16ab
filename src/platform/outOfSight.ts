import type { ViewStyle } from "react-native";

/** A phone's navigator hides a tab by itself. */
export const OUT_OF_SIGHT: ViewStyle = {};
