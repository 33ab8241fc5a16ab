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
  const thumb = row?.file && (await store.get(storeKeys(row.file).thumb));
  return thumb ? toPortrait(thumb) : null;
}
