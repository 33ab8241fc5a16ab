import type { BottomTabBarProps } from "expo-router/js-tabs";
import CarFront from "lucide-react-native/icons/car-front";
import Images from "lucide-react-native/icons/images";
import Route from "lucide-react-native/icons/route";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { CountBadge } from "@/src/components/ui/Badge";
import { Icon } from "@/src/components/ui/Icon";
import { COLUMN } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { useClubsBadge } from "@/src/hooks/communities/useClubsBadge";
import { cn } from "@/src/lib/cn";

const TABS = [
  { name: "index", icon: CarFront },
  { name: "costs", icon: Wallet },
  { name: "trips", icon: Route },
  { name: "feed", icon: Images },
  { name: "clubs", icon: Users },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const waiting = useClubsBadge();
  return (
    <View
      className="border-t border-hairline bg-canvas"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className={cn(COLUMN, "flex-row px-1")}>
        {TABS.map(({ name, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const label = t(`common.tabs.${name}`);
          const count = name === "clubs" ? waiting : 0;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={
                count ? t("common.tabWithBadge", { tab: label, count }) : label
              }
              onPress={() => navigation.navigate(name)}
              className="min-w-14 shrink grow items-center gap-0.5 pb-1.5 pt-2 active:opacity-70"
            >
              <View
                className={cn(
                  "h-8 w-14 items-center justify-center rounded-full",
                  selected ? "bg-success/[0.12]" : "bg-canvas",
                )}
              >
                <Icon
                  icon={icon}
                  size={21}
                  color={selected ? "success" : "muted"}
                />
                <CountBadge count={count} className="absolute -top-1 left-8" />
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
        })}
      </View>
    </View>
  );
}
