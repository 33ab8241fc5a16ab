import { and, eq, gte, lt } from "drizzle-orm";
import { database, transaction, type Database } from "./client";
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

export const writeCache = async (key: string, value: string): Promise<void> =>
  transaction((tx) => putCache(tx, key, value));

export async function removeCache(key: string): Promise<void> {
  await transaction((tx) => tx.delete(cache).where(eq(cache.key, key)));
}

export async function removeCacheByPrefix(prefix: string): Promise<void> {
  await transaction((tx) =>
    tx
      .delete(cache)
      .where(and(gte(cache.key, prefix), lt(cache.key, `${prefix}\u{10FFFF}`))),
  );
}
