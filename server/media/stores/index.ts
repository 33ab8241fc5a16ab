import { randomUUID } from "node:crypto";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import type { Config } from "../../config";
import { explained } from "../../operatorError";
import { createDiskStore } from "./disk";
import { createS3Store } from "./s3";
import type { MediaStore } from "./store";

export const mediaFolder = (dataDir: string): string =>
  path.join(dataDir, "media");

/** A wrong bucket or key is found at start-up, not at someone's first photo. */
export async function openStore({ s3, dataDir }: Config): Promise<MediaStore> {
  if (!s3) {
    await explained(`Cannot keep data in ${dataDir} (DATA_DIR)`, () =>
      mkdir(dataDir, { recursive: true, mode: 0o700 }),
    );
    return createDiskStore(mediaFolder(dataDir));
  }
  const store = createS3Store(s3);
  await explained(`Cannot write to ${s3.bucketUrl} (S3_*)`, async () => {
    const key = `check-${randomUUID()}`;
    await store.put(key, new Uint8Array(1));
    await store.remove(key);
  });
  return store;
}
