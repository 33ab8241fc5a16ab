import { Problem } from "@/core/problems";
import type { Session } from "../session/session";
import type { Init } from "./request";

/** Time for the body alone: a PDF of many cards, on a slow connection. */
const BODY_TIMEOUT_MS = 3 * 60 * 1000;

/** The whole of a file of this MIME type, or a `Problem`. Its route must state the length. */
export function download(
  session: Session,
  path: string,
  type: string,
  init: Init = {},
): Promise<Uint8Array<ArrayBuffer>> {
  // A proxy that compresses drops the length. Browsers ignore this header, and notice a cut themselves.
  const headers = { ...init.headers, "accept-encoding": "identity" };
  return session.fetch(path, { ...init, headers }, async (response, allow) => {
    const stated = (name: string) => response.headers.get(`content-${name}`);
    // A Wi-Fi login page answers 200 too.
    if (!stated("type")?.startsWith(type)) throw new Problem("unreachable");
    allow(BODY_TIMEOUT_MS);
    const bytes = new Uint8Array(await response.arrayBuffer());
    // On Android, a body that was cut off resolves as if it were whole.
    if (!stated("encoding") && bytes.length < Number(stated("length")))
      throw new Problem("unreachable");
    return bytes;
  });
}
