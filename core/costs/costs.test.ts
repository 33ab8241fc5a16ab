import { expect, test } from "vitest";
import { budgetUse } from "./budget";
import { budgetMonth, chartRange, monthsIn, stepRange } from "./months";

test.each([
  [0, 0, "ok"],
  [399_999, 79, "ok"],
  [400_000, 80, "warning"],
  [420_000, 84, "warning"],
  [500_000, 100, "warning"],
  [500_001, 101, "over"],
  [1_250_000, 250, "over"],
])("%i of 500,000 is %i%%: %s", (spent, percent, state) => {
  expect(budgetUse(spent, 500_000)).toEqual({ percent, state });
});

const winter = { from: "2026-11", to: "2027-01" };

test("ranges cross the year's end", () => {
  expect(monthsIn(winter)).toEqual(["2026-11", "2026-12", "2027-01"]);
  expect(stepRange(winter, 1)).toEqual({ from: "2027-02", to: "2027-04" });
  expect(stepRange(stepRange(winter, -1), 1)).toEqual(winter);
  expect(chartRange(winter)).toEqual({ from: "2026-08", to: "2027-01" });
});

test("a range shows the budgets of its month nearest to now", () => {
  expect(
    ["2026-01", "2026-12", "2027-06"].map((now) => budgetMonth(winter, now)),
  ).toEqual(["2026-11", "2026-12", "2027-01"]);
});
