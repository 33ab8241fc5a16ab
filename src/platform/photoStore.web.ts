import { Problem } from "@/core/problems";
import * as inMemory from "./photoStore.memory";
import type { PhotoStore, PhotoStoreKind } from "./photoStore.types";

const SAVED_AT = "x-saved-at";

// Missing over plain http and in some private windows, where nothing works offline anyway.
const hasCaches = "caches" in globalThis;

export function openPhotoStore(
  kind: PhotoStoreKind,
  storeName: string,
): PhotoStore {
  if (!hasCaches) return inMemory.openPhotoStore(kind, storeName);
  const cacheName = `${storeName}-${kind}`;
  // Unlike `caches.open`, this does not bring a cleared store back.
  const find = (name: string) => caches.match(`/${name}`, { cacheName });
  const existing = async () =>
    (await caches.has(cacheName)) ? caches.open(cacheName) : null;

  return {
    async write(name, bytes) {
      // On the request, since listing a cache gives requests only.
      const headers = { [SAVED_AT]: String(Date.now()) };
      try {
        const cache = await caches.open(cacheName);
        await cache.put(
          new Request(`/${name}`, { headers }),
          new Response(new Blob([bytes], { type: "image/jpeg" })),
        );
      } catch (cause) {
        throw cause instanceof Error && cause.name === "QuotaExceededError"
          ? new Problem("deviceDiskFull", {}, { cause })
          : cause;
      }
    },
    async read(name) {
      const response = await find(name);
      return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    has: async (name) => Boolean(await find(name)),
    async open(name) {
      const response = await find(name);
      return response ? inMemory.openBlob(await response.blob()) : null;
    },
    remove: async (name) => void (await (await existing())?.delete(`/${name}`)),
    async list() {
      const requests = (await (await existing())?.keys()) ?? [];
      return requests.map(({ url, headers }) => ({
        name: new URL(url).pathname.slice(1),
        savedAt: Number(headers.get(SAVED_AT)),
      }));
    },
    clear: async () => void (await caches.delete(cacheName)),
  };
}

export async function deletePhotoStores(namePrefix: string): Promise<void> {
  if (!hasCaches) return inMemory.deletePhotoStores(namePrefix);
  for (const name of await caches.keys())
    if (name.startsWith(namePrefix)) await caches.delete(name);
}
