import { queryOptions } from "@tanstack/react-query";
import PQueue from "p-queue";
import { Problem } from "@/core/problems";
import type { OpenFile, PhotoStore } from "@/src/platform/photoStore.types";
import { apiFetch } from "../api/client";
import { queryClient } from "../queryClient";
import { currentPhotoStores, fileName, type PhotoSize } from "./photoStores";

const PHOTO_KEY = "photo";
const LONGEST_RETRY_MS = 5 * 60 * 1000;

// Few enough to leave connections free for the data of the screen.
const downloads = new PQueue({ concurrency: 3, timeout: 2 * 60 * 1000 });

/** Photos that are in a form already while they are still being converted. These never reject. */
export const converting = new Map<string, Promise<unknown>>();

async function download(url: string, size: PhotoSize) {
  const response = await apiFetch(`${url}?size=${size}`);
  // A Wi-Fi login page must not be kept as the picture.
  if (response.headers.get("content-type") !== "image/jpeg") {
    throw new Problem("unreachable");
  }
  return new Uint8Array(await response.arrayBuffer());
}

/** Puts a picture on a shelf, from another shelf or else from the server. */
export async function shelve(
  photoStore: PhotoStore,
  url: string,
  size: PhotoSize,
  priority = 0,
): Promise<void> {
  const { seen, requireSamePerson } = currentPhotoStores();
  const name = fileName(url, size);
  if (await photoStore.has(name)) return;
  const fetchOnce = async () => {
    requireSamePerson();
    if (await photoStore.has(name)) return;
    const bytes = (await seen.read(name)) ?? (await download(url, size));
    requireSamePerson();
    await photoStore.write(name, bytes);
  };
  await downloads.add(fetchOnce, { priority });
}

async function openPhoto(url: string, size: PhotoSize): Promise<OpenFile> {
  await converting.get(url);
  const { own, pinned, seen } = currentPhotoStores();
  const name = fileName(url, size);
  const local =
    (await seen.open(name)) ??
    (await pinned.open(name)) ??
    (await own.open(fileName(url)));
  if (local) return local;

  await shelve(seen, url, size, 1);
  const fetched = await seen.open(name);
  if (!fetched) throw new Problem("notFound");
  return fetched;
}

export const photoQuery = (url: string, size: PhotoSize) =>
  queryOptions({
    queryKey: [PHOTO_KEY, url, size],
    queryFn: () => openPhoto(url, size),
    staleTime: ({ state }) => (state.data ? "static" : 0),
    gcTime: 60_000,
    retry: false,
    // A record can arrive before its photo has left the other device.
    refetchInterval: ({ state }) =>
      state.status === "error" &&
      Math.min(1000 * 2 ** state.errorUpdateCount, LONGEST_RETRY_MS),
  });

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === "removed" && query.queryKey[0] === PHOTO_KEY) {
    (query.state.data as OpenFile | undefined)?.release();
  }
});

/** Makes a picture show with no signal. Never rejects: call it again whenever its holder is refreshed. */
export async function keepOffline(
  url: string | null | undefined,
  size: PhotoSize = "thumb",
): Promise<void> {
  try {
    if (url) await shelve(currentPhotoStores().pinned, url, size);
  } catch {
    // The picture shows as a placeholder until a later call succeeds.
  }
}

/** Removes the device's copies of a picture that the person may no longer see. */
export async function forgetMedia(
  url: string | null | undefined,
): Promise<void> {
  if (!url) return;
  const { pinned, seen } = currentPhotoStores();
  for (const size of ["full", "thumb"] as const) {
    await pinned.remove(fileName(url, size));
    await seen.remove(fileName(url, size));
  }
  queryClient.removeQueries({ queryKey: [PHOTO_KEY, url], type: "inactive" });
}
