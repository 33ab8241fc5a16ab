import { Tabs } from "@/src/components/shell/Tabs";

export default function TabsLayout() {
  return <Tabs />;
}
