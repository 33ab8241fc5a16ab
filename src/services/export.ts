import { localDate } from "@/core/dates";
import { exportFileName, exportMyData } from "@/core/export/routes";
import { Problem } from "@/core/problems";
import { shareFile } from "@/src/platform/share";
import * as uploads from "./media/uploads";
import type { Session } from "./session/session";
import * as sync from "./sync";

/** The download may take any time, as long as something arrives this often. */
const STALL_MS = 60_000;

/** A zip's last record is this long, and begins with these bytes. */
const ZIP_END = { length: 22, mark: [0x50, 0x4b, 5, 6] };

/** Android ends a body that was cut off as if it were whole, and a streamed one states no length. */
function requireWholeZip(onChunk: () => void) {
  let tail: number[] = [];
  return new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      tail = [...tail, ...chunk.subarray(-ZIP_END.length)].slice(
        -ZIP_END.length,
      );
      onChunk();
      stream.enqueue(chunk);
    },
    flush() {
      if (ZIP_END.mark.some((byte, at) => tail[at] !== byte))
        throw new Problem("unreachable");
    },
  });
}

/** Downloads the person's data and offers the file. Gives the number of changes that it lacks. */
export async function downloadMyData(session: Session): Promise<number> {
  await Promise.allSettled([sync.flush(session), uploads.flush(session)]);
  await session.fetch(exportMyData.path, {}, async ({ body }, allow) => {
    if (!body) throw new Problem("unreachable");
    await shareFile({
      name: exportFileName(localDate(Date.now())),
      type: "application/zip",
      content: body.pipeThrough(requireWholeZip(() => allow(STALL_MS))),
    });
  });
  // A browser that cannot open the database holds no records.
  const records = await sync.countPending(session).catch(() => 0);
  return records + (await uploads.listUploads(session)).length;
}
