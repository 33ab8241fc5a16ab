import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import { useRef } from "react";
import { Pressable, ScrollView, View, type ViewProps } from "react-native";
import { cn } from "@/src/lib/cn";
import { Icon, tint } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** Left out for a chip that acts, such as a suggestion. */
  selected?: boolean;
  onPress: () => void;
  onLayout?: ViewProps["onLayout"];
}

export function Chip({ label, icon, selected, onPress, onLayout }: ChipProps) {
  const ink = selected ? "success" : "secondary";
  return (
    <Touchable
      repeatable={selected !== undefined}
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      onPress={onPress}
      onLayout={onLayout}
      className={cn(
        tint({ tone: selected ? "success" : "neutral" }),
        "min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-sm px-3 active:opacity-70",
      )}
    >
      {icon && <Icon icon={icon} size={16} color={ink} />}
      <Text variant="smallLabel" tone={ink} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** One line that scrolls sideways, in place of wrapping. */
  scroll?: boolean;
}

/** One choice out of a few. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChipsProps<Value>) {
  const scroller = useRef<ScrollView>(null);
  // The chosen chip may start out beyond the edge. A sliver of the one before it stays in sight.
  const reveal: ViewProps["onLayout"] = ({ nativeEvent }) =>
    scroller.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - 64),
      animated: false,
    });
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn("flex-row gap-2", scroll ? "px-4" : "flex-wrap")}
    >
      {options.map((option, index) => (
        <Chip
          key={index}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={scroll && option.value === value ? reveal : undefined}
        />
      ))}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
    >
      {group}
    </ScrollView>
  );
}

export function CheckMark({ checked }: { checked: boolean }) {
  return (
    <View
      className={cn(
        "h-6 w-6 items-center justify-center rounded-sm border-2",
        checked ? "border-accent bg-accent" : "border-muted",
      )}
    >
      {checked && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
}

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** A tick box, for consent and selection, in place of a switch. */
  checkbox?: boolean;
}

/** The whole line is the target, not only the switch. */
export function Toggle({
  label,
  hint,
  value,
  onChange,
  disabled,
  checkbox,
}: ToggleProps) {
  return (
    <Pressable
      role={checkbox ? "checkbox" : "switch"}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={cn(
        "min-h-11 flex-row items-center gap-3 active:opacity-70",
        disabled && "opacity-40",
      )}
    >
      {checkbox && <CheckMark checked={value} />}
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </View>
      {!checkbox && (
        <View
          className={cn(
            "h-7 w-12 justify-center rounded-full px-0.5",
            value ? "items-end bg-accent" : "items-start bg-muted",
          )}
        >
          <View className="h-6 w-6 rounded-full bg-paper" />
        </View>
      )}
    </Pressable>
  );
}
