import { Directory, File, Paths } from "expo-file-system";
import { discard, filesIn, writeWhole } from "./disk";
import type { PhotoStore, PhotoStoreKind } from "./photoStore.types";

export function openPhotoStore(
  kind: PhotoStoreKind,
  storeName: string,
): PhotoStore {
  const root = kind === "kept" ? Paths.document : Paths.cache;
  const folder = new Directory(root, storeName);
  const file = (name: string) => new File(folder, name);

  return {
    write: async (name, bytes) => writeWhole(folder, name, bytes),
    read: async (name) => (file(name).exists ? file(name).bytes() : null),
    has: async (name) => file(name).exists,
    open: async (name) =>
      file(name).exists ? { uri: file(name).uri, release() {} } : null,
    remove: async (name) => discard(file(name)),
    list: async () =>
      filesIn(folder).map(({ name, lastModified }) => ({
        name,
        savedAt: lastModified ?? 0,
      })),
    clear: async () => discard(folder),
  };
}

export async function deletePhotoStores(namePrefix: string): Promise<void> {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()])
    if (entry.name.startsWith(namePrefix)) discard(entry);
}
