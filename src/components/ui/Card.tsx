import { View, type ViewProps } from "react-native";
import { cn } from "@/src/lib/cn";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function Card({
  onPress,
  className,
  ...props
}: ViewProps & { onPress?: () => unknown }) {
  const classes = cn(
    "gap-3 overflow-hidden rounded-lg border border-divider bg-card p-4",
    className,
  );
  if (!onPress) return <View className={classes} {...props} />;
  return (
    <Touchable
      role="button"
      onPress={onPress}
      className={cn(classes, "active:bg-pressed")}
      {...props}
    />
  );
}

/** One figure with its caption. Put two or three side by side. */
export function Stat({ label, value }: { label: string; value: string }) {
  return (
    <View className="min-w-[5.5rem] flex-1 items-center justify-center gap-0.5 rounded-md border border-divider bg-input px-1.5 py-3">
      <Text figure variant="strong" className="text-center">
        {value}
      </Text>
      <Text variant="caption" className="text-center">
        {label}
      </Text>
    </View>
  );
}

/** A name and its value on one line. Draws nothing without a value. */
export function Fact({
  label,
  value,
}: {
  label: string;
  value: string | null | undefined;
}) {
  if (!value) return null;
  return (
    <View className="flex-row justify-between gap-4">
      <Text tone="secondary" className="shrink">
        {label}
      </Text>
      <Text selectable className="shrink text-right font-semibold">
        {value}
      </Text>
    </View>
  );
}
