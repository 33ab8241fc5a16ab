import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";
import { Problem } from "@/core/problems";
import { findCaller } from "../accounts/sessions";
import type { Context } from "../context";
import { requireDiskRoom } from "../operations/disk";
import { holdBody, registerBodyBudget } from "./bodyBudget";
import { registerJsonParser } from "./json";
import { registerRateLimit } from "./rateLimit";
import { API_HEADERS, pageHelmet, PAGE_HEADERS } from "./securityHeaders";

/** What every request passes before its body is read. */
export async function registerGuards(
  app: FastifyInstance,
  context: Context,
): Promise<void> {
  await app.register(helmet, pageHelmet(context.config));
  const limitRate = await registerRateLimit(app, context);
  registerBodyBudget(app);
  registerJsonParser(app);
  app.decorateRequest("caller", null);

  app.addHook("onRequest", async (request, reply) => {
    const { config } = request.routeOptions;
    const reads = request.method === "GET" || request.method === "HEAD";
    const isPublic = config.public || request.is404;
    if (isPublic && reads) reply.headers(PAGE_HEADERS).helmet();
    else reply.headers(API_HEADERS);
    // The web app's files and screens touch no data, and one visit asks for dozens.
    if (reads && (request.is404 || "file" in config)) return;

    const token = isPublic
      ? undefined
      : request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    request.caller = token ? await findCaller(context, token) : null;
    await limitRate(reply);
    if (request.is404) throw new Problem("notFound");
    if (!request.caller && !isPublic) throw new Problem("unauthorized");
    if (reads) return;
    requireDiskRoom(context.config, request.method, config.url);
    holdBody(reply);
  });
}
