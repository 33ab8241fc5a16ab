import { expect, test } from "vitest";
import { decisionsBetween } from "./inbox";

const inboxWith = (standing) => ({
  communities: [],
  going: [],
  standings: standing
    ? [
        {
          communityId: "club",
          name: "Club",
          open: false,
          status: "active",
          renewal: null,
          validUntil: "2031-01-01",
          ...standing,
        },
      ]
    : [],
});

test.each([
  [{ status: "pending" }, {}, "approved"],
  [{ status: "pending" }, { open: true }, "approved"],
  [null, {}, "approved"],
  [null, { open: true }, undefined],
  [null, { status: "pending" }, undefined],
  [{ status: "pending" }, { status: "rejected" }, "rejected"],
  [{ status: "rejected" }, { status: "rejected" }, undefined],
  [{}, { status: "suspended" }, "suspended"],
  [{ status: "suspended" }, {}, "restored"],
  [{}, { status: "removed" }, "removed"],
  [{}, { status: "banned" }, "removed"],
  [{ status: "banned" }, { status: "removed" }, undefined],
  [{}, { validUntil: "2032-01-01" }, "renewed"],
  [{}, { validUntil: null }, "renewed"],
  [{}, { validUntil: "2030-01-01" }, undefined],
  [{}, { renewal: "requested" }, undefined],
  [{ renewal: "requested" }, { renewal: "declined" }, "renewalDeclined"],
  [{ renewal: "declined" }, { renewal: "declined" }, undefined],
  [{}, null, undefined],
])("from %j to %j is %s", (before, after, expected) => {
  const [found] = decisionsBetween(inboxWith(before), inboxWith(after));
  expect(found?.decision).toBe(expected);
});
