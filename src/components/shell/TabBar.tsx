import CarFront from "lucide-react-native/icons/car-front";
import Images from "lucide-react-native/icons/images";
import Route from "lucide-react-native/icons/route";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CountBadge } from "@/src/components/ui/Badge";
import { Icon } from "@/src/components/ui/Icon";
import { COLUMN } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { useCommunitiesBadge } from "@/src/hooks/communities/useCommunitiesBadge";
import { cn } from "@/src/lib/cn";
import { useRecorder } from "@/store/recorder";

const TABS = [
  { name: "index", icon: CarFront },
  { name: "costs", icon: Wallet },
  { name: "trips", icon: Route },
  { name: "story", icon: Images },
  { name: "community", icon: Users },
] as const;

interface TabProps {
  tab: (typeof TABS)[number];
  selected: boolean;
  count: number;
  /** Says what a dot on the tab stands for. */
  mark?: string;
  onChoose: (name: string) => void;
}

const Tab = memo(function Tab({
  tab: { name, icon },
  selected,
  count,
  mark,
  onChoose,
}: TabProps) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={
        count
          ? t("common.tabWithBadge", { tab: label, count })
          : mark
            ? `${label}, ${mark}`
            : label
      }
      onPress={() => onChoose(name)}
      className="min-w-14 shrink grow items-center gap-0.5 pb-1.5 pt-2 active:opacity-70"
    >
      <View
        className={cn(
          "h-8 w-14 items-center justify-center rounded-full",
          selected ? "bg-success/[0.12]" : "bg-canvas",
        )}
      >
        <Icon icon={icon} size={21} color={selected ? "success" : "muted"} />
        <CountBadge count={count} className="absolute -top-1 left-8" />
        {mark ? (
          <View className="absolute left-9 top-0 h-2.5 w-2.5 rounded-full bg-warning" />
        ) : null}
      </View>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        tone={selected ? "ink" : "muted"}
        className="font-semibold text-xs"
      >
        {label}
      </Text>
    </Pressable>
  );
});

export function TabBar({
  current,
  onChoose,
}: Pick<TabProps, "onChoose"> & { current?: string }) {
  const { bottom } = useSafeAreaInsets();
  const { t } = useTranslation();
  const riding = useRecorder(({ recording }) => !!recording);
  const waiting = useCommunitiesBadge();
  return (
    <View
      className="border-t border-divider bg-canvas"
      style={{ paddingBottom: bottom }}
    >
      <View role="tablist" className={cn(COLUMN, "flex-row px-1")}>
        {TABS.map((tab) => (
          <Tab
            key={tab.name}
            tab={tab}
            selected={tab.name === current}
            count={tab.name === "community" ? waiting : 0}
            mark={
              tab.name === "trips" && riding ? t("trips.unfinished") : undefined
            }
            onChoose={onChoose}
          />
        ))}
      </View>
    </View>
  );
}
