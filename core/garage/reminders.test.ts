import { describe, expect, test } from "vitest";
import {
  componentKey,
  componentLabel,
  PRESET_IDS,
  presetName,
  presetOf,
} from "./components";
import { usageBetween } from "./odometer";
import { reminderOf, worstStatus } from "./reminders";

const oil = { component: "Oil", intervalKm: 3000, inspection: false };
const now = {
  today: "2027-02-10",
  currentKm: 12_000,
  leadDays: 14,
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

  test("last done at 0 km has a due point; never done has none", () => {
    expect(reminderOf({ ...oil, lastDoneKm: 0 }, null, now).dueKm).toBe(3000);
    expect(reminderOf(oil, null, now)).toMatchObject({
      dueKm: null,
      used: 0,
    });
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
