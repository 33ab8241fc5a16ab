import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import { useEffect, useState, type ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { cn } from "@/src/lib/cn";
import { useColors } from "@/src/theme/useColors";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const buttonVariants = cva(
  "flex-row items-center justify-center gap-2 border active:opacity-70",
  {
    variants: {
      variant: {
        primary: "border-accent bg-accent",
        secondary: "border-line bg-input",
        danger: "border-danger/25 bg-danger/[0.12]",
        ghost: "border-transparent",
      },
      shape: {
        block: "min-h-12 rounded-md px-4 py-2",
        pill: "min-h-11 rounded-full px-4 py-1",
        round: "h-11 w-11 rounded-full",
      },
    },
  },
);

const INK = {
  primary: "onAccent",
  secondary: "ink",
  danger: "danger",
  ghost: "success",
} as const;

const UNNOTICED_MS = 250;

/** Keeps `children` at first, so that a quick save does not flash and shift the label. */
function Spinner({ color, children }: { color: string; children: ReactNode }) {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setDue, UNNOTICED_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return due ? (
    <ActivityIndicator aria-hidden size="small" color={color} />
  ) : (
    children
  );
}

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof INK;
  /** A round button shows only its icon; the label is for screen readers. */
  shape?: "block" | "pill" | "round";
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  shape = "block",
  busy,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const ink = INK[variant];
  const colors = useColors();
  const picture = icon && (
    <Icon icon={icon} size={shape === "round" ? 20 : 18} color={ink} />
  );
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={cn(
        buttonVariants({ variant, shape }),
        disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      {busy ? <Spinner color={colors[ink]}>{picture}</Spinner> : picture}
      {shape !== "round" && (
        <Text
          variant={shape === "pill" ? "smallLabel" : "label"}
          tone={ink}
          className="shrink text-center"
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function IconButton(props: ButtonProps & { icon: LucideIcon }) {
  return <Button variant="secondary" shape="round" {...props} />;
}
