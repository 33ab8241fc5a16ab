import { uploadMedia } from "@/core/media/routes";
import { mediaIdOf, mediaUrlOf } from "@/core/media/urls";
import { isProblem } from "@/core/problems";
import {
  clearUploadRefusals,
  listUploads,
  refuseUpload,
  removeUpload,
} from "@/src/database/queries/media";
import { isTransient } from "../api/client";
import { apiUpload } from "../api/multipart";
import { converting } from "./files";
import { currentPhotoStores, fileName } from "./photoStores";
import { useUploads, type RefusedUpload } from "./status";

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60 * 1000;

const sending = new Map<string, Promise<void>>();
let round = Promise.resolve();
let retry: ReturnType<typeof setTimeout> | undefined;
let failedRounds = 0;

async function readQueue() {
  const queue = await listUploads();
  const refused = queue.flatMap(({ id, problem }): RefusedUpload[] =>
    problem ? [{ ...JSON.parse(problem), url: mediaUrlOf(id) }] : [],
  );
  useUploads.setState({ waiting: queue.length - refused.length, refused });
  return queue;
}

async function transfer(id: string): Promise<void> {
  const { own, requireSamePerson } = currentPhotoStores();
  const name = fileName(mediaUrlOf(id));
  const bytes = await own.read(name);
  requireSamePerson();
  try {
    // With no file there is nothing left to send: the browser's storage was cleared.
    if (bytes) {
      const file = { name, type: "image/jpeg", bytes };
      await apiUpload(uploadMedia, { file, fields: { id } });
    }
  } catch (error) {
    requireSamePerson();
    // `notFound` means that it was deleted on purpose, after an upload whose answer was lost.
    if (!isProblem(error, "notFound")) {
      if (isProblem(error) && !isTransient(error) && error.status !== 401) {
        const { code, params } = error;
        await refuseUpload(id, JSON.stringify({ code, params }));
        await readQueue();
      }
      throw error;
    }
  }
  requireSamePerson();
  await removeUpload(id);
  await readQueue();
}

/** A screen that needs a photo now shares the queue's attempt at it. */
function send(id: string): Promise<void> {
  const attempt =
    sending.get(id) ?? transfer(id).finally(() => sending.delete(id));
  sending.set(id, attempt);
  return attempt;
}

async function sendWaiting(): Promise<void> {
  clearTimeout(retry);
  const { requireSamePerson } = currentPhotoStores();
  for (const { id, problem } of await readQueue()) {
    if (problem) continue;
    requireSamePerson();
    try {
      await send(id);
    } catch (error) {
      // Signing in starts the queue again.
      if (isProblem(error) && error.status === 401) return;
      // These would meet every photo. Any other failure is this one's alone.
      if (isProblem(error, "unreachable", "rateLimited", "serverDiskFull"))
        break;
    }
  }
  if (useUploads.getState().waiting === 0) {
    failedRounds = 0;
    return;
  }
  const wait = Math.min(FIRST_RETRY_MS * 2 ** failedRounds++, LONGEST_RETRY_MS);
  retry = setTimeout(flush, wait);
}

let asked = false;

/** Tries every waiting photo now, and again later if some remain. Resolves either way. */
export function flush(): Promise<void> {
  if (asked) return round;
  asked = true;
  return (round = round.then(() => {
    asked = false;
    // It fails only when the person has left or their database is closed; the queue keeps.
    return sendWaiting().catch(() => {});
  }));
}

export function stopRetrying(): void {
  clearTimeout(retry);
  failedRounds = 0;
  useUploads.setState(useUploads.getInitialState());
}

/** For what goes straight to the server: resolves once it has these photos, or throws why not. */
export async function uploadNow(
  urls: readonly (string | null | undefined)[],
): Promise<void> {
  await Promise.all(urls.map((url) => url && converting.get(url)));
  for (const { id } of await listUploads()) {
    if (urls.includes(mediaUrlOf(id))) await send(id);
  }
}

/** Photos that exist only on this device, refused ones included. */
export const countPending = async (): Promise<number> =>
  (await readQueue()).length;

export async function retryRefused(): Promise<void> {
  await clearUploadRefusals();
  await flush();
}

/** Gives up sending a photo. It still shows on this device. */
export async function abandonUpload(url: string): Promise<void> {
  await removeUpload(mediaIdOf(url));
  await readQueue();
}
