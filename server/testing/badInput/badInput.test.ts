import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, test, vi } from "vitest";
import type { z } from "zod";
import { isProblemCode } from "@/core/problems";
import type { CallerRow } from "../callers/row";
import {
  createServerWithRoutes,
  loadGoodCalls,
  stage,
  titleOf,
} from "../callers/table";
import { signInCast } from "../callers/world";
import { HOSTILE, HOSTILE_CURSORS, pathsOf, withValueAt } from "./values";

// Sign-in codes go to the terminal.
vi.spyOn(console, "log").mockImplementation(() => {});
const { server, routes } = await createServerWithRoutes();
const people = await signInCast(server);
afterAll(() => server.close());

const outcomeOf = ({ statusCode, body }) =>
  statusCode >= 400 && statusCode < 500 && isProblemCode(JSON.parse(body).code)
    ? "refused"
    : `${statusCode} ${body.slice(0, 100)}`;

const BAD_BODIES = [
  ["application/json", '{"cut":'],
  ["application/json", "[".repeat(10_000)],
  ["application/json", '{"__proto__":{}}'],
  ["application/json", Buffer.of(0xff, 0xfe, 0)],
  ["application/xml", "<a/>"],
  [";;", "{}"],
];
// A route that takes no body has no reason to refuse these.
const ODD_BODIES = [
  ["application/json", "null"],
  ["application/json", "[]"],
  ["application/json", '"text"'],
  ["text/plain", "text"],
  ["multipart/form-data", "no boundary"],
  [
    "multipart/form-data; boundary=x",
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
  ],
  ["multipart/form-data; boundary=x", "--x--\r\n"],
];
const BAD_SEGMENTS = [
  "%00",
  "%E0%A4%A",
  "%ED%A0%80",
  "..%2F..",
  "'",
  "x".repeat(500),
];

describe("a request that cannot be read", () => {
  test.each(routes)("$method $url", async ({ method, url }) => {
    const { headers } = await server.signIn();
    const send = (segment, type?, payload?) =>
      server.app.inject({
        method,
        url: url.replace(/:\w+/g, segment),
        headers: { ...headers, ...(type && { "content-type": type }) },
        payload,
      });
    if (url.includes(":")) {
      for (const segment of BAD_SEGMENTS)
        expect(outcomeOf(await send(segment)), segment).toBe("refused");
    }
    if (method !== "GET") {
      for (const body of BAD_BODIES)
        expect(outcomeOf(await send(randomUUID(), ...body)), body[0]).toBe(
          "refused",
        );
      for (const body of ODD_BODIES)
        expect(
          (await send(randomUUID(), ...body)).statusCode,
          body.join(),
        ).toBeLessThan(500);
    }
    expect((await send(randomUUID())).statusCode).toBeLessThan(500);
  });
});

/** A URL carries only text, and has no way to say "empty" or half a surrogate pair. */
const asUrlText = (values: unknown[]) =>
  values
    .map((value) =>
      typeof value === "string" ? value.toWellFormed() : JSON.stringify(value),
    )
    .filter(Boolean);

/** JSON leaves out a key whose value is undefined. */
const asSent = (value) => JSON.parse(JSON.stringify({ value })).value;

/** The row's good request with one place changed: first what the schema refuses, then what it lets through. */
function* changesOf({ route }: CallerRow, good: object) {
  for (const part of ["params", "query", "body"] as const) {
    const schema: z.ZodType | undefined = route[part];
    if (!schema) continue;
    for (const inner of pathsOf(schema, good[part])) {
      const path = [part, ...inner];
      const values =
        part === "body"
          ? HOSTILE
          : asUrlText([
              ...HOSTILE,
              ...(inner[0] === "cursor" ? HOSTILE_CURSORS : []),
            ]);
      const passes = (value) =>
        schema.safeParse(asSent(withValueAt(good[part], inner, value))).success;
      // Refused values all take one way through the server, so a few stand for the rest.
      const refused = values.filter((value) => !passes(value));
      for (const value of [refused[0], refused.at(-1)].slice(0, refused.length))
        yield { path, value, bad: true };
      for (const value of values.filter(passes))
        yield { path, value, bad: false };
    }
  }
}

const calls = await loadGoodCalls();

describe("a good request with one hostile value", () => {
  for (const { row, caller } of calls.values()) {
    const { params, query, body, method } = row.route;
    if (!params && !query && !body) continue;
    test(titleOf(row), async () => {
      let staged = await stage(server, people, row, caller);
      const faults = [];
      for (const { path, value, bad } of "url" in staged.request
        ? []
        : changesOf(row, staged.request)) {
        const response = await staged.send(
          withValueAt(staged.request, path, value) as object,
        );
        if (
          response.statusCode >= 500 ||
          (bad && outcomeOf(response) !== "refused")
        ) {
          faults.push(
            `${path.join(".")} = ${JSON.stringify(value)?.slice(0, 60)}: ${response.statusCode}`,
          );
        }
        // A success may have used up what the next request needs.
        if (method !== "GET" && response.statusCode < 300)
          staged = await stage(server, people, row, caller);
      }
      expect(faults).toEqual([]);
    });
  }
});
