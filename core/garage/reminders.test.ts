import { describe, expect, test } from "vitest";
import { fromUnits, toUnits } from "../units";
import {
  componentKey,
  componentLabel,
  PRESET_IDS,
  presetName,
  presetOf,
} from "./components";
import { usageBetween } from "./odometer";
import * as reminders from "./reminders";

const { worstStatus } = reminders;
const reminderOf = (rule, lastService, state) =>
  reminders.reminderOf(
    { addedOn: "2027-02-01", startKm: 11_500, ...rule, lastService },
    state,
  );

const oil = { component: "Oil", intervalKm: 3000, inspection: false };
const now = {
  today: "2027-02-10",
  currentKm: 12_000,
  leadDays: 14,
  units: "km",
  usage: null,
};

describe("a reminder", () => {
  test.each([
    [12_499, "ok"],
    [12_500, "dueSoon"],
    [13_000, "dueSoon"],
    [13_001, "overdue"],
  ])("due at 13,000 km is at %i %s", (currentKm, status) => {
    const rule = { ...oil, lastDoneKm: 10_000 };
    expect(reminderOf(rule, null, { ...now, currentKm })).toMatchObject({
      status,
      dueKm: 13_000,
      kmLeft: 13_000 - currentKm,
    });
  });

  test.each([
    ["2027-02-13", 14, "ok"],
    ["2027-02-14", 14, "dueSoon"],
    ["2027-02-14", 7, "ok"],
    ["2027-02-28", 0, "dueSoon"],
    ["2027-03-01", 14, "overdue"],
  ])(
    "done on 31 August, every 6 months, is on %s with %i lead days %s",
    (today, leadDays, status) => {
      const rule = {
        ...oil,
        intervalMonths: 6,
        lastDoneDate: "2026-08-31",
        lastDoneKm: 12_000,
      };
      expect(reminderOf(rule, null, { ...now, today, leadDays })).toMatchObject(
        {
          status,
          dueDate: "2027-02-28",
        },
      );
    },
  );

  test("counts from the later of its baseline and the last service", () => {
    const rule = {
      ...oil,
      intervalMonths: 3,
      lastDoneDate: "2026-12-01",
      lastDoneKm: 10_000,
    };
    expect(
      reminderOf(rule, { date: "2027-02-06", km: 12_600 }, now),
    ).toMatchObject({
      dueKm: 15_600,
      dueDate: "2027-05-06",
    });
    expect(
      reminderOf(rule, { date: "2026-09-01", km: 7000 }, now),
    ).toMatchObject({
      dueKm: 13_000,
      dueDate: "2027-03-01",
    });
  });

  test("last done at 0 km has a due point", () => {
    expect(reminderOf({ ...oil, lastDoneKm: 0 }, null, now).dueKm).toBe(3000);
  });

  test.each([
    ["neither half", {}, { dueKm: 14_500, dueDate: "2027-05-01" }],
    [
      "only the km",
      { lastDoneKm: 10_000 },
      { dueKm: 13_000, dueDate: "2027-05-01" },
    ],
    [
      "only the date",
      { lastDoneDate: "2027-01-05" },
      { dueKm: 14_500, dueDate: "2027-04-05" },
    ],
  ])(
    "with %s of its last service comes due, and leaves the rest unknown",
    (_, given, due) => {
      expect(
        reminderOf({ ...oil, intervalMonths: 3, ...given }, null, now),
      ).toMatchObject({
        lastDoneKm: null,
        lastDoneDate: null,
        ...given,
        ...due,
      });
    },
  );

  test("never pairs an entered km with the date of an older service", () => {
    const older = { date: "2026-09-01", km: 7000 };
    expect(
      reminderOf({ ...oil, lastDoneKm: 10_000 }, older, now),
    ).toMatchObject({ lastDoneKm: 10_000, lastDoneDate: null });
  });

  test("in miles is due exactly where the typed figures add up to", () => {
    const km = (miles) => fromUnits(miles, "mi");
    for (let done = 8000; done <= 8200; done++) {
      const rule = { intervalKm: km(3100), lastDoneKm: km(done) };
      const { dueKm, kmLeft, status } = reminderOf(rule, null, {
        ...now,
        units: "mi",
        currentKm: km(done + 3100),
      });
      expect([toUnits(dueKm, "mi"), kmLeft, status]).toEqual([
        done + 3100,
        0,
        "dueSoon",
      ]);
    }
  });

  test("estimates its date from usage, unless the calendar comes first", () => {
    const usage = usageBetween(
      { date: "2027-01-11", km: 10_500 },
      { date: "2027-02-10", km: 12_000 },
    );
    const rule = { ...oil, lastDoneKm: 10_000, lastDoneDate: "2027-01-01" };
    const estimate = (changes) =>
      reminderOf({ ...rule, ...changes }, null, { ...now, usage })
        .estimatedDate;
    expect(estimate({})).toBe("2027-03-02");
    expect(estimate({ intervalMonths: 2 })).toBeNull();
    expect(estimate({ lastDoneKm: 8000 })).toBeNull();
  });

  test("usage needs two weeks and some distance", () => {
    const latest = { date: "2027-02-10", km: 12_000 };
    expect(usageBetween({ date: "2027-01-28", km: 11_000 }, latest)).toBeNull();
    expect(usageBetween({ date: "2026-01-28", km: 12_000 }, latest)).toBeNull();
  });
});

test("a vehicle's status is the worst of its rules", () => {
  expect(worstStatus(["ok", "overdue", "dueSoon"])).toBe("overdue");
  expect(worstStatus(["ok", "dueSoon"])).toBe("dueSoon");
  expect(worstStatus([])).toBeNull();
});

test("components match in any case, and presets in any language", () => {
  expect(componentKey(" OLI  mesin")).toBe(componentKey("Engine oil"));
  expect(componentKey("Shock Depan")).toBe(componentKey("shock depan"));
  expect(componentKey("Oli gardan")).not.toBe(componentKey("Oli mesin"));
  expect(componentLabel("Spark plug", "id")).toBe("Busi");
  for (const id of PRESET_IDS)
    for (const language of ["en", "id"])
      expect(presetOf(presetName(id, language))).toBe(id);
});
