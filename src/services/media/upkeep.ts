import { UNUSED_MEDIA_DAYS } from "@/core/media/limits";
import { listMissingMedia } from "@/core/media/routes";
import { mediaIdOf, mediaUrlOf } from "@/core/media/urls";
import { isProblem } from "@/core/problems";
import {
  listRecordPhotos,
  listUploads,
  listVehiclePhotos,
  queueUpload,
} from "@/src/database/queries/media";
import { api } from "../api/client";
import { shelve } from "./files";
import { currentPhotoStores, fileName } from "./photoStores";
import { flush } from "./uploads";

export const MAX_SEEN_FILES = 600;
const UNUSED_MS = UNUSED_MEDIA_DAYS * 24 * 60 * 60 * 1000;

/** A server that was restored, or that swept a photo before its record came, gets it again. */
export async function resendMissing(): Promise<void> {
  const { own, seen, requireSamePerson } = currentPhotoStores();
  let cursor: string | undefined;
  do {
    const page = await api(listMissingMedia, { query: { cursor } });
    for (const url of page.items) {
      if (await seen.has(fileName(url))) await shelve(own, url, "full");
      if (!(await own.has(fileName(url)))) continue;
      requireSamePerson();
      await queueUpload(mediaIdOf(url));
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  await flush();
}

/** The Garage looks the same with no signal on each of the person's devices. */
export async function fetchVehiclePhotos(): Promise<void> {
  const { own } = currentPhotoStores();
  for (const url of await listVehiclePhotos()) {
    await shelve(own, url, "full").catch((error: unknown) => {
      if (!isProblem(error, "notFound")) throw error;
    });
  }
}

export async function removeUnusedFiles(now = Date.now()): Promise<void> {
  const { own, seen, requireSamePerson } = currentPhotoStores();
  const newestFirst = (await seen.list()).sort((a, b) => b.savedAt - a.savedAt);
  for (const { name } of newestFirst.slice(MAX_SEEN_FILES)) {
    await seen.remove(name);
  }

  const old = (await own.list()).filter(
    (file) => now - file.savedAt > UNUSED_MS,
  );
  if (old.length === 0) return;
  const queued = (await listUploads()).map(({ id }) => mediaUrlOf(id));
  const used = [...queued, ...(await listRecordPhotos())];
  requireSamePerson();
  const usedNames = new Set(used.map((url) => fileName(url)));
  for (const { name } of old) if (!usedNames.has(name)) await own.remove(name);
}
