import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { addDays } from "@/core/dates";
import { ruleId } from "@/core/sync/ids";
import {
  anExpense,
  aService,
  aTrip,
  aVehicle,
} from "@/core/sync/testing/samples";
import { readDeviceNotices } from "@/src/database/queries/garage/notices";
import { createDevice } from "@/src/services/sync/testing/device";
import { createTestServer } from "../testing/server";
import { readDueNotices } from "./due";

const server = await createTestServer();
afterAll(() => server.close());

const TODAY = "2027-03-10";
const vehicle = aVehicle({ taxDueDate: TODAY });
const vehicleId = vehicle.id;
const day = fc.nat(12).map((steps) => addDays(TODAY, -15 * steps));
const km = fc.nat(40).map((steps) => 10_000 + 150 * steps);
const item = (action) => [{ component: "oli", action, costIdr: 0 }];

const RECORDS = [
  (date, km) => ["odometerReading", { id: randomUUID(), vehicleId, date, km }],
  (date, odometer) => [
    "service",
    aService(vehicleId, { date, odometer, items: item("replace") }),
  ],
  (date, odometer) => [
    "service",
    aService(vehicleId, { date, odometer, items: item("inspect") }),
  ],
  (date, odometer) => [
    "expense",
    anExpense(vehicleId, { date, odometer, addsReading: true }),
  ],
  (date, startOdometer) => ["trip", aTrip(vehicleId, { date, startOdometer })],
];

test("the server works out the same notices as a device", async () => {
  const history = fc.array(fc.tuple(fc.constantFrom(...RECORDS), day, km));
  const oil = fc.record({
    intervalKm: fc.constant(3000),
    intervalMonths: fc.option(fc.constant(4)),
    lastDoneDate: fc.option(day, { freq: 2 }),
    lastDoneKm: fc.option(km, { freq: 2 }),
    addedOn: fc.option(day),
    inspection: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(history, oil, async (entries, rule) => {
      const owner = await server.signIn();
      const device = await createDevice(owner.call);
      const records = [
        ["vehicle", vehicle],
        [
          "reminderRule",
          {
            ...rule,
            id: ruleId(vehicleId, "Oil"),
            vehicleId,
            component: "Oil",
          },
        ],
        ...entries.map(([make, ...values]) => make(...values)),
      ];
      await device.write(...records.map(([entity, row]) => ({ entity, row })));
      await device.sync();
      const notices = await readDueNotices(
        server.context.db,
        owner.user.id,
        TODAY,
        "en",
      );
      expect(notices.length).toBeGreaterThanOrEqual(3);
      expect(notices).toEqual(
        await readDeviceNotices(device.connection.db, TODAY, "en"),
      );
    }),
    { seed: 1, numRuns: 60 },
  );
});
