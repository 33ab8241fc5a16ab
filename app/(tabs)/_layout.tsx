import { Tabs } from "expo-router/js-tabs";
import { InLanguage } from "@/src/components/shell/InLanguage";
import { TabBar } from "@/src/components/shell/TabBar";

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <InLanguage>{children}</InLanguage>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
