import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";
import mix from "colord/plugins/mix";
import type { CardColors } from "./schemas";
import { STANDARD_COLORS } from "./standardColors";

extend([a11y, mix]);

/** The colours of a card with this background. Each has a contrast of 4.5 to 1 against it, or more. */
export function cardColorsOf(background: string | null): CardColors {
  if (!background) return STANDARD_COLORS;
  const base = colord(background);
  // One of the two reaches 4.58 on every colour.
  const isDark = base.contrast("#ffffff") >= base.contrast("#000000");
  const text = isDark ? "#ffffff" : "#000000";
  const ifReadable = (color: string) => (base.isReadable(color) ? color : text);
  return {
    background,
    text,
    quietText: ifReadable(base.mix(text, 0.78).toHex()),
    accent: ifReadable(
      colord({ ...base.toHsl(), l: isDark ? 80 : 14 }).toHex(),
    ),
  };
}
