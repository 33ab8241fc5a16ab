import { mkdir, open, readFile, rm } from "node:fs/promises";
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
      const handle = await open(file, "w", 0o600);
      try {
        await handle.writeFile(bytes);
        await handle.sync();
      } finally {
        await handle.close();
      }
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
