import { expect, test } from "vitest";
import { DAY_MS, MINUTE_MS } from "./dates";
import { reconcile } from "./notifications";

const NOW = Date.UTC(2027, 0, 1);
const onDay = (day, changes = {}) => ({
  id: `day ${day}`,
  at: NOW + day * DAY_MS,
  title: "",
  body: "",
  path: "/",
  ...changes,
});

test("schedules the soonest 60 that are still to come", () => {
  const planned = Array.from({ length: 100 }, (_, index) => onDay(90 - index));
  expect(reconcile([onDay(61)], planned, NOW)).toEqual({
    cancel: ["day 61"],
    schedule: Array.from({ length: 60 }, (_, index) => onDay(index + 1)),
  });
});

test("touches only what differs", () => {
  const reworded = onDay(2, { body: "new" });
  expect(
    reconcile([onDay(1), onDay(2), onDay(3)], [onDay(1), reworded], NOW),
  ).toEqual({
    cancel: ["day 3"],
    schedule: [reworded],
  });
});

test("leaves a notification that the system is late in showing", () => {
  expect(reconcile([onDay(0)], [onDay(0)], NOW + 5 * MINUTE_MS)).toEqual({
    cancel: [],
    schedule: [],
  });
});
