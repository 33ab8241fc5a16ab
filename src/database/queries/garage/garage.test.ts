import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { addDays, localDate } from "@/core/dates";
import { documentsOf } from "@/core/garage/documents";
import { readingOfExpense, readingOfTrip } from "@/core/sync/derived";
import { anExpense, aTrip, aVehicle } from "@/core/sync/testing/samples";
import { database } from "../../client";
import { deleteRecord, saveRecord, writeRecords } from "../../records";
import { expenses } from "../../schema";
import { openTestDatabase } from "../../testing/database";
import {
  addOilRule,
  aReading,
  current,
  log,
  logService,
  oilChange,
  reminder,
  TODAY,
  vehicle,
  vehicleId,
} from "../../testing/garage";
import { readSettings } from "../settings";
import { dateOfReaching, readReadings, readServices } from "./history";
import { checkOdometer } from "./odometerCheck";
import { readRules, readVehicles } from "./overview";
import { editVehicle, markPaid, saveSettings, saveVehicle } from "./writes";

const backwards = { message: "Odometer cannot go backwards." };

let file;

beforeEach(async () => {
  file = await openTestDatabase();
  await saveVehicle(vehicle);
});
afterEach(() => vi.unstubAllEnvs());

const jumpTo = (date, km, source = "manual") =>
  checkOdometer({ ...aReading(date, km), source });
const allExpenses = () => database().select().from(expenses);

describe("a vehicle", () => {
  test("keeps its plate to itself, however it is typed", async () => {
    for (const plate of ["B1234 xyz", "B-1234-XYZ"])
      await expect(saveVehicle(aVehicle({ plate }))).rejects.toMatchObject({
        code: "plateTaken",
      });
    await saveVehicle({ ...vehicle, color: "Red" });
    expect(await readVehicles()).toMatchObject([
      { plate: "B1234XYZ", color: "Red" },
    ]);
  });

  test("takes its records with it, and frees its plate", async () => {
    await logService(oilChange(TODAY, 500), [
      { component: "Oil", intervalKm: 3000 },
    ]);
    await deleteRecord("vehicle", vehicleId);
    await saveVehicle(aVehicle({ plate: "B1234XYZ" }), {
      id: randomUUID(),
      date: TODAY,
      km: 7,
    });
    expect(await readVehicles()).toMatchObject([{ currentOdometer: 7 }]);
    expect([await readRules(), await allExpenses()]).toEqual([[], []]);
  });

  test("that is sold has nothing due and frees its plate, and keeps its history", async () => {
    await editVehicle(vehicleId, { taxDueDate: TODAY });
    await logService(oilChange(TODAY, 500), [
      { component: "Oil", intervalKm: 3000 },
    ]);
    await editVehicle(vehicleId, { soldOn: TODAY });
    expect([await reminder(), documentsOf(await current(), TODAY)]).toEqual([
      undefined,
      [],
    ]);
    expect(await allExpenses()).toHaveLength(1);

    const next = aVehicle({ plate: "B1234XYZ" });
    await saveVehicle(next);
    const undo = () => editVehicle(vehicleId, { soldOn: null });
    await expect(undo()).rejects.toMatchObject({ code: "plateTaken" });
    await editVehicle(next.id, { plate: "B1A" });
    await undo();
    expect((await reminder()).dueKm).toBe(3500);
  });

  test("tax paid early keeps its anniversary, also when tapped twice", async () => {
    await saveVehicle({ ...vehicle, taxDueDate: "2027-03-10" });
    await Promise.all(
      [1, 2].map(() => markPaid(vehicleId, "tax", "2027-03-10", "2027-03-02")),
    );
    expect((await current()).taxDueDate).toBe("2028-03-10");
  });
});

describe("the odometer", () => {
  test("refuses a lower reading on the same day", async () => {
    await log(TODAY, 12_000);
    await expect(log(TODAY, 11_500)).rejects.toMatchObject(backwards);
  });

  test("a refusal names the reading in the way", async () => {
    const service = oilChange("2027-03-01", 12_000);
    await logService(service);
    const params = {
      id: service.id,
      vehicleId,
      source: "service",
      date: "2027-03-01",
      km: 12_000,
    };
    await expect(log(TODAY, 11_500)).rejects.toMatchObject({ params });
    await expect(log("2027-02-01", 12_500)).rejects.toMatchObject({ params });
  });

  test("a service far below the readings of its own day, or the next, is asked about", async () => {
    await log(TODAY, 12_000);
    for (const date of [TODAY, "2027-03-09"])
      expect(await jumpTo(date, 1260, "service")).toEqual({
        km: -10_740,
        since: TODAY,
      });
    expect(await jumpTo("2025-03-09", 1260, "service")).toBeNull();
  });

  test("an expense adds its reading if asked to, under the same checks", async () => {
    await log("2027-03-09", 41_200);
    await addOilRule({ lastDoneKm: 41_000 });
    const fuel = anExpense(vehicleId, { date: TODAY, odometer: 52_000 });
    await saveRecord("expense", fuel);
    expect((await reminder()).status).toBe("ok");

    fuel.addsReading = true;
    expect(await checkOdometer(readingOfExpense(fuel))).toMatchObject({
      km: 10_800,
    });
    await saveRecord("expense", fuel);
    expect((await reminder()).status).toBe("overdue");
    await deleteRecord("expense", fuel.id);
    expect((await current()).currentOdometer).toBe(41_200);
  });

  test("a trip's start gets the checks of any reading", async () => {
    await log("2027-03-09", 12_030);
    const check = (startOdometer) =>
      checkOdometer(
        readingOfTrip(aTrip(vehicleId, { date: TODAY, startOdometer })),
      );
    expect(await check(12_030)).toBeNull();
    expect(await check(120_300)).toMatchObject({ km: 108_272 });
    await expect(check(1203)).rejects.toMatchObject(backwards);
  });

  test("is dated by its highest reading, where two devices disagreed", async () => {
    await saveRecord("odometerReading", aReading("2027-03-08", 16_900));
    await saveRecord("odometerReading", aReading(TODAY, 16_200));
    expect(await current()).toMatchObject({
      currentOdometer: 16_900,
      readOn: "2027-03-08",
    });
  });

  test("a reading for a past day must fit between its neighbours", async () => {
    await log("2026-03-01", 12_000);
    await log("2026-05-01", 13_000);
    await expect(log("2026-04-01", 11_900)).rejects.toMatchObject(backwards);
    await expect(log("2026-04-01", 13_500)).rejects.toMatchObject(backwards);
    await log("2026-04-01", 12_500);
    expect((await current()).currentOdometer).toBe(13_000);
  });

  test("a slip of the finger asks first, and can be corrected", async () => {
    await log(TODAY, 12_000);
    await addOilRule({ lastDoneKm: 10_000 });
    expect(await jumpTo(TODAY, 126_000)).toEqual({ km: 114_000, since: TODAY });
    const id = randomUUID();
    await log(TODAY, 126_000, id);
    expect((await reminder()).status).toBe("overdue");
    await log(TODAY, 12_600, id);
    expect((await current()).currentOdometer).toBe(12_600);
    expect((await reminder()).status).toBe("dueSoon");
  });

  test("a jump is more than 1,500 km for each day", async () => {
    await log("2027-03-08", 12_000);
    expect(await jumpTo(TODAY, 15_000)).toBeNull();
    expect(await jumpTo(TODAY, 15_001)).toEqual({
      km: 3001,
      since: "2027-03-08",
    });
  });

  test("the morning's reading can be corrected after the evening's", async () => {
    const morning = randomUUID();
    await log("2027-03-09", 11_800);
    await log(TODAY, 12_000, morning);
    await log(TODAY, 12_600);
    await log(TODAY, 11_900, morning);
    await expect(log(TODAY, 11_700, morning)).rejects.toMatchObject(backwards);
  });

  test("usage follows the last three months", async () => {
    await log("2020-01-01", 0);
    await log(addDays(TODAY, -100), 50_000);
    await log(addDays(TODAY, -1), 50_500);
    await log(TODAY, 51_000);
    expect((await current()).usage).toEqual({
      kmPerDay: 10,
      latest: { date: TODAY, km: 51_000 },
    });
    expect(await dateOfReaching(vehicleId, 50_001)).toBe(addDays(TODAY, -1));
  });

  test("pages give each reading once, newest first, also among equals", async () => {
    const rows = Array.from({ length: 95 }, (_, at) =>
      aReading(addDays(TODAY, -Math.floor(at / 7)), 900 - Math.floor(at / 7)),
    );
    await writeRecords(rows.map((row) => ({ entity: "odometerReading", row })));
    const seen = [];
    for (let page = 0; page < 4; page++)
      seen.push(...(await readReadings(vehicleId, seen.at(-1), 40)));
    expect(seen.map(({ km }) => km)).toEqual(rows.map(({ km }) => km));
    expect(new Set(seen.map(({ id }) => id)).size).toBe(95);
  });
});

describe("a service", () => {
  test("is compared with other days only", async () => {
    await log("2027-03-09", 12_000);
    await log(TODAY, 12_650);
    await logService(oilChange(TODAY, 12_600));
    await expect(logService(oilChange(TODAY, 11_999))).rejects.toMatchObject(
      backwards,
    );
    await expect(
      logService(oilChange("2027-03-01", 12_001)),
    ).rejects.toMatchObject(backwards);
    expect(await readServices(vehicleId, null, 9)).toHaveLength(1);
  });

  test("restarts its reminder in either language, and deleting it undoes all of that", async () => {
    await logService(oilChange("2026-12-20", 10_000, { costIdr: 0 }));
    const february = oilChange("2027-02-06", 12_600);
    await logService(february, [
      { component: "ENGINE OIL", intervalKm: 3000, intervalMonths: 3 },
    ]);
    expect(await reminder()).toMatchObject({
      dueKm: 15_600,
      dueDate: "2027-05-06",
    });
    expect(await allExpenses()).toMatchObject([
      { amountIdr: 60_000, category: "service" },
    ]);

    await deleteRecord("service", february.id);
    expect((await reminder()).dueKm).toBe(13_000);
    expect((await current()).currentOdometer).toBe(10_000);
    expect(await allExpenses()).toEqual([]);
  });

  test("takes its expense and reading along when it is moved", async () => {
    const service = oilChange("2027-03-05", 12_600);
    await logService(service);
    await logService({ ...service, date: "2027-02-28" });
    expect(await allExpenses()).toMatchObject([{ date: "2027-02-28" }]);
    expect(await readReadings(vehicleId, null, 9)).toMatchObject([
      { date: "2027-02-28", source: "service" },
    ]);
  });

  test("that cost nothing has no expense", async () => {
    await logService(oilChange(TODAY, 1000, { costIdr: 0 }));
    expect(await allExpenses()).toEqual([]);
  });

  test.each([
    [false, 13_000],
    [true, 15_000],
  ])(
    "that only inspects, for a rule with inspection %s, leaves it due at %i",
    async (inspection, dueKm) => {
      await addOilRule({ lastDoneKm: 10_000, inspection });
      await logService(oilChange(TODAY, 12_000, { action: "inspect" }), [
        { component: "Oil", intervalKm: 3000, inspection: true },
      ]);
      expect((await reminder()).dueKm).toBe(dueKm);
    },
  );
});

test("an expense at 06:30 on 1 March in Jakarta counts in March anywhere", async () => {
  vi.stubEnv("TZ", "Asia/Jakarta");
  const date = localDate(Date.parse("2027-03-01T06:30:00+07:00"));
  await saveRecord("expense", anExpense(vehicleId, { date }));
  vi.stubEnv("TZ", "America/Los_Angeles");
  expect(await allExpenses()).toMatchObject([{ date: "2027-03-01" }]);
});

test("one setting changes without the other", async () => {
  await saveSettings({ units: "mi" });
  await saveSettings({ leadDays: 7 });
  expect(await readSettings()).toEqual({ units: "mi", leadDays: 7 });
});

test("no read of the garage walks a vehicle's history", async () => {
  const prepare = vi.spyOn(file, "prepare");
  const after = { id: "", date: TODAY, km: 1, odometer: 1 };
  await Promise.all([
    readVehicles(),
    readRules(),
    readReadings(vehicleId, after, 40),
    readServices(vehicleId, after, 40),
    jumpTo(TODAY, 1),
  ]);
  const steps = [...prepare.mock.calls].flatMap(([sql]) =>
    file
      .prepare(`explain query plan ${sql}`)
      .all(sql.match(/\?/g)?.map(() => null) ?? [])
      .map(({ detail }) => detail),
  );
  expect(steps).toContainEqual(expect.stringContaining("itemsByComponent"));
  expect(
    steps.filter((step) => /^SCAN (odometerReadings|services|item)/.test(step)),
  ).toEqual([]);
});
