import "@/src/global.css";
import "@/src/i18n";
import { Stack } from "expo-router";
import { AppProviders } from "@/providers/AppProviders";
import { BackgroundServices } from "@/src/components/shell/BackgroundServices";
import { Gate } from "@/src/components/shell/Gate";
import { Overlays } from "@/src/components/ui/Overlays";

export { Breakdown as ErrorBoundary } from "@/src/components/shell/Breakdown";

export default function RootLayout() {
  return (
    <AppProviders>
      <BackgroundServices />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <Gate screen={route.name}>{children}</Gate>
        )}
      />
      <Overlays />
    </AppProviders>
  );
}
