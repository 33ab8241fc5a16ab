import { vehicleLabel } from "@/core/garage/vehicle";
import type { Entity } from "@/core/records";
import { expenseOfService } from "@/core/sync/derived";
import { gpxParts } from "@/core/trips/gpx";
import type { Database } from "../database/types";
import { collect, readReadings, readRecords } from "../sync/read";
import { pictures, sheet, type ExportFile } from "./sheet";

const gpxPath = (tripId: string) => `trips/${tripId}.gpx`;

export async function tripFiles(
  db: Database,
  ownerId: string,
): Promise<ExportFile[]> {
  const trips = db
    .selectFrom("syncRecords")
    .where("ownerId", "=", ownerId)
    .where("entity", "=", "trip")
    .where("size", ">", 0);
  return (await trips.select("id").execute()).map(({ id }) => ({
    name: gpxPath(id),
    async *content() {
      const trip = await trips
        .select("content")
        .where("id", "=", id)
        .executeTakeFirst();
      if (trip?.content) yield* gpxParts(JSON.parse(trip.content));
    },
  }));
}

export async function garageSheets(
  db: Database,
  ownerId: string,
): Promise<ExportFile[]> {
  const all = <E extends Entity>(entity: E) => readRecords(db, ownerId, entity);
  const vehicles = await collect(all("vehicle"));
  const labels = new Map(vehicles.map((each) => [each.id, vehicleLabel(each)]));
  const common = (record: {
    vehicleId?: string | null;
    receiptUrl?: string | null;
    photoUrls?: string[];
  }) => ({
    vehicle: labels.get(record.vehicleId ?? ""),
    receipt: pictures(record.receiptUrl),
    photos: pictures(...(record.photoUrls ?? [])),
  });

  /** With those of services, so that they add up to what Costs shows. */
  async function* expenses() {
    yield* all("expense");
    for await (const service of all("service")) {
      const expense = expenseOfService(service);
      if (expense) yield expense;
    }
  }

  return [
    sheet(
      "vehicles",
      () => all("vehicle"),
      common,
      "plate,type,make,model,year,color,fuel,vin,engineNo,taxDueDate,stnkExpiryDate,soldOn,photos,id",
    ),
    sheet(
      "odometer",
      () => readReadings(db, ownerId),
      common,
      "vehicle,date,km,source,vehicleId",
    ),
    sheet(
      "services",
      () => all("service"),
      (service) =>
        service.items.map((item) => ({
          ...common(service),
          ...item,
          serviceId: service.id,
        })),
      "vehicle,date,odometer,component,action,costIdr,workshop,notes,receipt,serviceId,vehicleId",
    ),
    sheet(
      "reminders",
      () => all("reminderRule"),
      common,
      "vehicle,component,intervalKm,intervalMonths,lastDoneDate,lastDoneKm,inspection,addedOn,vehicleId",
    ),
    sheet(
      "expenses",
      expenses,
      common,
      "vehicle,date,category,amountIdr,odometer,note,receipt,vehicleId",
    ),
    sheet(
      "budgets",
      () => all("budget"),
      common,
      "vehicle,month,category,limitIdr,vehicleId",
    ),
    sheet(
      "trips",
      () => all("trip"),
      (trip) => ({ ...common(trip), route: gpxPath(trip.id) }),
      "vehicle,title,startedAt,endedAt,distanceM,durationS,movingS,startOdometer,notes,photos,route,vehicleId",
    ),
  ];
}
