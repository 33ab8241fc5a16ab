import { randomUUID } from "node:crypto";
import { mkdir, open, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import type { MediaStore } from "./store";

/** A new entry survives a power cut only once its folder is flushed. Windows has no such call. */
async function flushFolder(folder: string): Promise<void> {
  if (process.platform === "win32") return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function createDiskStore(root: string): MediaStore {
  return {
    async put(key, bytes) {
      const file = path.join(root, key);
      const folder = path.dirname(file);
      const created = await mkdir(folder, { recursive: true, mode: 0o700 });
      // Under another name until it is whole, so that nobody reads half a file.
      const partial = `${file}.${randomUUID()}`;
      try {
        await writeFile(partial, bytes, { mode: 0o600, flush: true });
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await rename(partial, file);
      await flushFolder(folder);
      if (created) await flushFolder(path.dirname(created));
    },
    get: (key) =>
      readFile(path.join(root, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return null;
        throw error;
      }),
    remove: (key) => rm(path.join(root, key), { force: true }),
  };
}
