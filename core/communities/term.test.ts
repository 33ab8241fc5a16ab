import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "../dates";
import { calendarDate } from "../fields";
import { isShorter } from "./status";
import { grantedUntil, isRenewalDue, termEndAfter } from "./term";

const ROLLING = { termMonths: 12, termEnd: null, lateJoinMonths: 0 };
const YEARLY = { termMonths: 12, termEnd: "12-31", lateJoinMonths: 2 };

test.each([
  ["2028-02-29", 12, "2028-01-10", "2029-02-28"],
  ["2027-03-31", 12, "2027-03-31", "2028-03-31"],
  ["2027-03-31", 12, "2027-06-05", "2028-06-05"],
  ["2027-12-31", 6, "2027-01-01", "2028-06-30"],
  ["2028-06-30", 6, "2027-01-01", "2028-12-31"],
  ["2027-03-31", null, "2027-01-01", null],
  ["9999-06-30", 12, "2027-01-01", "9999-12-31"],
  ["9999-12-31", 12, "2027-01-01", "9999-12-31"],
])("%s plus %s months on %s is %s", (current, termMonths, today, end) => {
  expect(termEndAfter(current, { ...ROLLING, termMonths }, today)).toBe(end);
});

test.each([
  ["joins in October", undefined, "2027-10-31", {}, "2027-12-31"],
  ["joins in the last two months", undefined, "2027-11-01", {}, "2028-12-31"],
  [
    "joins on the last day, with no such rule",
    undefined,
    "2027-12-31",
    { lateJoinMonths: 0 },
    "2027-12-31",
  ],
  ["pays early", "2027-12-31", "2027-11-20", {}, "2028-12-31"],
  ["pays nine days late", "2027-12-31", "2028-01-09", {}, "2028-12-31"],
  ["comes back after years", "2020-12-31", "2028-03-01", {}, "2028-12-31"],
  ["has a date of their own", "2028-01-09", "2027-12-20", {}, "2028-12-31"],
  [
    "has a date just before the club's",
    "2027-12-20",
    "2027-12-01",
    {},
    "2028-12-31",
  ],
  [
    "pays for two years",
    "2027-12-31",
    "2027-12-01",
    { termMonths: 24 },
    "2029-12-31",
  ],
  [
    "renews until the end of February",
    "2028-02-29",
    "2028-02-01",
    { termEnd: "02-29" },
    "2029-02-28",
  ],
])("in a club's year, someone who %s", (_, current, today, rules, end) => {
  expect(termEndAfter(current, { ...YEARLY, ...rules }, today)).toBe(end);
});

test("in November, only a club with a year offers to renew what ends with December", () => {
  const member = { status: "active" as const, validUntil: "2027-12-31" };
  expect(
    [YEARLY, ROLLING].map((rules) => isRenewalDue(member, rules, "2027-11-01")),
  ).toEqual([true, false]);
});

const date = fc
  .integer({ min: 0, max: 5000 })
  .map((days) => addDays("2020-01-01", days));
const months = fc.integer({ min: 1, max: 120 });
const day = fc.oneof(
  fc.constantFrom("12-31", "02-28", "02-29", "01-01"),
  date.map((each) => each.slice(5)),
);
const rulesWith = (termEnd: fc.Arbitrary<string | null>) =>
  fc.record({
    termMonths: fc.option(months),
    termEnd,
    lateJoinMonths: fc.integer({ min: 0, max: 11 }),
  });

test("no renewal shortens a membership, and one by months lengthens it", () => {
  const choice = fc.oneof(
    fc.constant({}),
    fc.record({ months }),
    fc.record({ validUntil: fc.option(date) }),
  );
  fc.assert(
    fc.property(
      fc.option(date),
      rulesWith(fc.option(day, { freq: 2 })),
      date,
      choice,
      (validUntil, rules, today, chosen) => {
        const end = grantedUntil(
          { status: "active", validUntil },
          rules,
          today,
          chosen,
        );
        expect(isShorter(end, validUntil)).toBe(false);
        if (validUntil && !("validUntil" in chosen))
          expect(isShorter(validUntil, end)).toBe(true);
      },
    ),
    { seed: 13, numRuns: 1000 },
  );
});

test("with a fixed day every term ends on it, and none has passed", () => {
  const member = fc.oneof(
    fc.constant({ status: "pending" as const, validUntil: null }),
    fc.record({ status: fc.constant("active" as const), validUntil: date }),
  );
  fc.assert(
    fc.property(
      member,
      rulesWith(day),
      date,
      fc.option(months, { nil: undefined }),
      (membership, rules, today, chosen) => {
        const end = grantedUntil(membership, rules, today, { months: chosen })!;
        const exists = calendarDate.safeParse(
          `${end.slice(0, 4)}-${rules.termEnd}`,
        ).success;
        expect(end.slice(5)).toBe(exists ? rules.termEnd : "02-28");
        expect(end >= today).toBe(true);
      },
    ),
    { seed: 13, numRuns: 1000 },
  );
});
