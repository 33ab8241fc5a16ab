import { expect, test } from "vitest";
import { vehicleNotices } from "./notices";
import { reminderOf } from "./reminders";

const vehicle = {
  id: "v",
  make: "Honda",
  model: "Vario",
  plate: "B1A",
  usage: null,
  reminders: [],
};
const plan = (changes, language = "en") =>
  vehicleNotices({ ...vehicle, ...changes }, 14, language);
const byDay = (...input) =>
  Object.fromEntries(plan(...input).map(({ date, body }) => [date, body]));
const reminder = (rule, state = {}) =>
  reminderOf(
    { addedOn: "2027-02-10", startKm: null, ...rule },
    {
      today: "2027-02-10",
      currentKm: 12_000,
      leadDays: 14,
      units: "km",
      usage: null,
      ...state,
    },
  );

test("a document is announced 30, 7 and 0 days ahead, until the vehicle is sold", () => {
  const taxDueDate = "2027-03-10";
  expect(byDay({ taxDueDate }, "id")).toEqual({
    "2027-02-08": "Pajak tahunan (PKB) jatuh tempo 30 hari lagi.",
    "2027-03-03": "Pajak tahunan (PKB) jatuh tempo 7 hari lagi.",
    "2027-03-10": "Pajak tahunan (PKB) jatuh tempo hari ini.",
  });
  expect(plan({ taxDueDate })[0]).toMatchObject({
    title: "B1A · Honda Vario",
    path: "/vehicle/v",
  });
  expect(plan({ taxDueDate, soldOn: "2027-01-01" })).toEqual([]);
});

test("services that fall due together share one notification", () => {
  const rule = { intervalMonths: 3, lastDoneDate: "2027-02-06" };
  const reminders = ["Oil", "Filter"].map((component) =>
    reminder({ ...rule, component }),
  );
  expect(byDay({ reminders })).toEqual({
    "2027-04-22": "Engine oil: due in 14 days.\nFilter: due in 14 days.",
    "2027-05-06": "Engine oil: due today.\nFilter: due today.",
  });
});

test("a distance is announced from usage, and the morning after it is reached", () => {
  const oil = { component: "Oil", intervalKm: 3000, lastDoneKm: 10_000 };
  const usage = { kmPerDay: 50, latest: { date: "2027-02-10", km: 12_000 } };
  expect(byDay({ usage, reminders: [reminder(oil, { usage })] })).toEqual({
    "2027-02-20": "Engine oil: probably due soon. Check the odometer.",
    "2027-03-02": "Engine oil: probably due by now. Check the odometer.",
  });
  const reached = (currentKm) => ({
    reminders: [{ ...reminder(oil, { currentKm }), reachedOn: "2027-02-10" }],
  });
  expect(byDay(reached(12_600))).toEqual({
    "2027-02-11": "Engine oil: due soon.",
  });
  expect(byDay(reached(13_100))).toEqual({
    "2027-02-11": "Engine oil: overdue.",
  });
});
