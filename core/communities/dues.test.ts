import { expect, test } from "vitest";
import { accountNumberIn } from "./dues";

test.each([
  [
    "Rp150.000 ke BCA 012-345-6789 a.n. Rina, sebelum 31 Des 2027",
    "0123456789",
  ],
  ["BCA 0123456789 atau DANA 081200000001", undefined],
  ["Tunai saat kopdar", undefined],
])("the account number to copy from %j is %s", (instructions, number) => {
  expect(accountNumberIn(instructions)).toBe(number);
});
