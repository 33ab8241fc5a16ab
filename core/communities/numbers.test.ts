import fc from "fast-check";
import { expect, test } from "vitest";
import { formatMemberNo, inClubFormat, numberKey, serialOf } from "./numbers";

test.each([
  ["007", "7", true],
  ["VR 010", "vr-10", true],
  ["VR010", "VR.010", true],
  ["0", "000", true],
  ["1.23", "12.3", false],
  ["10", "100", false],
  ["A7", "7A", false],
  ["-", "--", false],
])("%s and %s are one number: %s", (one, other, same) => {
  expect(numberKey(one) === numberKey(other)).toBe(same);
});

test("a club's numbers sort by their place in its series, which can be read back", () => {
  const serial = fc.nat(999_999);
  const format = fc.record({
    numberPrefix: fc.constantFrom("", "VR-", "VR", "2027", "27."),
    numberDigits: fc.integer({ min: 1, max: 9 }),
  });
  fc.assert(
    fc.property(format, serial, serial, (format, a, b) => {
      const [one, other] = [
        formatMemberNo(format, a),
        formatMemberNo(format, b),
      ];
      expect(numberKey(one) < numberKey(other)).toBe(a < b);
      expect(serialOf(format, one)).toBe(a);
    }),
    { seed: 1 },
  );
});

test("only bare digits take the club's form", () => {
  const format = { numberPrefix: "VR-", numberDigits: 3 };
  expect(
    ["1", "0012", "JKT-1"].map((typed) => inClubFormat(format, typed)),
  ).toEqual(["VR-001", "VR-012", "JKT-1"]);
  expect(["JKT-1", "VR-"].map((number) => serialOf(format, number))).toEqual([
    undefined,
    undefined,
  ]);
});
