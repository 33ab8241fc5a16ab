import { signInOnDevice } from "@/src/testing/device";
import { randomUUID } from "node:crypto";
import { router } from "expo-router";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { aVehicle } from "@/core/sync/testing/samples";
import { markPaid, saveVehicle } from "@/src/database/queries/garage/writes";
import { saveRule } from "@/src/database/queries/garage/ruleWrites";
import { deleteRecord, saveRecord } from "@/src/database/records";
import { notifier } from "@/src/platform/notifier";
import { usePreferences } from "@/store/preferences";
import { watchSession } from "../session/watch";
import { start } from "./index";
import { reconcileReminders } from "./reconcile";

const phone = vi.hoisted(() => ({
  access: "granted",
  scheduled: new Map(),
  tap: undefined,
}));

vi.mock("expo-router", () => ({ router: { push: vi.fn() } }));
Object.assign(notifier, {
  access: async () => phone.access,
  scheduled: async () => [...phone.scheduled.values()],
  schedule: async (id, at, title, body, path) =>
    phone.scheduled.set(id, { id, at, title, body, path }),
  cancel: async (id) => phone.scheduled.delete(id),
  onOpen: (listener) => ((phone.tap = listener), () => {}),
});
watchSession();

const TODAY = "2027-03-01";
let vehicle;
let stop;

async function scheduled() {
  await vi.runOnlyPendingTimersAsync();
  await vi.dynamicImportSettled();
  return [...phone.scheduled.values()].map(
    ({ at, body }) => `${new Date(at).toISOString().slice(0, 16)} ${body}`,
  );
}

beforeEach(async () => {
  vi.stubEnv("TZ", "Asia/Jakarta");
  vi.useFakeTimers({ now: Date.parse(`${TODAY}T12:00:00+07:00`) });
  phone.access = "granted";
  phone.scheduled.clear();
  usePreferences.setState({ language: "en" });
  const session = await signInOnDevice({ user: { id: randomUUID() } });
  vehicle = aVehicle({ taxDueDate: "2027-03-10" });
  await saveVehicle(vehicle);
  stop = start(session);
});
afterEach(() => {
  stop();
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test("notifications follow the due date, the language and the vehicle's deletion", async () => {
  expect(await scheduled()).toEqual([
    "2027-03-03T02:00 The annual tax (PKB) is due in 7 days.",
    "2027-03-10T02:00 The annual tax (PKB) is due today.",
  ]);
  await markPaid(vehicle.id, "tax", "2027-03-10", TODAY);
  expect((await scheduled()).map((line) => line.slice(0, 10))).toEqual([
    "2028-02-09",
    "2028-03-03",
    "2028-03-10",
  ]);
  usePreferences.setState({ language: "id" });
  expect(await scheduled()).toContain(
    "2028-03-10T02:00 Pajak tahunan (PKB) jatuh tempo hari ini.",
  );
  await deleteRecord("vehicle", vehicle.id);
  expect(await scheduled()).toEqual([]);
});

test("a reading that brings a service near is announced the next morning, and a tap opens it", async () => {
  const vehicleId = vehicle.id;
  await saveRule(
    { vehicleId, component: "Oli", intervalKm: 3000, lastDoneKm: 10_000 },
    TODAY,
  );
  await saveRecord("odometerReading", {
    id: randomUUID(),
    vehicleId,
    date: TODAY,
    km: 12_600,
  });
  expect(await scheduled()).toContain("2027-03-02T02:00 Engine oil: due soon.");
  phone.tap([...phone.scheduled.values()][0].path);
  expect(router.push).toHaveBeenCalledWith(`/vehicle/${vehicleId}/maintenance`);
});

test("nothing is scheduled until it is allowed", async () => {
  phone.access = "askable";
  expect(await scheduled()).toEqual([]);
  phone.access = "granted";
  await reconcileReminders();
  expect(phone.scheduled.size).toBe(2);
});
