import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { cn } from "@/src/lib/cn";
import { CountBadge } from "../../ui/Badge";
import { Text } from "../../ui/Text";

export const ADMIN_TABS = ["requests", "members", "history", "manage"] as const;
export type AdminTab = (typeof ADMIN_TABS)[number];

export function AdminTabs({
  current,
  waiting,
  onChange,
}: {
  current: AdminTab;
  waiting: number;
  onChange: (tab: AdminTab) => void;
}) {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="mx-4 mb-1 flex-row flex-wrap justify-center border-b border-divider"
    >
      {ADMIN_TABS.map((tab) => (
        <Pressable
          key={tab}
          role="tab"
          aria-selected={tab === current}
          onPress={() => onChange(tab)}
          className={cn(
            "min-h-11 max-w-52 grow flex-row items-center justify-center gap-1 border-b-2 px-1 active:opacity-70",
            tab === current ? "border-success" : "border-transparent",
          )}
        >
          <Text
            variant="smallLabel"
            tone={tab === current ? "ink" : "secondary"}
          >
            {t(`communities.manage.tabs.${tab}`)}
          </Text>
          {tab === "requests" && <CountBadge count={waiting} />}
        </Pressable>
      ))}
    </View>
  );
}
