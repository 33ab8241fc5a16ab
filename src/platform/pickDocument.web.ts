import { chooseFiles } from "./chooseFiles.web";
import {
  requireSize,
  type DocumentChoice,
  type NamedFile,
} from "./files.types";

export async function pickDocument({
  types,
  maxBytes,
}: DocumentChoice): Promise<NamedFile | null> {
  const [file] = await chooseFiles({ accept: types.join() });
  if (!file) return null;
  requireSize(file.size, maxBytes);
  return {
    name: file.name,
    type: file.type || "application/octet-stream",
    bytes: new Uint8Array(await file.arrayBuffer()),
  };
}
