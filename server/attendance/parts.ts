import { createHash } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import { sql, type Expression, type SqlBool } from "kysely";
import {
  ALL_PARTS,
  PART_LENGTH,
  type ChangedParts,
} from "@/core/attendance/parts";
import type { Database } from "../database/types";

/** An answer ends with the part that takes it past this many items. */
const PAGE_ITEMS = 500;

interface List<Item> {
  /** Rows of a membership's `id` and a `stamp`, which changes whenever its item does. */
  stamps: Expression<{ id: string; stamp: string }>;
  /** Whatever else the items depend on. */
  shared?: string;
  read: (part: string) => Promise<Item[]>;
}

/** The ids of one part, as a range that an index can serve. */
export const inPart = (column: string, part: string) =>
  sql<SqlBool>`${sql.ref(column)} > ${part} and ${sql.ref(column)} < (cast(${part} as text) || 'g')`;

/** The version of each part whose name starts with that digit. */
async function versionsUnder<Item>(
  db: Database,
  { stamps, shared = "" }: List<Item>,
  digit: string,
) {
  const { rows } = await sql<{ part: string; content: string }>`
    select substr("id", 1, ${sql.lit(PART_LENGTH)}) as "part",
      string_agg("id" || "stamp", ',' order by "id", "stamp") as "content"
    from ${stamps} as "stamps" where ${inPart("id", digit)} group by 1`.execute(
    db,
  );
  const seed = createHash("sha256").update(shared);
  return new Map(
    rows.map(({ part, content }) => [
      part,
      seed.copy().update(content).digest("base64url").slice(0, 8),
    ]),
  );
}

/** The parts of a list that differ from the versions that the caller has. Other requests get turns in between. */
export async function changesOf<Item>(
  db: Database,
  list: List<Item>,
  known: Record<string, string>,
): Promise<ChangedParts<Item>> {
  const parts: ChangedParts<Item>["parts"] = {};
  let count = 0;
  for (const digit of "0123456789abcdef") {
    // Read before the items, so that an item is never older than its part's version.
    const versions = await versionsUnder(db, list, digit);
    for (const part of ALL_PARTS.filter((name) => name.startsWith(digit))) {
      const version = versions.get(part);
      if (known[part] === version) continue;
      if (count >= PAGE_ITEMS) return { parts, more: true };
      const items = version ? await list.read(part) : [];
      parts[part] = { version: version ?? "", items };
      count += items.length;
    }
    await nextTurn();
  }
  return { parts, more: false };
}
