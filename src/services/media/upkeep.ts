import { UNUSED_MEDIA_DAYS } from "@/core/media/limits";
import { listMissingMedia } from "@/core/media/routes";
import { mediaIdOf, mediaUrlOf } from "@/core/media/urls";
import { isProblem } from "@/core/problems";
import {
  listRecordPhotos,
  listVehiclePhotos,
} from "@/src/database/queries/media";
import type { Session } from "../session/session";
import { storePhoto } from "./files";
import { fileName, photoStores } from "./photoStores";
import { listUploads, queueUpload } from "./uploads";

export const MAX_SEEN_FILES = 600;
const UNUSED_MS = UNUSED_MEDIA_DAYS * 24 * 60 * 60 * 1000;

/** A server that was restored, or that swept a photo before its record came, gets it again. */
export async function resendMissing(session: Session): Promise<void> {
  const { own, seen } = photoStores(session);
  let cursor: string | undefined;
  do {
    const page = await session.api(listMissingMedia, { query: { cursor } });
    for (const url of page.items) {
      if (await seen.has(fileName(url)))
        await storePhoto(session, own, url, "full");
      if (!(await own.has(fileName(url)))) continue;
      await queueUpload(session, mediaIdOf(url));
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** The Garage looks the same with no signal on each of the person's devices. */
export async function fetchVehiclePhotos(session: Session): Promise<void> {
  const { own } = photoStores(session);
  const { db } = await session.database.open();
  for (const url of await listVehiclePhotos(db)) {
    await storePhoto(session, own, url, "full").catch((error: unknown) => {
      if (!isProblem(error, "notFound")) throw error;
    });
  }
}

export async function removeUnusedFiles(
  session: Session,
  now = Date.now(),
): Promise<void> {
  const { own, seen } = photoStores(session);
  const newestFirst = (await seen.list()).sort((a, b) => b.savedAt - a.savedAt);
  for (const { name } of newestFirst.slice(MAX_SEEN_FILES)) {
    await seen.remove(name);
  }

  const old = (await own.list()).filter(
    (file) => now - file.savedAt > UNUSED_MS,
  );
  if (old.length === 0) return;
  const queued = (await listUploads(session)).map(({ id }) => mediaUrlOf(id));
  const { db } = await session.database.open();
  const used = [...queued, ...(await listRecordPhotos(db))];
  const usedNames = new Set(used.map((url) => fileName(url)));
  for (const { name } of old) if (!usedNames.has(name)) await own.remove(name);
}
