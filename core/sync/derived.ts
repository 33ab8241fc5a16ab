import { MAX_KM, type RecordOf } from "../records";

// A service's expense and reading, and a trip's reading, never sync. Each device works
// them out from their record, under that record's id, so they cannot drift from it.

type Service = RecordOf<"service">;
type Reading = RecordOf<"odometerReading">;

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

export const endOdometer = (startOdometer: number, distanceM: number): number =>
  Math.min(MAX_KM, startOdometer + Math.round(distanceM / 1000));

export function readingOfTrip(trip: RecordOf<"trip">): Reading | null {
  if (!trip.vehicleId || trip.startOdometer == null) return null;
  return {
    id: trip.id,
    vehicleId: trip.vehicleId,
    date: trip.date ?? trip.endedAt.slice(0, 10),
    km: endOdometer(trip.startOdometer, trip.distanceM),
    source: "trip",
  };
}
