/** `copied` is for a browser with no share sheet: say that the text is on the clipboard. */
export type ShareOutcome = "shared" | "copied" | "cancelled";

export interface SharedFile {
  name: string;
  /** A MIME type. */
  type: string;
  content: string | Uint8Array<ArrayBuffer> | ReadableStream<Uint8Array>;
}

/** Names come from titles that people type, which may hold anything. */
export const safeFileName = (name: string): string =>
  name
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[^\w.-]+/g, "-")
    .slice(-120);
