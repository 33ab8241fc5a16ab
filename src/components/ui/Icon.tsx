import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { View } from "react-native";
import { cn } from "@/src/lib/cn";
import { useColors, type ColorName } from "@/src/theme/useColors";

export type Tone = "neutral" | "success" | "warning" | "danger";

export const tint = cva("border", {
  variants: {
    tone: {
      neutral: "border-divider bg-input",
      success: "border-success/25 bg-success/[0.12]",
      warning: "border-warning/25 bg-warning/[0.12]",
      danger: "border-danger/25 bg-danger/[0.12]",
    },
  },
});

export const inkOf = (tone: Tone) => (tone === "neutral" ? "secondary" : tone);

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = "ink",
}: {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}) {
  return <Glyph aria-hidden size={size} color={useColors()[color]} />;
});

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  large?: boolean;
  className?: string;
}

export function IconTile({
  icon,
  tone = "neutral",
  large,
  className,
}: IconTileProps) {
  return (
    <View
      className={cn(
        tint({ tone }),
        "items-center justify-center",
        large ? "h-16 w-16 rounded-lg" : "h-11 w-11 rounded-md",
        className,
      )}
    >
      <Icon icon={icon} size={large ? 28 : 20} color={inkOf(tone)} />
    </View>
  );
}
