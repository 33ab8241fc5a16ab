import { View } from "react-native";
import { cn } from "@/src/lib/cn";
import type { Tone } from "./Icon";

const FILL = {
  neutral: "bg-muted",
  success: "bg-accent",
  warning: "bg-warningFill",
  danger: "bg-danger",
};

export function ProgressBar({
  label,
  fraction,
  tone = "success",
}: {
  label: string;
  fraction: number;
  tone?: Tone;
}) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-pressed"
    >
      <View
        className={cn("h-full rounded-full", FILL[tone])}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
