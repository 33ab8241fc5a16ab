import "@/src/global.css";
import "@/src/i18n";
import { Stack } from "expo-router";
import { AppProviders } from "@/providers/AppProviders";
import { OfflineApp } from "@/src/components/install/OfflineApp";
import { ScreenLoader } from "@/src/components/install/ScreenLoader";
import { UpdateOffer } from "@/src/components/install/UpdateOffer";
import { BackgroundServices } from "@/src/components/shell/BackgroundServices";
import { AuthGuard } from "@/src/components/shell/AuthGuard";
import { Overlays } from "@/src/components/ui/Overlays";

export { ErrorScreen as ErrorBoundary } from "@/src/components/shell/ErrorScreen";

export default function RootLayout() {
  return (
    <AppProviders>
      <BackgroundServices />
      <OfflineApp />
      <UpdateOffer />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <AuthGuard screen={route.name}>
            <ScreenLoader screen={route.name}>{children}</ScreenLoader>
          </AuthGuard>
        )}
      />
      <Overlays />
    </AppProviders>
  );
}
