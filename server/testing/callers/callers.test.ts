import { readdirSync } from "node:fs";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createTestServer, type TestServer } from "../server";
import type { CallerRow } from "./row";
import {
  CALLERS,
  createWorld,
  signInCast,
  type CallerKind,
  type People,
} from "./world";

const features = await Promise.all(
  readdirSync(new URL("rows", import.meta.url)).map(async (file) => {
    const name = file.replace(/\.ts$/, "");
    const { rows } = await import(`./rows/${name}.ts`);
    return { name, rows: rows as CallerRow[] };
  }),
);

let server: TestServer;
let people: People;

beforeAll(async () => {
  server = await createTestServer();
  people = await signInCast(server);
});
afterAll(() => server.close());

const stateOf = (id: string) =>
  Promise.all([
    server.context.db
      .selectFrom("communities")
      .selectAll()
      .where("id", "=", id)
      .execute(),
    server.context.db
      .selectFrom("memberships")
      .selectAll()
      .where("communityId", "=", id)
      .orderBy("id")
      .execute(),
  ]);

async function outcomeOf(row: CallerRow, caller: CallerKind) {
  const world = await createWorld(server, people, row.settings);
  const request = await row.request(world, caller);
  const client = caller === "anonymous" ? server.anonymous : people[caller];
  const before = await stateOf(world.community.id);
  const published = server.published.length;

  const { statusCode, body } = await ("url" in request
    ? server.app.inject({
        ...request,
        method: row.route.method,
        headers: client.headers,
      })
    : client.send(row.route, request));

  if (statusCode < 300) return "allowed";
  const refusals = caller === "anonymous" ? [401] : [403, 404, 409];
  if (!refusals.includes(statusCode)) return `${statusCode} ${body}`;
  expect(await stateOf(world.community.id)).toEqual(before);
  expect(server.published.slice(published)).toEqual([]);
  return "refused";
}

describe.each(features)("$name", ({ rows }) => {
  for (const row of rows)
    test(`${row.route.method} ${row.route.path} ${row.when ?? ""}`, async () => {
      const outcomes: Record<string, string> = {};
      const expected: Record<string, string> = {};
      for (const caller of CALLERS) {
        outcomes[caller] = await outcomeOf(row, caller);
        expected[caller] = row.allowed.includes(caller) ? "allowed" : "refused";
      }
      expect(outcomes).toEqual(expected);
    });
});

test("every community route has a row", () => {
  const covered = features.flatMap(({ rows }) =>
    rows.map(({ route }) => `${route.method} ${route.path}`),
  );
  const served = Object.entries(server.app.swagger().paths ?? {})
    .filter(([path]) =>
      /^\/(communities|memberships|invites|announcements)\b/.test(path),
    )
    .flatMap(([path, methods]) =>
      Object.keys(methods).map(
        (method) =>
          `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ":$1")}`,
      ),
    );
  expect(served.length).toBeGreaterThan(0);
  expect(served.filter((route) => !covered.includes(route))).toEqual([]);
});
