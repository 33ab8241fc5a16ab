import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { ruleId } from "@/core/sync/ids";
import { deleteRecord, saveRecord } from "../../records";
import { openTestDatabase } from "../../testing/database";
import {
  addOilRule,
  log,
  logService,
  oilChange,
  reminder,
  TODAY,
  vehicle,
  vehicleId,
} from "../../testing/garage";
import { readRules } from "./overview";
import { saveRule, takeSuggestions } from "./ruleWrites";
import { saveService, saveVehicle } from "./writes";

afterEach(() => vi.useRealTimers());
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ["Date"], now: new Date(`${TODAY}T03:00Z`) });
  await openTestDatabase();
  await saveVehicle(vehicle);
});

const oil = { vehicleId, component: "Engine oil", intervalKm: 3000 };
const takeOil = () =>
  takeSuggestions([{ suggested: oil, lastDone: {} }], TODAY);
const rename = (service, component) =>
  logService(
    { ...service, items: [{ ...service.items[0], component }] },
    [],
    service,
  );

test("a vehicle has one rule for a component, which can be renamed", async () => {
  await addOilRule({});
  await expect(addOilRule({ component: "oli mesin" })).rejects.toMatchObject({
    code: "ruleExists",
  });
  const [shown] = await readRules();
  await saveRule({ ...oil, component: "Fork oil" }, "2027-06-01", shown);
  expect(await readRules()).toMatchObject([
    { component: "Fork oil", addedOn: TODAY },
  ]);
});

test("a suggestion invents no service, so the real last one takes over", async () => {
  await log(TODAY, 20_000);
  await takeOil();
  expect(await reminder()).toMatchObject({
    status: "ok",
    fromKm: 20_000,
    lastDoneKm: null,
    lastDoneDate: null,
  });
  await logService(oilChange("2026-12-01", 16_500));
  expect(await reminder()).toMatchObject({
    status: "overdue",
    lastDoneKm: 16_500,
    dueKm: 19_500,
  });
});

test.each([TODAY, "2027-03-01"])(
  "a reminder follows the correction of a first reading of %s",
  async (date) => {
    const first = randomUUID();
    await log(date, 120_000, first);
    await takeSuggestions([{ suggested: oil, lastDone: {} }], date);
    await log(date, 12_000, first);
    await log(TODAY, 16_000);
    expect(await reminder()).toMatchObject({
      status: "overdue",
      dueKm: 15_000,
    });
  },
);

test("a reminder that was set beside an item follows the correction of its name", async () => {
  const service = oilChange("2027-01-10", 10_000, { component: "Engin oil" });
  await logService(service, [{ component: "Engin oil", intervalKm: 3000 }]);
  await rename(service, "Engine oil");
  expect(await readRules()).toMatchObject([
    { component: "Engine oil", intervalKm: 3000, lastService: { km: 10_000 } },
  ]);
});

test("a reminder of its own stays when an item that named it is corrected", async () => {
  await takeOil();
  const service = oilChange("2027-01-10", 10_000);
  await logService(service);
  await rename(service, "Gear oil");
  expect(await readRules()).toMatchObject([
    { component: "Engine oil", lastService: null },
  ]);
});

test("a reminder whose only service is deleted counts from when it was added", async () => {
  await log("2027-03-01", 12_000);
  const service = oilChange("2027-01-10", 10_000);
  await logService(service, [
    { component: "Oil", intervalKm: 3000, intervalMonths: 3 },
  ]);
  await deleteRecord("service", service.id);
  expect(await reminder()).toMatchObject({
    lastDoneKm: null,
    dueKm: 15_000,
    dueDate: "2027-06-10",
  });
});

describe("a reminder as release 0.1.0 saved it", () => {
  const pause = () => vi.advanceTimersByTime(1000);
  async function saveReleased(fields) {
    pause();
    await saveRecord("reminderRule", {
      ...oil,
      id: ruleId(vehicleId, oil.component),
      intervalMonths: 6,
      lastDoneDate: TODAY,
      lastDoneKm: 20_000,
      ...fields,
    });
    pause();
  }

  test.each([
    ["both halves", {}],
    [
      "the km of a rule with no months",
      { intervalMonths: null, lastDoneDate: null },
    ],
    ["only the date", { lastDoneKm: 16_500 }],
    ["only the km", { lastDoneDate: "2026-12-01" }],
  ])("yields to the real service, with %s filled in", async (_, fields) => {
    await log(TODAY, 20_000);
    await saveReleased(fields);
    await logService(oilChange("2026-12-01", 16_500));
    expect(await reminder()).toMatchObject({
      status: "overdue",
      lastDoneDate: "2026-12-01",
      dueKm: 19_500,
    });
  });

  test("counts from what was filled in, and editing it makes no service of that", async () => {
    await log(TODAY, 20_000);
    await saveReleased({});
    const counting = {
      lastDoneKm: null,
      lastDoneDate: null,
      fromKm: 20_000,
      fromDate: TODAY,
    };
    const { rule, ...before } = await reminder();
    expect(before).toMatchObject({ ...counting, dueKm: 23_000 });
    await saveRule({ ...rule, intervalKm: 2000 }, "2027-06-01", rule);
    expect(await reminder()).toMatchObject({ ...counting, dueKm: 22_000 });
  });

  test("yields to a service that also changes its interval", async () => {
    await log(TODAY, 20_000);
    await saveReleased({});
    const { rule: offered } = await reminder();
    await saveService(oilChange("2026-12-01", 16_500), {
      today: TODAY,
      reminders: [
        { component: oil.component, offered, intervals: { intervalKm: 2000 } },
      ],
    });
    expect(await reminder()).toMatchObject({ dueKm: 18_500 });
  });

  test("follows the correction of the reading that was filled in", async () => {
    await log(TODAY, 12_000);
    await saveReleased({ lastDoneKm: 120_000 });
    expect(await reminder()).toMatchObject({ dueKm: 15_000 });
  });

  test("keeps a last-done of an earlier day when older history is written up", async () => {
    await log(TODAY, 20_000);
    const entered = { lastDoneDate: "2027-02-01", lastDoneKm: 19_000 };
    await saveReleased(entered);
    await logService(oilChange("2026-12-01", 16_500));
    expect(await reminder()).toMatchObject(entered);
  });

  test("keeps a last-done that was entered over a service", async () => {
    await log(TODAY, 20_000);
    await logService(oilChange("2026-12-01", 16_500));
    await saveReleased({});
    expect(await reminder()).toMatchObject({ lastDoneKm: 20_000 });
  });
});
