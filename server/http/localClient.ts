import type { FastifyInstance } from "fastify";
import { Problem } from "@/core/problems";
import {
  routeUrl,
  type Route,
  type RouteAnswer,
  type RouteInput,
} from "@/core/route";

export type LocalClient = ReturnType<typeof localClient>;

/** Calls the routes of an app in this process, through all its guards. */
export function localClient(app: FastifyInstance, accessToken?: string) {
  const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
  /** The raw response, whatever its status. */
  const send = (
    route: Route,
    input: { params?: unknown; query?: unknown; body?: unknown } = {},
  ) =>
    app.inject({
      method: route.method,
      url: routeUrl(route, input),
      headers,
      payload: input.body as object,
    });
  /** The answer, or the problem thrown. */
  async function call<R extends Route>(
    route: R,
    input?: RouteInput<R>,
  ): Promise<RouteAnswer<R>> {
    const response = await send(route, input);
    const body = response.body ? response.json() : undefined;
    if (response.statusCode >= 400) throw new Problem(body.code, body.params);
    return body;
  }
  return { headers, send, call };
}
