import { asc, eq, isNotNull, sql } from "drizzle-orm";
import { database, transaction } from "../client";
import { expenses, mediaUploads, trips, vehicles, services } from "../schema";

export const listUploads = () =>
  database()
    .select()
    .from(mediaUploads)
    .orderBy(asc(mediaUploads.queuedAt), sql`rowid`);

export async function queueUpload(id: string): Promise<void> {
  await transaction((tx) =>
    tx
      .insert(mediaUploads)
      .values({ id, queuedAt: Date.now() })
      .onConflictDoNothing(),
  );
}

export async function removeUpload(id: string): Promise<void> {
  await transaction((tx) =>
    tx.delete(mediaUploads).where(eq(mediaUploads.id, id)),
  );
}

export async function refuseUpload(id: string, problem: string): Promise<void> {
  await transaction((tx) =>
    tx.update(mediaUploads).set({ problem }).where(eq(mediaUploads.id, id)),
  );
}

export async function clearUploadRefusals(): Promise<void> {
  await transaction((tx) => tx.update(mediaUploads).set({ problem: null }));
}

async function photosOf(table: typeof vehicles | typeof trips) {
  const rows = await database().select({ urls: table.photoUrls }).from(table);
  return rows.flatMap((row) => row.urls);
}

async function receiptsOf(table: typeof services | typeof expenses) {
  const rows = await database()
    .select({ url: table.receiptUrl })
    .from(table)
    .where(isNotNull(table.receiptUrl));
  return rows.flatMap((row) => row.url ?? []);
}

export const listVehiclePhotos = (): Promise<string[]> => photosOf(vehicles);

/** Every picture that one of the person's records shows. */
export const listRecordPhotos = async (): Promise<string[]> => [
  ...(await photosOf(vehicles)),
  ...(await photosOf(trips)),
  ...(await receiptsOf(services)),
  ...(await receiptsOf(expenses)),
];
