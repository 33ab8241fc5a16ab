import PQueue from "p-queue";
import { uploadMedia } from "@/core/media/routes";
import { mediaIdOf, mediaUrlOf } from "@/core/media/urls";
import { isProblem, type Problem } from "@/core/problems";
import { currentSession } from "@/store/currentSession";
import { useUploads, type RefusedUpload } from "@/store/uploads";
import { isTransient } from "../api/client";
import { apiUpload } from "../api/multipart";
import { jobQuery, keepFresh } from "../keepFresh";
import { unsentWork } from "../offline/unsent";
import { invalidate } from "../queryClient";
import { oneAtATime, perSession } from "../queue";
import { reportFault } from "../reportFault";
import type { Session } from "../session/session";
import { converting } from "./files";
import { fileName, photoStores } from "./photoStores";

const JOB = "uploads";

interface Upload {
  id: string;
  refusal?: Omit<RefusedUpload, "url">;
}

const unsentUploads = (session: Session) =>
  unsentWork<Upload[]>(session, JOB, { count: (uploads) => uploads.length });

export const listUploads = async (session: Session): Promise<Upload[]> =>
  (await unsentUploads(session).read()) ?? [];

async function changeUploads(
  session: Session,
  change: (uploads: Upload[]) => Upload[],
): Promise<void> {
  const uploads =
    (await unsentUploads(session).update((now) => change(now ?? []))) ?? [];
  const refused = uploads.flatMap(({ id, refusal }) =>
    refusal ? { ...refusal, url: mediaUrlOf(id) } : [],
  );
  useUploads.setState({ waiting: uploads.length - refused.length, refused });
}

export async function queueUpload(session: Session, id: string): Promise<void> {
  await changeUploads(session, (uploads) =>
    uploads.some((each) => each.id === id) ? uploads : [...uploads, { id }],
  );
  void invalidate(session, JOB);
}

const removeUpload = (session: Session, id: string) =>
  changeUploads(session, (uploads) => uploads.filter((each) => each.id !== id));

const isRefusal = (error: unknown): error is Problem =>
  isProblem(error) && !isTransient(error) && error.status !== 401;

async function transfer(session: Session, id: string): Promise<void> {
  if (!(await listUploads(session)).some((each) => each.id === id)) return;
  const name = fileName(mediaUrlOf(id));
  const bytes = await photoStores(session).own.read(name);
  try {
    // With no file there is nothing left to send: the browser's storage was cleared.
    if (bytes) {
      const file = { name, type: "image/jpeg", bytes };
      await apiUpload(uploadMedia, { file, fields: { id }, session });
    }
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // `notFound` means that it was deleted on purpose, after an upload whose answer was lost.
    if (error.code !== "notFound") {
      const refusal = { code: error.code, params: error.params };
      await changeUploads(session, (uploads) =>
        uploads.map((each) => (each.id === id ? { id, refusal } : each)),
      );
      throw error;
    }
  }
  await removeUpload(session, id);
}

const transfers = perSession(() => new PQueue({ concurrency: 1 }));

const send = (session: Session, id: string, priority = 0) =>
  transfers(session).add(() => transfer(session, id), { priority });

/** Tries every waiting photo now. Rejects if some are still waiting. */
export const flush = oneAtATime(async (session) => {
  let failure: unknown;
  for (const { id, refusal } of await listUploads(session)) {
    if (refusal) continue;
    await send(session, id).catch((error: unknown) => {
      if (!isRefusal(error)) failure = error;
    });
    // These would meet every photo. Any other failure is this one's alone.
    if (isProblem(failure, "unreachable", "rateLimited", "serverDiskFull"))
      break;
  }
  if (failure) throw failure;
});

/** For what goes straight to the server: resolves once it has these photos, or throws why not. */
export async function uploadNow(
  urls: readonly (string | null | undefined)[],
): Promise<void> {
  const session = currentSession();
  if (!urls.some(Boolean)) return;
  await Promise.all(urls.map((url) => url && converting.get(url)));
  for (const { id } of await listUploads(session)) {
    if (urls.includes(mediaUrlOf(id))) await send(session, id, 1);
  }
}

async function clearRefusals(session: Session): Promise<void> {
  await changeUploads(session, (uploads) => uploads.map(({ id }) => ({ id })));
  await invalidate(session, JOB);
}

export const retryRefused = (): Promise<void> =>
  clearRefusals(currentSession());

/** Gives up sending a photo. It still shows on this device. */
export const abandonUpload = (url: string): Promise<void> =>
  removeUpload(currentSession(), mediaIdOf(url));

/** Sends the waiting photos whenever it can. */
export function start(session: Session): () => void {
  const stop = keepFresh(
    session,
    jobQuery(JOB, () => flush(session)),
  );
  // Room may have been made since they were refused.
  clearRefusals(session).catch(reportFault);
  return () => {
    stop();
    useUploads.setState(useUploads.getInitialState());
  };
}
