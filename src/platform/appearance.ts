import { useFonts } from "expo-font";
import { hide } from "expo-splash-screen";
import { colorScheme } from "nativewind";
import { useEffect } from "react";
import { fonts } from "@/src/theme/fonts";
import { usePreferences } from "@/store/preferences";

/** Applies the chosen theme. True once there is enough to draw with. */
export function useAppearance(): boolean {
  const theme = usePreferences((preferences) => preferences.theme);
  const [loaded, error] = useFonts(fonts);
  const ready = loaded || error !== null;
  useEffect(() => colorScheme.set(theme), [theme]);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return ready;
}
