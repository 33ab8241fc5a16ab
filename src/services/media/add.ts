import { mediaUrlOf } from "@/core/media/urls";
import { queueUpload } from "@/src/database/queries/media";
import type { ChosenPhoto } from "@/src/platform/photoPicker.types";
import { newId } from "@/src/platform/random";
import { converting } from "./files";
import { currentPhotoStores, fileName } from "./photoStores";
import { flush } from "./uploads";

let previous: Promise<unknown> = Promise.resolve();

/**
 * Gives a chosen photo its URL at once, so that a form saved a moment later has it.
 * `stored` settles when the photo is on the device and in the upload queue.
 */
export function addPhoto(toJpeg: ChosenPhoto) {
  const id = newId();
  const url = mediaUrlOf(id);
  const { own, requireSamePerson } = currentPhotoStores();
  const stored = previous.then(async () => {
    const bytes = await toJpeg();
    requireSamePerson();
    await own.write(fileName(url), bytes);
    await queueUpload(id);
    void flush();
  });
  previous = stored.catch(() => {}).finally(() => converting.delete(url));
  converting.set(url, previous);
  return { url, stored };
}
