import { useIsFocused } from "expo-router";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OUT_OF_SIGHT } from "@/src/platform/outOfSight";

export function TabScene({ children }: PropsWithChildren) {
  const focused = useIsFocused();
  // Compiled components keep the dates and amounts that they have formatted.
  const { language } = useTranslation().i18n;
  return (
    <View key={language} className="flex-1" style={!focused && OUT_OF_SIGHT}>
      {children}
    </View>
  );
}
