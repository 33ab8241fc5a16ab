import { expect, test } from "vitest";
import { normalisePhone } from "./phone";

test.each([
  "0812-0000-0001",
  "+62 812 0000 0001",
  "81200000001",
  "6281200000001",
  "+62 (0)812.0000.0001",
  "\u202A+62 812\u20110000\u20110001\u202C",
])("%s is +6281200000001", (typed) => {
  expect(normalisePhone(typed)).toBe("+6281200000001");
});

test("a foreign number keeps its country", () => {
  expect(normalisePhone("+60 12-345 6789")).toBe("+60123456789");
});

test.each(["", "0812", "call me", "0812-0000-0001 / 0813-0000-0002"])(
  "%j is no phone number",
  (typed) => expect(normalisePhone(typed)).toBeNull(),
);
