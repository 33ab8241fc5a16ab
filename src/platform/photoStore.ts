import { Directory, File, Paths } from "expo-file-system";
import { Problem } from "@/core/problems";
import type { PhotoStore, PhotoStoreKind } from "./photoStore.types";

// The systems stop writes a little before the disk is truly full.
const SPARE_BYTES = 16 * 1024 * 1024;

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function openPhotoStore(
  kind: PhotoStoreKind,
  photoStoreName: string,
): PhotoStore {
  const root = kind === "kept" ? Paths.document : Paths.cache;
  const folder = new Directory(root, photoStoreName);
  const file = (name: string) => new File(folder, name);

  return {
    async write(name, bytes) {
      // Written under another name first, so that a crash leaves no half of a picture.
      const partial = file(`${name}.partial`);
      try {
        folder.create({ idempotent: true, intermediates: true });
        partial.write(bytes);
        partial.moveSync(file(name), { overwrite: true });
      } catch (cause) {
        discard(file(`${name}.partial`));
        throw Paths.availableDiskSpace < bytes.length + SPARE_BYTES
          ? new Problem("deviceDiskFull", {}, { cause })
          : cause;
      }
    },
    read: async (name) => (file(name).exists ? file(name).bytes() : null),
    has: async (name) => file(name).exists,
    open: async (name) =>
      file(name).exists ? { uri: file(name).uri, release() {} } : null,
    remove: async (name) => discard(file(name)),
    list: async () =>
      (folder.exists ? folder.list() : []).flatMap((entry) =>
        entry instanceof File
          ? { name: entry.name, savedAt: entry.lastModified ?? 0 }
          : [],
      ),
    clear: async () => discard(folder),
  };
}
