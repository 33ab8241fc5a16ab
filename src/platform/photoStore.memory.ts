import type { PhotoStore, PhotoStoreKind } from "./photoStore.types";

const stores = new Map<string, Map<string, { blob: Blob; savedAt: number }>>();

export function openPhotoStore(
  _kind: PhotoStoreKind,
  storeName: string,
): PhotoStore {
  const files = () => stores.get(storeName);
  const find = (name: string) => files()?.get(name)?.blob;
  return {
    async write(name, bytes) {
      const blob = new Blob([bytes], { type: "image/jpeg" });
      if (!files()) stores.set(storeName, new Map());
      files()?.set(name, { blob, savedAt: Date.now() });
    },
    async read(name) {
      const blob = find(name);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    has: async (name) => Boolean(find(name)),
    async open(name) {
      const blob = find(name);
      return blob ? openBlob(blob) : null;
    },
    remove: async (name) => void files()?.delete(name),
    list: async () =>
      [...(files() ?? [])].map(([name, { savedAt }]) => ({ name, savedAt })),
    clear: async () => void stores.delete(storeName),
  };
}

export function openBlob(blob: Blob) {
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export async function deletePhotoStores(namePrefix: string): Promise<void> {
  for (const name of stores.keys())
    if (name.startsWith(namePrefix)) stores.delete(name);
}
