import path from "node:path";
import type { Config } from "../../config";
import { createDiskStore } from "./disk";
import { createS3Store } from "./s3";
import type { MediaStore } from "./store";

export const openStore = ({ s3, dataDir }: Config): MediaStore =>
  s3 ? createS3Store(s3) : createDiskStore(path.join(dataDir, "media"));
