import type { FastifyInstance } from "fastify";
import { Problem } from "@/core/problems";
import { findCaller } from "../accounts/sessions";
import type { Context } from "../context";

/** What every request passes before its route. */
export async function registerGuards(
  app: FastifyInstance,
  context: Context,
): Promise<void> {
  app.decorateRequest("caller", null);
  app.addHook("onRequest", async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    request.caller = token ? await findCaller(context, token) : null;
    if (!request.caller) throw new Problem("unauthorized");
  });
}
