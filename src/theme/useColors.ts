import { useColorScheme } from "react-native";
import { usePreferences } from "@/store/preferences";
import tokens from "./tokens.json";

export type ColorName = keyof typeof tokens.light;

export function useScheme(): "light" | "dark" {
  const system = useColorScheme();
  const theme = usePreferences((preferences) => preferences.theme);
  if (theme !== "system") return theme;
  return system === "light" ? "light" : "dark";
}

/** The palette for what classes cannot reach, such as SVG. */
export const useColors = (): Record<ColorName, string> => tokens[useScheme()];
