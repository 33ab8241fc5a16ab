import type { FastifyInstance } from "fastify";
import { Problem } from "@/core/problems";
import { networkOf } from "../accounts/network";
import { findCaller } from "../accounts/sessions";
import type { Context } from "../context";
import { registerJsonParser } from "./json";
import { createRateLimit } from "./rateLimit";
import { securityHeaders } from "./securityHeaders";

/** A whole meet shares one Wi-Fi, so a network may ask as much as this many accounts. */
const ACCOUNTS_PER_NETWORK = 10;

/** What every request passes before its body is read. */
export async function registerGuards(
  app: FastifyInstance,
  context: Context,
): Promise<void> {
  const { rateLimit } = context.config;
  const headers = securityHeaders(context.config);
  const spendForAccount = createRateLimit(context, rateLimit);
  const spendForNetwork = createRateLimit(
    context,
    rateLimit * ACCOUNTS_PER_NETWORK,
  );

  registerJsonParser(app);
  app.decorateRequest("caller", null);
  app.addHook("onRequest", async (request, reply) => {
    const { config, url } = request.routeOptions;
    // The web app's files and screens touch no data, and one visit asks for dozens.
    if (request.is404 || "file" in config) {
      reply.headers(headers.page);
      return;
    }
    reply.headers(
      config.public && request.method !== "POST" ? headers.page : headers.api,
    );

    const token = config.public
      ? undefined
      : request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const caller = token ? await findCaller(context, token) : null;
    // Counted apart, so that scrolling past a club's faces cannot hold up a save.
    const picture = request.method === "GET" && url === "/media/:id";
    const wait = await (caller
      ? spendForAccount(picture ? `pictures ${caller.userId}` : caller.userId)
      : spendForNetwork(networkOf(request)));
    if (wait > 0) {
      reply.header("retry-after", wait);
      throw new Problem("rateLimited");
    }
    if (!caller && !config.public) throw new Problem("unauthorized");
    request.caller = caller;
  });
}
