import PQueue from "p-queue";
import { mediaUrlOf } from "@/core/media/urls";
import type { ChosenPhoto } from "@/src/platform/photoPicker.types";
import { newId } from "@/src/platform/random";
import { currentSession } from "@/store/currentSession";
import { converting } from "./files";
import { fileName, photoStores } from "./photoStores";
import { queueUpload } from "./uploads";

// A decoded photo takes much memory.
const conversions = new PQueue({ concurrency: 1 });

/**
 * Gives a chosen photo its URL at once, so that a form saved a moment later has it.
 * `stored` settles when the photo is on the device and in the upload queue.
 */
export function addPhoto(convert: ChosenPhoto) {
  const session = currentSession();
  const id = newId();
  const url = mediaUrlOf(id);
  const stored = conversions.add(async () => {
    await photoStores(session).own.write(fileName(url), await convert());
    await queueUpload(session, id);
  });
  converting.set(
    url,
    stored.catch(() => {}).finally(() => converting.delete(url)),
  );
  return { url, stored };
}
