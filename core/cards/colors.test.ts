import fc from "fast-check";
import { expect, test } from "vitest";
import { cardColorsOf } from "./colors";

/** By WCAG's formula, and not by the library that chose the colours. */
function luminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), "hex")]
    .map((byte) => byte / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test("text keeps a contrast of 4.5 on every colour", () => {
  const random = fc
    .sample(fc.noBias(fc.nat(0xffffff)), { seed: 15, numRuns: 3000 })
    .map((value) => `#${value.toString(16).padStart(6, "0")}`);
  for (const chosen of [
    null,
    "#000000",
    "#ffffff",
    "#757575",
    "#767676",
    "#ff0000",
    ...random,
  ]) {
    const { background, ...inks } = cardColorsOf(chosen);
    for (const ink of Object.values(inks)) {
      const ratio = luminance(ink) / luminance(background);
      expect(
        Math.max(ratio, 1 / ratio),
        `${ink} on ${background}`,
      ).toBeGreaterThanOrEqual(4.5);
    }
  }
});
