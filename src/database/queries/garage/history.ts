import { and, desc, eq, gte, sql } from "drizzle-orm";
import { database } from "../../client";
import { odometerReadings, services } from "../../schema";

export type ReadingRow = typeof odometerReadings.$inferSelect;
export type ServiceRow = typeof services.$inferSelect;

// Both lists are newest first. A page starts from a key, so the last costs what the first does.

export const readReadings = (
  vehicleId: string,
  after: ReadingRow | null,
  limit: number,
): Promise<ReadingRow[]> => {
  const { date, km, id } = odometerReadings;
  return database()
    .select()
    .from(odometerReadings)
    .where(
      and(
        eq(odometerReadings.vehicleId, vehicleId),
        after
          ? sql`${[date, km, id]} < ${[after.date, after.km, after.id]}`
          : undefined,
      ),
    )
    .orderBy(desc(date), desc(km), desc(id))
    .limit(limit);
};

export const readServices = (
  vehicleId: string,
  after: ServiceRow | null,
  limit: number,
): Promise<ServiceRow[]> => {
  const { date, odometer, id } = services;
  return database()
    .select()
    .from(services)
    .where(
      and(
        eq(services.vehicleId, vehicleId),
        after
          ? sql`${[date, odometer, id]} < ${[after.date, after.odometer, after.id]}`
          : undefined,
      ),
    )
    .orderBy(desc(date), desc(odometer), desc(id))
    .limit(limit);
};

export async function readService(id: string): Promise<ServiceRow | null> {
  const [service] = await database()
    .select()
    .from(services)
    .where(eq(services.id, id));
  return service ?? null;
}

export async function readReading(id: string): Promise<ReadingRow | null> {
  const [reading] = await database()
    .select()
    .from(odometerReadings)
    .where(eq(odometerReadings.id, id));
  return reading ?? null;
}

/** The date of the first reading of at least `km`. */
export async function dateOfReaching(
  vehicleId: string,
  km: number,
  db = database(),
): Promise<string | undefined> {
  const [reading] = await db
    .select({ date: odometerReadings.date })
    .from(odometerReadings)
    .where(
      and(
        eq(odometerReadings.vehicleId, vehicleId),
        gte(odometerReadings.km, km),
      ),
    )
    .orderBy(odometerReadings.km)
    .limit(1);
  return reading?.date;
}
