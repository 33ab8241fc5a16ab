import rateLimit from "@fastify/rate-limit";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { MINUTE_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import { addToCounter } from "../accounts/counters";
import { networkOf } from "../accounts/network";
import { hashToken } from "../accounts/tokens";
import type { Context } from "../context";

/** A whole meet shares one Wi-Fi, so a network may ask as much as this many accounts. */
const ACCOUNTS_PER_NETWORK = 10;
const REMEMBERED_CALLERS = 20_000;
/** With several processes, a caller is counted in the database too once past this part of the limit. */
const UNSHARED_PART = 1 / 10;

function keyOf(request: FastifyRequest): string {
  const { caller, method, url } = request;
  if (!caller) return networkOf(request);
  // Counted apart, so that scrolling past members' faces cannot hold up a save.
  const isPicture = method === "GET" && url.startsWith("/media/");
  return isPicture ? `pictures ${caller.userId}` : caller.userId;
}

/** Answers with the check that counts a request against its account, or else its network. */
export async function registerRateLimit(
  app: FastifyInstance,
  { config, db, now }: Context,
) {
  await app.register(rateLimit, {
    global: false,
    keyGenerator: keyOf,
    max: ({ caller }) => config.rateLimit * (caller ? 1 : ACCOUNTS_PER_NETWORK),
    timeWindow: MINUTE_MS,
    cache: REMEMBERED_CALLERS,
  });
  const count = app.createRateLimit();

  function refuse(reply: FastifyReply, waitMs: number): never {
    reply.header("retry-after", Math.ceil(waitMs / 1000));
    throw new Problem("rateLimited");
  }

  return async (reply: FastifyReply): Promise<void> => {
    const here = await count(reply.request);
    if (here.isAllowed) return;
    if (here.isExceeded) refuse(reply, here.ttl);

    const used = here.max - here.remaining;
    const firstShared = Math.ceil(here.max * UNSHARED_PART);
    if (!config.databaseUrl || used < firstShared) return;
    const everywhere = await addToCounter(
      db,
      { key: hashToken(here.key), windowMs: MINUTE_MS },
      used === firstShared ? used : 1,
      now(),
    );
    if (everywhere.count > here.max) refuse(reply, everywhere.resetsAt - now());
  };
}
