import type { FastifyInstance, FastifyReply } from "fastify";
import { MAX_PICTURE_BYTES } from "@/core/media/limits";
import { networkOf } from "../accounts/network";
import { createMemoryBudget } from "../work/memoryBudget";

declare module "fastify" {
  interface FastifyInstance {
    bodyBudget: ReturnType<typeof createMemoryBudget>;
  }
}

/** Bodies wait in memory until they are answered, so only so many bytes are let in at once. */
export const registerBodyBudget = (app: FastifyInstance): void =>
  void app.decorate("bodyBudget", createMemoryBudget());

/** Answers with a function that counts more of this request's bytes, until it is answered. */
export function bodyCounter({ request, raw, server }: FastifyReply) {
  const account = request.caller?.userId ?? networkOf(request);
  const releases: (() => void)[] = [];
  let size = 0;
  raw.once("close", () => releases.forEach((release) => release()));
  return (bytes: number): void => {
    size += bytes;
    if (!raw.destroyed)
      releases.push(server.bodyBudget.hold(account, bytes, size));
  };
}

/** Refuses a body unread if there is no room for it. */
export function holdBody(reply: FastifyReply): void {
  const { headers, routeOptions } = reply.request;
  const isUpload = /^\s*multipart\//i.test(headers["content-type"] ?? "");
  const limit = isUpload ? MAX_PICTURE_BYTES : routeOptions.bodyLimit;
  // An upload that states no length is counted as it arrives.
  const unstated = headers["transfer-encoding"] && !isUpload ? limit : 0;
  const bytes = Math.min(Number(headers["content-length"] ?? unstated), limit);
  if (bytes > 0) bodyCounter(reply)(bytes);
}
