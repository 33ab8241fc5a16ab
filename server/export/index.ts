import { Readable, type PassThrough } from "node:stream";
import { ZipFile } from "yazl";
import { dateInZone } from "@/core/dates";
import { exportFileName, exportMyData } from "@/core/export/routes";
import type { Feature } from "../feature";
import { serve } from "../http/serve";
import { accountSheets, pictureFiles } from "./account";
import { garageSheets, tripFiles } from "./garage";
import type { ExportFile } from "./sheet";

/** Reads one file at a time, and only as fast as the stream is taken. */
function zipStream(files: ExportFile[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const fail = (error: Error) => output.destroy(error);
  zip.on("error", fail);
  for (const { name, content } of files)
    zip.addReadStreamLazy(name, { compress: !name.endsWith(".jpg") }, (give) =>
      give(
        null,
        Readable.from(content(), { objectMode: false }).on("error", fail),
      ),
    );
  zip.end();
  return output;
}

export const dataExport: Feature = {
  routes(app, context) {
    // A new download ends the account's earlier one, so that stalled ones never add up.
    const running = new Map<string, Readable>();

    serve(app, exportMyData, async ({ caller: { userId }, reply }) => {
      const stream = zipStream([
        ...accountSheets(context, userId),
        ...(await garageSheets(context.db, userId)),
        ...(await tripFiles(context.db, userId)),
        ...(await pictureFiles(context, userId)),
      ]);
      running.get(userId)?.destroy();
      running.set(userId, stream);
      stream.on(
        "close",
        () => running.get(userId) === stream && running.delete(userId),
      );

      const name = exportFileName(dateInZone(context.now(), "Asia/Jakarta"));
      await reply
        .type("application/zip")
        .header("content-disposition", `attachment; filename="${name}"`)
        .header("cache-control", "no-store")
        .send(stream);
    });
  },
};
