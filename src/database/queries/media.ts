import { isNotNull } from "drizzle-orm";
import { database, type Reader } from "../client";
import { expenses, trips, vehicles, services } from "../schema";

async function photosOf(db: Reader, table: typeof vehicles | typeof trips) {
  const rows = await db.select({ urls: table.photoUrls }).from(table);
  return rows.flatMap((row) => row.urls);
}

async function receiptsOf(
  db: Reader,
  table: typeof services | typeof expenses,
) {
  const rows = await db
    .select({ url: table.receiptUrl })
    .from(table)
    .where(isNotNull(table.receiptUrl));
  return rows.flatMap((row) => row.url ?? []);
}

export const listVehiclePhotos = (db: Reader): Promise<string[]> =>
  photosOf(db, vehicles);

/** Every picture that one of the person's records shows. */
export const listRecordPhotos = async (db = database()): Promise<string[]> => [
  ...(await photosOf(db, vehicles)),
  ...(await photosOf(db, trips)),
  ...(await receiptsOf(db, services)),
  ...(await receiptsOf(db, expenses)),
];
