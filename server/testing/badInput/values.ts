import fc from "fast-check";
import { z } from "zod";

const NUL = "a\u0000b";

/** Values that have broken servers: at the edges of types, of SQL and of the calendar. */
export const HOSTILE: unknown[] = [
  undefined,
  null,
  true,
  [],
  [null],
  {},
  { length: 1e9 },
  -1,
  0,
  0.5,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  "",
  " ",
  NUL,
  "\ud800",
  "%_\\'\"--;",
  "__proto__",
  "constructor",
  "😀".repeat(40),
  "x".repeat(5000),
  "99999999999999999999",
  "0000-01-01",
  "2027-02-30",
  "9999-12-31",
  "0000-01-01T00:00:00+23:59",
  "9999-12-31T23:59:59-23:59",
  "00000000-0000-4000-8000-000000000000",
  "/media/00000000-0000-4000-8000-000000000000",
  ...fc.sample(fc.jsonValue({ maxDepth: 3 }), { seed: 7, numRuns: 6 }),
  ...fc.sample(fc.string({ unit: "binary" }), { seed: 7, numRuns: 4 }),
];

const KEYS = [NUL, "x", 0.5, 1e308, -1];

/** Cursors that decode well, so that their contents reach the query. */
export const HOSTILE_CURSORS = [
  ...KEYS,
  ...KEYS.flatMap((first) => [
    [first],
    ...KEYS.flatMap((second) => [
      [first, second],
      [first, second, second],
    ]),
  ]),
].map((key) => Buffer.from(JSON.stringify(key)).toString("base64url"));

export type Path = string[];

const isTree = (value: unknown): value is object =>
  typeof value === "object" && value !== null;

/** Every place in a value, through the first item of each list. */
function pathsIn(value: unknown): Path[] {
  if (!isTree(value)) return [];
  return Object.entries(
    Array.isArray(value) ? value.slice(0, 1) : value,
  ).flatMap(([key, child]) => [
    [key],
    ...pathsIn(child).map((path) => [key, ...path]),
  ]);
}

/** The places in a good value, and the fields of its schema that it leaves out. */
export function pathsOf(schema: z.ZodType, value: unknown): Path[] {
  const { properties = {} } = z.toJSONSchema(schema, {
    io: "input",
    unrepresentable: "any",
  });
  const leftOut = Object.keys(properties).filter(
    (name) => !(name in Object(value)),
  );
  return [...pathsIn(value), ...leftOut.map((name) => [name])];
}

export function withValueAt(
  tree: unknown,
  [key, ...rest]: Path,
  value: unknown,
): unknown {
  if (key === undefined) return value;
  const copy = Array.isArray(tree) ? [...tree] : { ...Object(tree) };
  copy[key] = withValueAt(copy[key], rest, value);
  return copy;
}
