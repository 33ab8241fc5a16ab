import { MEGABYTE } from "@/core/media/limits";
import { Problem } from "@/core/problems";

export interface NamedFile {
  name: string;
  /** A MIME type. */
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface DocumentChoice {
  /** MIME types. */
  types: string[];
  maxBytes: number;
}

/** Checked before reading, so that a huge file never enters memory. */
export function requireSize(size: number, maxBytes: number): void {
  if (size > maxBytes) {
    throw new Problem("fileTooLarge", { megabytes: maxBytes / MEGABYTE });
  }
}
