import { expect, test } from "vitest";
import { expiryReminders } from "./reminders";

const member = {
  status: "active",
  validUntil: "2027-03-31",
  renewal: null,
} as const;

test("a member is reminded 30 and 7 days before the end", () => {
  expect(expiryReminders(member)).toMatchObject([
    { date: "2027-03-01", daysLeft: 30 },
    { date: "2027-03-24", daysLeft: 7 },
  ]);
});

test.each([
  { validUntil: null },
  { renewal: "requested" },
  { status: "removed" },
  { status: "suspended" },
] as const)("but not with %o", (change) => {
  expect(expiryReminders({ ...member, ...change })).toEqual([]);
});
