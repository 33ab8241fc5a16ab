import { QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useMemo, type PropsWithChildren } from "react";
import { useAppearance } from "@/src/platform/appearance";
import { KeyboardProvider } from "@/src/platform/keyboard";
import { createQueryClient } from "@/src/services/queryClient";
import { useColors, useScheme } from "@/src/theme/useColors";
import { useOpenSession } from "@/store/currentSession";

const signedOutQueries = createQueryClient();

export function AppProviders({ children }: PropsWithChildren) {
  const queries = useOpenSession(({ session }) => session?.queries);
  const ready = useAppearance();
  const dark = useScheme() === "dark";
  const { canvas } = useColors();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: canvas } };
  }, [dark, canvas]);
  return (
    <QueryClientProvider client={queries ?? signedOutQueries}>
      <ThemeProvider value={theme}>
        <StatusBar style={dark ? "light" : "dark"} />
        <KeyboardProvider>{ready && children}</KeyboardProvider>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
