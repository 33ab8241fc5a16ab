import type { FastifyInstance } from "fastify";
import { MEGABYTE } from "@/core/media/limits";
import { MAX_ROSTER_MB } from "@/core/roster/fields";
import { exportRoster, importRoster } from "@/core/roster/routes";
import { requireAdmin } from "../communities/access";
import type { Context } from "../context";
import { sendJson, serve } from "../http/serve";
import { readUpload } from "../http/upload";
import { exportCsv } from "./export";
import { importFile } from "./import";

export function fileRoutes(app: FastifyInstance, context: Context): void {
  serve(app, importRoster, async ({ params: { id }, query, caller, reply }) => {
    await requireAdmin(context.db, id, caller.userId);
    const { bytes } = await readUpload(reply, MAX_ROSTER_MB * MEGABYTE);
    const report = await importFile(context, id, caller.userId, bytes, query);
    await sendJson(reply, report);
  });

  serve(app, exportRoster, async ({ params: { id }, query, caller, reply }) => {
    const csv = await exportCsv(context, id, caller.userId, query.language);
    await reply
      .type("text/csv; charset=utf-8")
      .header("content-disposition", 'attachment; filename="roster.csv"')
      .header("cache-control", "no-store")
      .send(csv);
  });
}
