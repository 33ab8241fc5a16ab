import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { readdirSync } from "node:fs";
import type { FastifyInstance, RouteOptions } from "fastify";
import { routeUrl } from "@/core/route";
import { createTestServer, type TestServer } from "../server";
import type { CallerRow } from "./row";
import { createWorld, type CallerKind, type People } from "./world";

export const features = await Promise.all(
  readdirSync(new URL("rows", import.meta.url)).map(async (file) => {
    const name = file.replace(/\.ts$/, "");
    const { rows } = await import(`./rows/${name}.ts`);
    return { name, rows: rows as CallerRow[] };
  }),
);

export const titleOf = ({ route, when = "" }: CallerRow) =>
  `${route.method} ${route.path} ${when}`.trim();

/** A test server, and every route that it registers, those hidden from its description included. */
export async function createServerWithRoutes() {
  const routes: RouteOptions[] = [];
  const watch = (message: unknown) =>
    (message as { fastify: FastifyInstance }).fastify.addHook(
      "onRoute",
      (route) => {
        if (route.method !== "HEAD") routes.push(route);
      },
    );
  subscribe("fastify.initialization", watch);
  const server = await createTestServer({ RATE_LIMIT: "100000000" });
  unsubscribe("fastify.initialization", watch);
  return { server, routes };
}

/** Sets a row up in a new world. `send` makes its request, or a changed copy of it. */
export async function stage(
  server: TestServer,
  people: People,
  row: CallerRow,
  caller: CallerKind,
) {
  const world = await createWorld(server, people, row.settings);
  const request = await row.request(world, caller);
  const { headers } =
    caller === "anonymous"
      ? server.anonymous
      : await (row.sender?.(world, caller) ?? people[caller]);
  const { method } = row.route;
  const send = (input: object = request) =>
    server.app.inject({
      method,
      headers,
      ...("url" in input
        ? input
        : {
            url: routeUrl(row.route, input),
            payload: (input as { body?: object }).body,
          }),
    });
  return { world, request, send };
}
