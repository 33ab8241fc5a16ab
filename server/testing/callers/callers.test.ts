import { afterAll, describe, expect, test, vi } from "vitest";
import type { CallerRow } from "./row";
import {
  createServerWithRoutes,
  loadFeatures,
  routesLeftOut,
  stage,
  titleOf,
} from "./table";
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

describe.each(await loadFeatures())("$name", ({ rows }) => {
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

test("every route has a row", async () => {
  expect(routes.map(({ url }) => url)).toContain("/openapi.json");
  expect(await routesLeftOut(routes)).toEqual([]);
});
