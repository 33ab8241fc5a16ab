import { SettingsScreen } from "@/src/components/community/settings/SettingsScreen";

export default function NewCommunity() {
  return <SettingsScreen />;
}
