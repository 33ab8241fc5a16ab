import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { email } from "./fields";
import { MAX_AMOUNT_IDR, MAX_KM, normalisePlate } from "./records";
import {
  optionalTypedKm,
  parseAmount,
  parseKm,
  typedAmount,
  typedCost,
} from "./typed";
import { toUnits } from "./units";

const refusal = (code) => expect.objectContaining({ code });
const seeded = { seed: 1 };

describe("an amount", () => {
  test.each([
    "150000",
    "150.000",
    "150,000",
    "Rp150.000",
    "Rp. 150.000,-",
    "150.000,00",
    "150rb",
    "150,000.00",
    " rp\u00a0150 000 ",
    "IDR 150,000",
    "150 ribu",
    "150K",
    "0,15jt",
    "150000,00",
  ])("%j is 150000", (typed) => expect(parseAmount(typed)).toBe(150_000));

  test.each([
    ["1,5jt", 1_500_000],
    ["1.5jt", 1_500_000],
    ["1,1 juta", 1_100_000],
    ["2.5rb", 2500],
    ["1.000.000.000", MAX_AMOUNT_IDR],
  ])("%j is %i", (typed, amount) => expect(parseAmount(typed)).toBe(amount));

  test.each([
    ["15,65", "amountNotWhole"],
    ["150.000,50", "amountNotWhole"],
    ["0.500", "amountNotWhole"],
    ["0", "amountTooLow"],
    ["-5", "amountTooLow"],
    ["-Rp5.000", "amountTooLow"],
    ["1.000.000.001", "amountTooHigh"],
    ["150.00", "numberAmbiguous"],
    ["1500.000", "numberAmbiguous"],
    ["1.500rb", "numberAmbiguous"],
    ["1.50.000", "amountUnreadable"],
    ["1e5", "amountUnreadable"],
    ["rb", "amountUnreadable"],
  ])("%j is refused as %s", (typed, code) =>
    expect(() => parseAmount(typed)).toThrow(refusal(code)),
  );

  test("reads back whatever either language writes", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: MAX_AMOUNT_IDR }),
        fc.constantFrom("en", "id"),
        (amount, locale) => {
          const currency = amount.toLocaleString(locale, {
            style: "currency",
            currency: "IDR",
            maximumFractionDigits: 0,
          });
          expect(parseAmount(currency)).toBe(amount);
        },
      ),
      seeded,
    );
  });

  test("a field names the cause, and only a cost may be empty", () => {
    expect(typedAmount.safeParse("15,65").error?.issues[0].message).toBe(
      "amountNotWhole",
    );
    expect(typedAmount.safeParse(" ").error?.issues[0].message).toBe(
      "required",
    );
    expect([typedCost.parse(""), typedCost.parse("0")]).toEqual([0, 0]);
  });
});

describe("an odometer", () => {
  test.each([
    "12600",
    "12.600",
    "12,600",
    "12.600 km",
    "012600",
    "12600KM",
    "12600,0",
  ])("%j is 12600", (typed) => expect(parseKm(typed)).toBe(12_600));

  test.each([
    ["12600,5", "kmNotWhole"],
    ["2.000.001", "kmOutOfRange"],
    ["-1", "kmOutOfRange"],
    ["twelve", "kmUnreadable"],
  ])("%j is refused as %s", (typed, code) =>
    expect(() => parseKm(typed)).toThrow(refusal(code)),
  );

  test("may be zero, or left out where it is optional", () => {
    expect(parseKm("0")).toBe(0);
    expect(optionalTypedKm("km").parse("")).toBeNull();
  });

  test("miles are stored as km, and a typed unit wins over the setting", () => {
    expect(parseKm("1,000", "mi")).toBe(1609);
    expect(parseKm("1,000 km", "mi")).toBe(1000);
    expect(parseKm("1000 miles", "km")).toBe(1609);
  });

  test("in miles, an unchanged value never drifts and a typed one shows as typed", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_KM - 1 }), (km) => {
        const shown = toUnits(km, "mi");
        expect(parseKm(String(shown), "mi", [km])).toBe(km);
        expect(toUnits(parseKm(String(shown), "mi"), "mi")).toBe(shown);
      }),
      seeded,
    );
  });
});

test("a plate and an e-mail address are normalised", () => {
  expect(normalisePlate("b 1234 xyz")).toBe("B1234XYZ");
  expect(email.parse(" Ana@Example.com ")).toBe("ana@example.com");
});
