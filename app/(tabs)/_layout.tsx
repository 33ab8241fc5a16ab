import { Tabs } from "expo-router/js-tabs";
import { TabBar } from "@/src/components/shell/TabBar";
import { TabScene } from "@/src/components/shell/TabScene";

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={({ state, navigation }) => (
        <TabBar
          current={state.routeNames[state.index]}
          onChoose={navigation.navigate}
        />
      )}
    />
  );
}
