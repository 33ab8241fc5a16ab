import { randomUUID } from "node:crypto";
import type { RecordInput } from "../../records";

let plates = 1000;

export const aVehicle = (fields = {}): RecordInput<"vehicle"> => ({
  id: randomUUID(),
  type: "motorcycle",
  make: "Honda",
  model: "Vario 125",
  year: 2022,
  plate: `B${++plates}XYZ`,
  fuel: "petrol",
  ...fields,
});

export const anExpense = (
  vehicleId: string,
  fields = {},
): RecordInput<"expense"> => ({
  id: randomUUID(),
  vehicleId,
  date: "2026-03-01",
  category: "fuel",
  amountIdr: 50_000,
  ...fields,
});

export const aService = (
  vehicleId: string,
  fields = {},
): RecordInput<"service"> => ({
  id: randomUUID(),
  vehicleId,
  date: "2026-03-05",
  odometer: 12_600,
  items: [
    { component: "Engine oil", action: "replace", costIdr: 150_000 },
    { component: "Brake pads", action: "service", costIdr: 85_000 },
  ],
  ...fields,
});

export const aTrip = (
  vehicleId: string | null,
  fields = {},
  pointCount = 2,
): RecordInput<"trip"> => ({
  id: randomUUID(),
  vehicleId,
  title: "Puncak",
  startedAt: "2026-03-07T01:00:00.000Z",
  endedAt: "2026-03-07T01:30:00.000Z",
  distanceM: 2_040,
  durationS: 1800,
  movingS: 1500,
  startOdometer: 13_100,
  points: Array.from({ length: pointCount }, (_, at) => ({
    lat: -6.2 - at / 30_000,
    lng: 106.8 + at / 30_000,
    t: 1_772_845_200_000 + at * 1000,
  })),
  ...fields,
});
