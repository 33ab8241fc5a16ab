import { dateInZone } from "../dates";
import { MAX_KM, type RecordOf } from "../records";

// A service's expense, and the reading of a service, an expense or a trip, never sync. Each
// device works them out from their record, under that record's id, so they cannot drift from it.

type Service = RecordOf<"service">;
type Trip = RecordOf<"trip">;

export type ReadingSource = RecordOf<"odometerReading">["source"] | "expense";
export type VehicleReading = Omit<RecordOf<"odometerReading">, "source">;
export type Reading = VehicleReading & { source: ReadingSource };

export const serviceTotal = ({ items }: Pick<Service, "items">): number =>
  items.reduce((sum, item) => sum + item.costIdr, 0);

export function expenseOfService(service: Service): RecordOf<"expense"> | null {
  const amountIdr = serviceTotal(service);
  if (amountIdr === 0) return null;
  const { id, vehicleId, date, odometer, workshop, receiptUrl } = service;
  return {
    id,
    vehicleId,
    date,
    category: "service",
    amountIdr,
    odometer,
    note: workshop,
    receiptUrl,
  };
}

export const readingOfService = (service: Service): Reading => ({
  id: service.id,
  vehicleId: service.vehicleId,
  date: service.date,
  km: service.odometer,
  source: "service",
});

export function readingOfExpense(expense: RecordOf<"expense">): Reading | null {
  const { id, vehicleId, date, odometer: km } = expense;
  return expense.addsReading && km != null
    ? { id, vehicleId, date, km, source: "expense" }
    : null;
}

/** The metres by which a trip's reading falls short of where the trip ended. */
export function metresLeftOver(trip: Pick<Trip, "distanceM" | "carriedM">) {
  const metres = trip.distanceM + (trip.carriedM ?? 0);
  return metres - Math.round(metres / 1000) * 1000;
}

export type TripMeasures = Pick<
  Trip,
  "id" | "date" | "endedAt" | "carriedM" | "distanceM"
>;

export function readingOfTrip(
  trip: TripMeasures & Pick<Trip, "vehicleId" | "startOdometer">,
): Reading | null {
  if (!trip.vehicleId || trip.startOdometer == null) return null;
  const km = Math.round((trip.distanceM + (trip.carriedM ?? 0)) / 1000);
  return {
    id: trip.id,
    vehicleId: trip.vehicleId,
    date: trip.date ?? trip.endedAt.slice(0, 10),
    km: Math.min(MAX_KM, trip.startOdometer + km),
    source: "trip",
  };
}

/** A rule that does not say when it was added counts from when it was written. */
export const withAddedOn = (
  rule: RecordOf<"reminderRule"> & { updatedAt: number },
) => ({
  ...rule,
  undated: !rule.addedOn,
  addedOn: rule.addedOn ?? dateInZone(rule.updatedAt, "Asia/Jakarta"),
});
