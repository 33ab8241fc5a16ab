import type { z } from "zod";
import { Problem } from "@/core/problems";
import type { Page } from "@/core/route";

/** The sort key that a cursor carries, or undefined for the first page. */
export function readCursor<Key>(
  cursor: string | undefined,
  schema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, "base64url").toString()),
    );
  } catch {
    throw new Problem("invalid", { field: "cursor" });
  }
}

/** Makes a page from rows fetched with `limit(size + 1)`; the extra row shows that there is more. */
export function toPage<Row>(
  rows: Row[],
  size: number,
  keyOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last
      ? Buffer.from(JSON.stringify(keyOf(last))).toString("base64url")
      : null,
  };
}

/** A page as JSON, for items that are JSON already. */
export const pageText = <Row>(
  { items, nextCursor }: Page<Row>,
  textOf: (row: Row) => string,
): string =>
  `{"items":[${items.map(textOf).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
