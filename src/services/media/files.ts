import { queryOptions } from "@tanstack/react-query";
import PQueue from "p-queue";
import { Problem } from "@/core/problems";
import type { OpenFile, PhotoStore } from "@/src/platform/photoStore.types";
import { download } from "../api/download";
import { backoffMs } from "../backoff";
import { perSession } from "../queue";
import type { Session } from "../session/session";
import {
  adminPhotos,
  fileName,
  photoStores,
  type PhotoSize,
} from "./photoStores";

const PHOTO_KEY = "photo";

// Few enough to leave connections free for the data of the screen.
const downloads = new PQueue({ concurrency: 3 });

/** Photos that are in a form already while they are still being converted. These never reject. */
export const converting = new Map<string, Promise<unknown>>();

/** Puts a picture in a store, from those seen lately or else from the server. */
export async function storePhoto(
  session: Session,
  photoStore: PhotoStore,
  url: string,
  size: PhotoSize,
  priority = 0,
): Promise<void> {
  const { seen } = photoStores(session);
  const name = fileName(url, size);
  if (await photoStore.has(name)) return;
  const fetchOnce = async () => {
    if (await photoStore.has(name)) return;
    const bytes =
      (await seen.read(name)) ??
      (await download(session, `${url}?size=${size}`, "image/jpeg"));
    await photoStore.write(name, bytes);
  };
  await downloads.add(fetchOnce, { priority });
}

const releaseUnusedPhotos = perSession(({ queries }) =>
  queries.getQueryCache().subscribe(({ type, query }) => {
    if (type === "removed" && query.queryKey[0] === PHOTO_KEY)
      (query.state.data as OpenFile | undefined)?.release();
  }),
);

/** An admin's device keeps the portraits of the members, for looking them up offline. */
async function openPortrait(session: Session, name: string) {
  for (const [[, communityId]] of session.queries.getQueriesData({
    queryKey: ["portraits"],
  })) {
    const file = await adminPhotos(session, String(communityId)).open(name);
    if (file) return file;
  }
  return null;
}

async function openPhoto(
  session: Session,
  url: string,
  size: PhotoSize,
): Promise<OpenFile> {
  releaseUnusedPhotos(session);
  await converting.get(url);
  const { own, pinned, seen } = photoStores(session);
  const name = fileName(url, size);
  const local =
    (await seen.open(name)) ??
    (await pinned.open(name)) ??
    (await pinned.open(fileName(url))) ??
    (await own.open(fileName(url))) ??
    (await openPortrait(session, name));
  if (local) return local;

  await storePhoto(session, seen, url, size, 1);
  const fetched = await seen.open(name);
  if (!fetched) throw new Problem("notFound");
  return fetched;
}

export const photoQuery = (session: Session, url: string, size: PhotoSize) =>
  queryOptions({
    queryKey: [PHOTO_KEY, url, size],
    queryFn: () => openPhoto(session, url, size),
    staleTime: ({ state }) => (state.data ? "static" : 0),
    gcTime: 60_000,
    retry: false,
    // A record can arrive before its photo has left the other device.
    refetchInterval: ({ state }) =>
      state.status === "error" && backoffMs(state.errorUpdateCount),
  });

/** Makes a picture show with no signal. Never rejects: call it again whenever its holder is refreshed. */
export async function keepOffline(
  session: Session,
  url: string | null | undefined,
  size: PhotoSize = "thumb",
): Promise<void> {
  try {
    if (url) await storePhoto(session, photoStores(session).pinned, url, size);
  } catch {
    // The picture shows as a placeholder until a later call succeeds.
  }
}

/** Removes the device's copies of a picture that the person may no longer see. */
export async function forgetMedia(
  session: Session,
  url: string | null | undefined,
): Promise<void> {
  if (!url) return;
  const { pinned, seen } = photoStores(session);
  for (const size of ["full", "thumb"] as const) {
    await pinned.remove(fileName(url, size));
    await seen.remove(fileName(url, size));
  }
  session.queries.removeQueries({
    queryKey: [PHOTO_KEY, url],
    type: "inactive",
  });
}
