import { eq } from "drizzle-orm";
import { database, type Database } from "./client";
import { cache } from "./schema";

export async function readCache(
  key: string,
  db = database(),
): Promise<string | null> {
  const [row] = await db
    .select({ value: cache.value })
    .from(cache)
    .where(eq(cache.key, key));
  return row?.value ?? null;
}

export async function putCache(tx: Database, key: string, value: string) {
  await tx
    .insert(cache)
    .values({ key, value })
    .onConflictDoUpdate({ target: cache.key, set: { value } });
}
