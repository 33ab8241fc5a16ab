import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { Route, RouteAnswer, RouteValues } from "@/core/route";

export interface Caller {
  userId: string;
  /** One signed-in device. */
  sessionId: string;
}

declare module "fastify" {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    public?: boolean;
  }
}

export type Call<R extends Route> = RouteValues<R> & {
  caller: R extends { public: true } ? null : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** For an answer that is put together from stored JSON. Its schema does not trim it. */
export async function sendJson(
  reply: FastifyReply,
  text: string,
): Promise<void> {
  await reply.type("application/json; charset=utf-8").send(text);
}

/**
 * Serves a route from its definition in `core`. Only the fields of the response schema go
 * out. A handler that returns nothing answers 204, unless it has used `reply` itself.
 */
export function serve<R extends Route>(
  app: FastifyInstance,
  route: R,
  handler: (call: Call<R>) => Promise<RouteAnswer<R> | void>,
): void {
  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.bodyLimit,
    config: { public: route.public },
    schema: {
      summary: route.summary,
      ...(route.public && { security: [] }),
      ...(route.params && { params: route.params }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body }),
      ...(route.response && { response: { 200: route.response } }),
    },
    async handler(request, reply) {
      const { params, query, body, caller } = request;
      const answer = await handler({
        params,
        query,
        body,
        caller,
        request,
        reply,
      } as unknown as Call<R>);
      if (reply.sent) return reply;
      return answer === undefined ? reply.code(204).send() : answer;
    },
  });
}
