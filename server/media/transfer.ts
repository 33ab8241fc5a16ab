import { batches } from "../database/batches";
import type { Database } from "../database/types";
import { storeKeys, type MediaStore } from "./stores/store";

const AT_ONCE = 8;

/**
 * Copies the files of every picture in `db`. One whose file is in neither store is marked in `db` as
 * still to be uploaded, so that its owner's device sends it again.
 */
export async function copyPictures(
  db: Database,
  from: MediaStore,
  to: MediaStore,
  /** A cheaper way to put a file in place. It answers whether that worked. */
  reuse?: (key: string) => Promise<boolean>,
): Promise<{ copied: number; missing: number }> {
  const rows = await db.selectFrom("media").select("file").distinct().execute();
  const files = rows.flatMap((row) => row.file ?? []);
  const missing: string[] = [];

  async function copy(file: string): Promise<void> {
    const { full, thumb } = storeKeys(file);
    for (const key of [full, thumb]) {
      if (await reuse?.(key)) continue;
      const bytes = await from.get(key);
      if (bytes) await to.put(key, bytes);
      else if (!(await to.get(key))) return void missing.push(file);
    }
  }

  for (const batch of batches(files, AT_ONCE))
    await Promise.all(batch.map(copy));
  for (const batch of batches(missing)) {
    await db
      .updateTable("media")
      .set({ file: null, bytes: 0 })
      .where("file", "in", batch)
      .execute();
  }
  return { copied: files.length - missing.length, missing: missing.length };
}
