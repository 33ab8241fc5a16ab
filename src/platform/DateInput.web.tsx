import { cn } from "@/src/lib/cn";
import type { DateInputProps } from "./DateInput";

export function DateInput({
  label,
  mode,
  value,
  onChange,
  min,
  max,
}: DateInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      className={cn(
        "min-h-12 w-full min-w-0 flex-1 rounded-md bg-transparent pl-3.5 pr-2 font-normal text-md",
        value ? "text-ink" : "text-muted",
      )}
    />
  );
}
