import type { LucideIcon } from "lucide-react-native";
import Info from "lucide-react-native/icons/info";
import { View } from "react-native";
import { cn } from "@/src/lib/cn";
import { Button } from "./Button";
import { Icon, inkOf, tint, type Tone } from "./Icon";
import { Text } from "./Text";

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({
  message,
  tone = "neutral",
  icon = Info,
  action,
}: BannerProps) {
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      className={cn(tint({ tone }), "gap-2 rounded-md px-3 py-2.5")}
    >
      <View className="flex-row items-center gap-2.5">
        <Icon icon={icon} size={18} color={inkOf(tone)} />
        <Text variant="meta" tone="ink" className="flex-1">
          {message}
        </Text>
      </View>
      {action && (
        <Button
          variant="secondary"
          shape="pill"
          className="self-end"
          {...action}
        />
      )}
    </View>
  );
}
