import { sql, type SQL } from "drizzle-orm";
import {
  checkReading,
  type Jump,
  type ReadingEntry,
} from "@/core/garage/odometer";
import { database } from "../../client";

export interface OdometerEntry extends Omit<ReadingEntry, "was"> {
  /** Of the reading, or of the record that it follows from. */
  id: string;
  vehicleId: string;
}

type Place = "was" | "before" | "sameDay" | "after";

/** Applies `checkReading` to what is stored, in one trip to the database. */
export async function checkOdometer(
  entry: OdometerEntry,
  db = database(),
): Promise<Jump | null> {
  const { id, vehicleId, date } = entry;
  const others = sql`vehicleId = ${vehicleId} and id <> ${id}`;
  const part = (place: Place, where: SQL) =>
    sql`select ${place}, * from (select date, km, id, source from odometerReadings where ${where})`;

  // A plus keeps a column's index out of the plan. For a recent date, the highest earlier
  // reading is at the top of the km index, and the date index has little that is later.
  const rows = await db.values<[Place, string, number, string, string]>(
    sql.join(
      [
        part("was", sql`id = ${id}`),
        part(
          "before",
          sql`${others} and +date < ${date} order by km desc limit 1`,
        ),
        part("sameDay", sql`${others} and date = ${date}`),
        part("after", sql`${others} and date > ${date} order by +km limit 1`),
      ],
      sql` union all `,
    ),
  );
  const at = (wanted: Place) =>
    rows
      .filter(([place]) => place === wanted)
      .map(([, date, km, id, source]) => ({ date, km, id, source, vehicleId }));
  return checkReading(
    { ...entry, was: at("was")[0] },
    {
      highestBefore: at("before")[0],
      sameDay: at("sameDay"),
      lowestAfter: at("after")[0],
    },
  );
}
