import { randomUUID } from "node:crypto";
import { MEGABYTE } from "@/core/media/limits";
import { mediaUrlOf } from "@/core/media/urls";
import { Problem } from "@/core/problems";
import { lockUser } from "../accounts/users";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { claimMedia } from "./holders";
import { isSmallPicture } from "./pictures";
import { storeKeys } from "./stores/store";
import { dropTrashEntry, trashFiles } from "./trash";

const ABANDONED_AFTER_MS = 60 * 60 * 1000;

async function needsFile(
  db: Database,
  id: string,
  ownerId: string,
): Promise<boolean> {
  const row = await db
    .selectFrom("media")
    .select(["ownerId", "file", "deleted"])
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) return true;
  if (row.ownerId !== ownerId) throw new Problem("foreignMedia");
  if (row.deleted) throw new Problem("notFound");
  return !row.file;
}

async function requireRoom(
  db: Database,
  ownerId: string,
  bytes: number,
  megabytes: number,
): Promise<void> {
  const { used } = await db
    .selectFrom("media")
    .select((eb) => eb.fn.sum<number | null>("bytes").as("used"))
    .where("ownerId", "=", ownerId)
    .executeTakeFirstOrThrow();
  if ((used ?? 0) + bytes > megabytes * MEGABYTE) {
    throw new Problem("storageFull", { megabytes });
  }
}

/** Stores a picture and answers with its URL. The first upload under an id is the one that stays. */
export async function savePicture(
  { db, store, work, config, now }: Context,
  ownerId: string,
  upload: Buffer,
  id: string = randomUUID(),
): Promise<string> {
  const url = mediaUrlOf(id);
  if (!(await needsFile(db, id, ownerId))) return url;

  const run = (await isSmallPicture(upload)) ? work.runLight : work.run;
  const { full, thumb } = await run("preparePicture", upload, ownerId);
  const bytes = full.length + thumb.length;
  await requireRoom(db, ownerId, bytes, config.storageLimitMb);

  // The files start out as trash, so a crash or a refusal below leaves none behind.
  const file = randomUUID();
  await trashFiles(db, [{ file }], now() + ABANDONED_AFTER_MS);
  const keys = storeKeys(file);
  await Promise.all([store.put(keys.full, full), store.put(keys.thumb, thumb)]);

  await db.transaction().execute(async (trx) => {
    // Locks the account, so that uploads at once cannot all count the same free room.
    await lockUser(trx, ownerId);
    await claimMedia(trx, [url], ownerId);
    if (!(await needsFile(trx, id, ownerId))) return;
    await requireRoom(trx, ownerId, bytes, config.storageLimitMb);
    await trx
      .updateTable("media")
      .set({ file, bytes, unusedSince: now() })
      .where("id", "=", id)
      .execute();
    await dropTrashEntry(trx, file);
  });
  return url;
}
