import type { FastifyInstance } from "fastify";
import { getHealth } from "@/core/operations/routes";
import type { Context } from "../context";
import { serve } from "../http/serve";
import { mailHealth } from "../mail/status";
import { diskState } from "./disk";

export function healthRoute(app: FastifyInstance, context: Context): void {
  serve(app, getHealth, async ({ reply }) => {
    await context.db.selectFrom("secrets").select("name").limit(1).execute();
    const disk = diskState(context.config);
    const { state: mail } = await mailHealth(context);
    // Not for mail, which all processes share: a load balancer would take every one of them out.
    if (disk !== "ok") reply.code(503);
    const healthy = disk === "ok" && mail !== "failing";
    return { status: healthy ? "ok" : "degraded", disk, mail } as const;
  });
}
