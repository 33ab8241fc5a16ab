import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import {
  requireSize,
  type DocumentChoice,
  type NamedFile,
} from "./files.types";

/** The chosen file, or null if the person backed out. */
export async function pickDocument({
  types,
  maxBytes,
}: DocumentChoice): Promise<NamedFile | null> {
  const { assets } = await getDocumentAsync({ type: types });
  const asset = assets?.[0];
  if (!asset) return null;
  // The picker hands over a copy in the app's cache.
  const copy = new File(asset.uri);
  try {
    requireSize(copy.size, maxBytes);
    return {
      name: asset.name,
      type: asset.mimeType ?? "application/octet-stream",
      bytes: await copy.bytes(),
    };
  } finally {
    copy.delete();
  }
}
