import { expect, test } from "vitest";
import { addDays } from "../dates";
import { dateAfterPaying, documentsOf } from "./documents";

test.each([
  [31, "valid"],
  [30, "month"],
  [8, "month"],
  [7, "week"],
  [0, "today"],
  [-1, "expired"],
])("a document with %i days left is flagged %s", (daysLeft, level) => {
  const date = addDays("2027-03-01", daysLeft);
  expect(documentsOf({ stnkExpiryDate: date }, "2027-03-01")).toEqual([
    { kind: "stnk", date, daysLeft, level },
  ]);
});

test.each([
  ["tax", "2027-03-10", "2027-03-02", "2028-03-10"],
  ["tax", "2027-03-10", "2027-04-20", "2028-03-10"],
  ["tax", "2024-03-10", "2027-03-02", "2027-03-10"],
  ["tax", "2028-02-29", "2028-02-01", "2029-02-28"],
  ["stnk", "2027-03-10", "2027-03-02", "2032-03-10"],
])("%s due on %s and paid on %s is next due on %s", (kind, due, today, next) =>
  expect(dateAfterPaying(kind, due, today)).toBe(next),
);
