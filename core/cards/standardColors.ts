import type { CardColors } from "./schemas";

/** Apart from ./colors, so that showing a card loads no colour library. */
export const STANDARD_COLORS: CardColors = {
  background: "#052e16",
  text: "#ffffff",
  quietText: "#b4c0b9",
  accent: "#22c55e",
};
