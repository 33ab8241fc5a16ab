import { FontDisplay, loadAsync } from "expo-font";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { fonts } from "@/src/theme/fonts";
import { useScheme } from "@/src/theme/useColors";

export function useAppearance(): boolean {
  const scheme = useScheme();
  const { language } = useTranslation().i18n;
  useLayoutEffect(() => {
    const root = document.documentElement;
    root.classList.toggle("dark", scheme === "dark");
    root.style.colorScheme = scheme;
    root.lang = language;
  }, [scheme, language]);
  useLayoutEffect(() => {
    // Text shows in the fallback until a font arrives, and stays in it if none does.
    for (const [family, uri] of Object.entries(fonts)) {
      loadAsync(family, { uri, display: FontDisplay.SWAP }).catch(
        () => undefined,
      );
    }
  }, []);
  return true;
}
