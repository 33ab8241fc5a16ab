import { expect, test } from "vitest";
import { dateInZone } from "../dates";
import {
  effectiveStatus,
  hasAccess,
  isExpiringSoon,
  outdatesCards,
} from "./status";

const member = {
  status: "active",
  role: "member",
  validUntil: "2027-03-31",
  name: "Ana",
  memberNo: "007",
} as const;

test("validity ends after the last day in the community's zone", () => {
  const at = (instant: string) =>
    effectiveStatus(member, dateInZone(Date.parse(instant), "Asia/Makassar"));
  expect(at("2027-03-31T15:59:59Z")).toBe("active");
  expect(at("2027-03-31T16:00:00Z")).toBe("expired");
});

test("an expired admin keeps access, and an expired member does not", () => {
  expect(hasAccess({ ...member, role: "admin" }, "2027-04-01")).toBe(true);
  expect(hasAccess(member, "2027-04-01")).toBe(false);
});

test("expiring soon means the last 30 days", () => {
  const days = ["2027-02-28", "2027-03-01", "2027-03-31", "2027-04-01"];
  expect(days.map((today) => isExpiringSoon(member, today))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test.each([
  [{ status: "suspended" }, true],
  [{ name: "Ani" }, true],
  [{ memberNo: "008" }, true],
  [{ validUntil: "2027-03-30" }, true],
  [{ validUntil: "2028-03-31" }, false],
  [{ validUntil: null }, false],
  [{ role: "admin" }, false],
] as const)("%o outdates cards: %s", (change, outdated) => {
  expect(outdatesCards(member, { ...member, ...change })).toBe(outdated);
});
