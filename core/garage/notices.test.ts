import { afterEach, expect, test, vi } from "vitest";
import { localDate } from "../dates";
import { planVehicleNotifications } from "./notices";
import { reminderOf } from "./reminders";

const words = {
  document: (kind, days) => `${kind} ${days}`,
  service: (component, { kind }) => `${component} ${kind}`,
};
const vehicle = { id: "v", title: "Vario", usage: null, reminders: [] };
const plan = (changes) =>
  planVehicleNotifications({ ...vehicle, ...changes }, 14, words);
const byDay = (changes) =>
  Object.fromEntries(
    plan(changes).map(({ at, body }) => [localDate(at), body]),
  );
const reminder = (rule, state = {}) =>
  reminderOf(rule, null, {
    today: "2027-02-10",
    currentKm: 12_000,
    leadDays: 14,
    usage: null,
    ...state,
  });

afterEach(() => vi.unstubAllEnvs());

test("a document is announced at 09:00 on the phone's clock, 30, 7 and 0 days ahead", () => {
  vi.stubEnv("TZ", "Asia/Makassar");
  expect(
    plan({ taxDueDate: "2027-03-10" }).map(({ at, body, path }) => [
      new Date(at).toISOString(),
      body,
      path,
    ]),
  ).toEqual([
    ["2027-02-08T01:00:00.000Z", "tax 30", "/vehicle/v"],
    ["2027-03-03T01:00:00.000Z", "tax 7", "/vehicle/v"],
    ["2027-03-10T01:00:00.000Z", "tax 0", "/vehicle/v"],
  ]);
});

test("services that fall due together share one notification", () => {
  const rule = { intervalMonths: 3, lastDoneDate: "2027-02-06" };
  const reminders = ["Oil", "Filter"].map((component) =>
    reminder({ ...rule, component }),
  );
  expect(byDay({ reminders })).toEqual({
    "2027-04-22": "Filter inDays\nOil inDays",
    "2027-05-06": "Filter today\nOil today",
  });
});

test("a distance is announced from usage, and the morning after it is reached", () => {
  const oil = { component: "Oil", intervalKm: 3000, lastDoneKm: 10_000 };
  const usage = { kmPerDay: 50, latest: { date: "2027-02-10", km: 12_000 } };
  expect(byDay({ usage, reminders: [reminder(oil, { usage })] })).toEqual({
    "2027-02-20": "Oil likelyNear",
    "2027-03-02": "Oil likelyDue",
  });
  const reached = (currentKm) => ({
    reminders: [{ ...reminder(oil, { currentKm }), reachedOn: "2027-02-10" }],
  });
  expect(byDay(reached(12_600))).toEqual({ "2027-02-11": "Oil near" });
  expect(byDay(reached(13_100))).toEqual({ "2027-02-11": "Oil passed" });
});
