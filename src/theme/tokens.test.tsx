import { render, screen } from "@testing-library/react-native";
import { processColor, StyleSheet, View } from "react-native";
import resolveConfig from "tailwindcss/resolveConfig";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { loadNativeStyles } from "@/src/testing/nativeStyles";
import tokens from "./tokens.json";

beforeAll(loadNativeStyles);

const styleOf = (element) => StyleSheet.flatten(element.props.style);
const expectColor = (actual, token) =>
  expect(processColor(actual)).toBe(processColor(tokens.light[token]));

test("no colour has the name of a built-in size, which its class would then also set", () => {
  process.env.NATIVEWIND_OS = "ios";
  const { theme } = resolveConfig({
    presets: [jest.requireActual("nativewind/preset")],
  });
  const builtIn = Object.entries(theme)
    .filter(([scale]) =>
      /Width|Size|Thickness|Shadow|Image|Position/.test(scale),
    )
    .flatMap(([, values]) => Object.keys(values));
  // Only the preset for phones has this one.
  expect(builtIn).toContain("hairline");
  expect(
    Object.keys(tokens.light).filter((name) => builtIn.includes(name)),
  ).toEqual([]);
});

test("a line on one side is not a box", () => {
  render(<View className="border-t border-divider" />);
  const { borderColor, ...widths } = styleOf(screen.root);
  expect(widths).toEqual({ borderTopWidth: 1 });
  expectColor(borderColor, "divider");
});

test("a card has its surface, line and corners", () => {
  render(<Card />);
  const style = styleOf(screen.root);
  expect(style).toMatchObject({
    borderWidth: 1,
    borderRadius: 16,
    padding: 16,
  });
  expectColor(style.backgroundColor, "card");
  expectColor(style.borderColor, "divider");
});

test("a button fits a thumb, and its label gets its weight from the font's family", () => {
  render(<Button label="Save" onPress={() => {}} />);
  const button = styleOf(screen.getByRole("button"));
  expect(button.minHeight).toBeGreaterThanOrEqual(44);
  expectColor(button.backgroundColor, "accent");
  const label = styleOf(screen.getByText("Save"));
  expect(label.fontFamily).toMatch(/^Jakarta[67]00$/);
  expect(label.fontWeight).toBeUndefined();
  expectColor(label.color, "onAccent");
});
