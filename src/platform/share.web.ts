import {
  safeFileName,
  type ShareOutcome,
  type SharedFile,
} from "./share.types";

const DOWNLOAD_STARTED_MS = 60_000;

export async function shareText(text: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ text });
    return "shared";
  } catch (error) {
    if (error instanceof Error && error.name === "AbortError") {
      return "cancelled";
    }
    // Most desktop browsers have no share sheet.
    await (await import("expo-clipboard")).setStringAsync(text);
    return "copied";
  }
}

export async function shareFile({
  name,
  type,
  content,
}: SharedFile): Promise<void> {
  const headers = { "content-type": type };
  const href = URL.createObjectURL(
    await new Response(content, { headers }).blob(),
  );
  const download = safeFileName(name);
  Object.assign(document.createElement("a"), { href, download }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTED_MS);
}

/** Downloads are the person's own files. */
export function clearSharedFiles(): void {}
