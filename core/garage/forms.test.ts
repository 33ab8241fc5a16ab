import { expect, test } from "vitest";
import { expenseForm } from "../costs/forms";
import { plateForm, readingForm, vehicleForm } from "./forms";

const context = { today: "2027-03-10", units: "km", knownKm: [] } as const;
const causeOf = (schema, value) =>
  schema.safeParse(value).error?.issues[0].message;

test.each(["B-1234-XYZ", "b.1234.xyz", "B 1234 – XYZ"])(
  "the plate %s is B1234XYZ",
  (plate) => {
    expect(plateForm.parse({ plate })).toEqual({ plate: "B1234XYZ" });
  },
);

test("marks alone are no plate", () => {
  expect(plateForm.safeParse({ plate: "---" }).success).toBe(false);
});

test.each([
  ["a tax date", vehicleForm(context, true).shape.taxDueDate],
  ["an STNK date", vehicleForm(context, true).shape.stnkExpiryDate],
  ["a reading", readingForm(context).shape.date],
  ["an expense", expenseForm(context.today, "km").shape.date],
])("%s refuses a slip in its year", (_, schema) => {
  expect(
    ["0027-03-01", "2207-03-01", "2027-03-01"].map((date) =>
      causeOf(schema, date),
    ),
  ).toEqual(["unlikelyYear", "unlikelyYear", undefined]);
});
