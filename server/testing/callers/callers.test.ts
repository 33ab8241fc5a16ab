import { afterAll, describe, expect, test, vi } from "vitest";
import type { CallerRow } from "./row";
import { createServerWithRoutes, features, stage, titleOf } from "./table";
import { CALLERS, signInCast, type CallerKind } from "./world";

// Sign-in codes go to the terminal.
vi.spyOn(console, "log").mockImplementation(() => {});
const { server, routes } = await createServerWithRoutes();
const people = await signInCast(server);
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
  const { world, send } = await stage(server, people, row, caller);
  const before = await stateOf(world.community.id);
  const published = server.published.length;

  const { statusCode, body } = await send();

  if (statusCode < 300) return "allowed";
  const refusals = caller === "anonymous" ? [401] : [403, 404, 409];
  if (!refusals.includes(statusCode)) return `${statusCode} ${body}`;
  expect(await stateOf(world.community.id)).toEqual(before);
  expect(server.published.slice(published)).toEqual([]);
  return "refused";
}

describe.each(features)("$name", ({ rows }) => {
  for (const row of rows)
    test(titleOf(row), async () => {
      const outcomes: Record<string, string> = {};
      const expected: Record<string, string> = {};
      for (const caller of CALLERS) {
        outcomes[caller] = await outcomeOf(row, caller);
        expected[caller] = row.allowed.includes(caller) ? "allowed" : "refused";
      }
      expect(outcomes).toEqual(expected);
    });
});

test("every route has a row", () => {
  const covered = features.flatMap(({ rows }) =>
    rows.map(({ route }) => `${route.method} ${route.path}`),
  );
  const served = routes.map(({ method, url }) => `${method} ${url}`);
  expect(served).toContain("GET /openapi.json");
  // The socket signs in with its first frame, which its own tests cover.
  expect(
    served.filter((route) => route !== "GET /ws" && !covered.includes(route)),
  ).toEqual([]);
});
