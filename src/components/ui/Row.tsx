import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { cn } from "@/src/lib/cn";
import { Card } from "./Card";
import { Icon, IconTile, type Tone } from "./Icon";
import { Text } from "./Text";

interface RowProps {
  title: string;
  meta?: string | null;
  icon?: LucideIcon;
  tone?: Tone;
  /** A photo or an avatar, in place of the icon. */
  leading?: ReactNode;
  badge?: ReactNode;
  /** An amount or a control, in place of the chevron. A row that is pressed holds no button. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  className?: string;
}

// A list gives each row a new `onPress` whenever its screen renders, while the rest seldom changes.
const Content = memo(function Content({
  title,
  meta,
  icon,
  tone,
  leading,
  badge,
  trailing,
  opens,
}: RowProps & { opens: boolean }) {
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="label" numberOfLines={2} className="shrink">
            {title}
          </Text>
          {badge}
        </View>
        {meta ? (
          <Text variant="meta" numberOfLines={2}>
            {meta}
          </Text>
        ) : null}
      </View>
      {typeof trailing === "string" ? (
        <Text figure variant="label">
          {trailing}
        </Text>
      ) : (
        (trailing ??
        (opens && <Icon icon={ChevronRight} size={18} color="muted" />))
      )}
    </>
  );
});

export function Row({ onPress, className, ...content }: RowProps) {
  return (
    <Card
      onPress={onPress}
      className={cn("flex-row items-center p-3", className)}
    >
      <Content {...content} opens={!!onPress} />
    </Card>
  );
}
