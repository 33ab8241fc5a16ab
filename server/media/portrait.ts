import { mediaIdOf } from "@/core/media/urls";
import type { Context } from "../context";
import { toPortrait } from "./pictures";
import { storeKeys } from "./stores/store";

/** Checks no rights: that is the caller's to do. Null until the picture is uploaded. */
export async function readPortrait(
  { db, store }: Context,
  url: string,
): Promise<Buffer | null> {
  const row = await db
    .selectFrom("media")
    .select("file")
    .where("id", "=", mediaIdOf(url))
    .executeTakeFirst();
  if (!row?.file) return null;
  const keys = storeKeys(row.file);
  const stored = await store.get(keys.portrait);
  if (stored) return stored;

  const thumb = await store.get(keys.thumb);
  if (!thumb) return null;
  const portrait = await toPortrait(thumb);
  // A card is checked even when the disk has no room for this.
  await store.put(keys.portrait, portrait).catch(() => {});
  return portrait;
}
