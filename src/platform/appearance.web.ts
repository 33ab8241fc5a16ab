import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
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
  return true;
}
