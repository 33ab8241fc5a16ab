import { Directory, File, Paths } from "expo-file-system";
import { Problem } from "@/core/problems";

// The systems stop writes a little before the disk is truly full.
const SPARE_BYTES = 16 * 1024 * 1024;

export function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const filesIn = (folder: Directory): File[] =>
  (folder.exists ? folder.list() : []).filter((entry) => entry instanceof File);

/** Names a full disk as the reason why a write failed. */
export const writeError = (cause: unknown, bytes = 0): unknown =>
  Paths.availableDiskSpace < bytes + SPARE_BYTES
    ? new Problem("deviceDiskFull", {}, { cause })
    : cause;

/** Writes under another name first, so that a crash leaves the old file or the new one. */
export function writeWhole(
  folder: Directory,
  name: string,
  content: string | Uint8Array,
): void {
  const partial = () => new File(folder, `${name}.partial`);
  try {
    if (!folder.exists) folder.create({ intermediates: true });
    partial().write(content);
    partial().moveSync(new File(folder, name), { overwrite: true });
  } catch (cause) {
    discard(partial());
    throw writeError(cause, content.length);
  }
}
