import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { readdirSync } from "node:fs";
import type { FastifyInstance, RouteOptions } from "fastify";
import { routeUrl } from "@/core/route";
import { createTestServer, type TestServer } from "../server";
import type { CallerRow, RawRequest } from "./row";
import { createWorld, type CallerKind, type People, type World } from "./world";

export const loadFeatures = () =>
  Promise.all(
    readdirSync(new URL("rows", import.meta.url)).map(async (file) => {
      const name = file.replace(/\.ts$/, "");
      const { rows } = await import(`./rows/${name}.ts`);
      return { name, rows: rows as CallerRow[] };
    }),
  );

/** By route, its first row that lets somebody through, and who that is: an admin where one may. */
export async function loadGoodCalls() {
  const calls = new Map<string, { row: CallerRow; caller: CallerKind }>();
  for (const row of (await loadFeatures()).flatMap(({ rows }) => rows)) {
    const name = `${row.route.method} ${row.route.path}`;
    const caller = row.allowed.includes("admin") ? "admin" : row.allowed[0];
    if (caller && !calls.has(name)) calls.set(name, { row, caller });
  }
  return calls;
}

/** The routes that no row calls with success. The socket signs in with its first frame, which its own tests cover. */
export async function routesLeftOut(routes: RouteOptions[]) {
  const calls = await loadGoodCalls();
  return routes
    .map(({ method, url }) => `${method} ${url}`)
    .filter((name) => name !== "GET /ws" && !calls.has(name));
}

export const titleOf = ({ route, when = "" }: CallerRow) =>
  `${route.method} ${route.path} ${when}`.trim();

/** A test server, and every route that it registers, those hidden from its description included. */
export async function createServerWithRoutes(env = {}) {
  const routes: RouteOptions[] = [];
  const watch = (message: unknown) =>
    (message as { fastify: FastifyInstance }).fastify.addHook(
      "onRoute",
      (route) => {
        if (route.method !== "HEAD") routes.push(route);
      },
    );
  subscribe("fastify.initialization", watch);
  const server = await createTestServer({
    RATE_LIMIT: "100000000",
    IOS_APP_ID: "ABCDE12345.id.garasi.app",
    ANDROID_CERT_SHA256: "AB".repeat(32),
    ...env,
  });
  unsubscribe("fastify.initialization", watch);
  return { server, routes };
}

/** Sets a row up in this world. `asHttp` spells out its request, or a changed copy of it. */
export async function stageIn(
  world: World,
  row: CallerRow,
  caller: CallerKind,
) {
  const request = await row.request(world, caller);
  const { headers } =
    caller === "anonymous"
      ? world.server.anonymous
      : await (row.sender?.(world, caller) ?? world.people[caller]);
  const asHttp = (input: object = request) => ({
    method: row.route.method,
    headers,
    ...("url" in input
      ? (input as RawRequest)
      : {
          url: routeUrl(row.route, input),
          payload: (input as { body?: object }).body,
        }),
  });
  return { request, asHttp };
}

/** Sets a row up in a new world. `send` makes its request, or a changed copy of it. */
export async function stage(
  server: TestServer,
  people: People,
  row: CallerRow,
  caller: CallerKind,
) {
  const world = await createWorld(server, people, row.settings);
  const { request, asHttp } = await stageIn(world, row, caller);
  const send = (input?: object) => server.app.inject(asHttp(input));
  return { world, request, send };
}
