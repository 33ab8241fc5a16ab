import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { cn } from "@/src/lib/cn";
import { Icon, inkOf, tint, type Tone } from "./Icon";
import { Text } from "./Text";

export function Badge({
  label,
  tone = "neutral",
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}) {
  return (
    <View
      className={cn(
        tint({ tone }),
        "max-w-full flex-row items-center gap-1 rounded-sm px-2 py-0.5",
      )}
    >
      {icon && <Icon icon={icon} size={12} color={inkOf(tone)} />}
      <Text tone={inkOf(tone)} className="shrink font-bold text-xs">
        {label}
      </Text>
    </View>
  );
}

/** How many things wait. Draws nothing for none. */
export function CountBadge({
  count,
  className,
}: {
  count: number;
  className?: string;
}) {
  if (count === 0) return null;
  return (
    <View
      className={cn(
        "min-w-5 items-center rounded-full bg-accent px-1.5 py-0.5",
        className,
      )}
    >
      <Text figure tone="onAccent" className="font-bold text-xs">
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
