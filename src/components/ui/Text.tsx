import { cva, type VariantProps } from "class-variance-authority";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import { cn } from "@/src/lib/cn";

const textVariants = cva("", {
  variants: {
    variant: {
      hero: "font-bold text-4xl tracking-tight",
      title: "font-bold text-3xl tracking-tight",
      heading: "font-bold text-2xl",
      subheading: "font-bold text-xl",
      strong: "font-bold text-lg",
      label: "font-semibold text-md",
      smallLabel: "font-semibold text-sm",
      caption: "font-bold text-xs uppercase tracking-wider",
      body: "font-normal text-base",
      meta: "font-normal text-sm",
    },
    tone: {
      ink: "text-ink",
      secondary: "text-secondary",
      muted: "text-muted",
      success: "text-success",
      warning: "text-warning",
      danger: "text-danger",
      onAccent: "text-onAccent",
    },
  },
});

export type TextProps = NativeTextProps &
  VariantProps<typeof textVariants> & {
    /** Digits of equal width, for amounts and distances. */
    figure?: boolean;
  };

const TABULAR = { fontVariant: ["tabular-nums" as const] };

export function Text({
  variant = "body",
  tone,
  figure,
  className,
  style,
  ...props
}: TextProps) {
  const quiet = variant === "meta" || variant === "caption";
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === "hero" || variant === "title" ? 1.3 : 2
      }
      className={cn(
        textVariants({ variant, tone: tone ?? (quiet ? "secondary" : "ink") }),
        className,
      )}
      style={figure ? [TABULAR, style] : style}
      {...props}
    />
  );
}
