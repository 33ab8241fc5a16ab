import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { discard, writeError } from "./disk";
import {
  safeFileName,
  type ShareOutcome,
  type SharedFile,
} from "./share.types";

const folder = () => new Directory(Paths.cache, "shared");

export async function shareText(message: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? "cancelled" : "shared";
}

/** Offers a file to other apps. The browser saves it instead. */
export async function shareFile({
  name,
  type,
  content,
}: SharedFile): Promise<void> {
  // The receiving app may read the file after the sheet has closed, so it stays until sign-out.
  folder().create({ idempotent: true });
  const file = new File(folder(), safeFileName(name));
  try {
    file.create({ overwrite: true });
    if (typeof content === "string" || content instanceof Uint8Array)
      file.write(content);
    else await content.pipeTo(file.writableStream());
  } catch (cause) {
    const error = writeError(cause);
    discard(file);
    throw error;
  }
  await shareAsync(file.uri, { mimeType: type });
}

export function clearSharedFiles(): void {
  discard(folder());
}
