import { and, desc, eq, gt, lt, ne, sql, type SQL } from "drizzle-orm";
import {
  checkReading,
  type Jump,
  type ReadingEntry,
} from "@/core/garage/odometer";
import { database } from "../../client";
import { odometerReadings as readings } from "../../schema";

export interface OdometerEntry extends Omit<ReadingEntry, "was"> {
  /** Of the reading or its service, which share one. */
  id: string;
  vehicleId: string;
}

/** Applies `checkReading` to what is stored. */
export async function checkOdometer(
  entry: OdometerEntry,
  db = database(),
): Promise<Jump | null> {
  const { id, vehicleId, date } = entry;
  const select = (where?: SQL) =>
    db
      .select({ date: readings.date, km: readings.km })
      .from(readings)
      .where(where);
  const others = (when: SQL) =>
    select(and(eq(readings.vehicleId, vehicleId), ne(readings.id, id), when));

  const [was] = await select(eq(readings.id, id));
  // The plus sends SQLite down the km index, where the answer for a recent date comes first.
  const [highestBefore] = await others(lt(sql`+${readings.date}`, date))
    .orderBy(desc(readings.km))
    .limit(1);
  const sameDay = await others(eq(readings.date, date));
  // Here it sends it along the date index, which for today has nothing further.
  const [lowestAfter] = await others(gt(readings.date, date))
    .orderBy(sql`+${readings.km}`)
    .limit(1);
  return checkReading(
    { ...entry, was },
    { highestBefore, sameDay, lowestAfter },
  );
}
