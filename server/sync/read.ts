import { setImmediate } from "node:timers/promises";
import { sql } from "kysely";
import type { Entity, RecordOf } from "@/core/records";
import {
  readingOfExpense,
  readingOfService,
  type Reading,
} from "@/core/sync/derived";
import type { Database } from "../database/types";

const PAGE_ROWS = 500;

/** One column of an owner's live records of one kind, parsed. */
async function* readColumn<Value>(
  db: Database,
  ownerId: string,
  entity: Entity,
  column: "content" | "tripReading",
): AsyncGenerator<Value & { updatedAt: number }> {
  const limit = entity === "trip" && column === "content" ? 1 : PAGE_ROWS;
  // By id, so that a record that is edited meanwhile is still read exactly once.
  for (let after = ""; ;) {
    const page = await db
      .selectFrom("syncRecords")
      .select(["id", "updatedAt", sql.ref<string | null>(column).as("json")])
      .where("ownerId", "=", ownerId)
      .where("id", ">", after)
      .where("entity", "=", entity)
      .where("size", ">", 0)
      .orderBy("id")
      .limit(limit)
      .execute();
    for (const { id, updatedAt, json } of page) {
      if (json) yield { ...JSON.parse(json), updatedAt };
      after = id;
    }
    if (page.length < limit) return;
    await setImmediate();
  }
}

/** An owner's live records of one kind. Only a page of them is in memory at a time. */
export const readRecords = <E extends Entity>(
  db: Database,
  ownerId: string,
  entity: E,
) => readColumn<RecordOf<E>>(db, ownerId, entity, "content");

/** Every reading of an owner's vehicles, with those that follow from other records. */
export async function* readReadings(
  db: Database,
  ownerId: string,
): AsyncGenerator<Reading> {
  yield* readRecords(db, ownerId, "odometerReading");
  yield* readColumn<Reading>(db, ownerId, "trip", "tripReading");
  for await (const service of readRecords(db, ownerId, "service"))
    yield readingOfService(service);
  for await (const expense of readRecords(db, ownerId, "expense")) {
    const reading = readingOfExpense(expense);
    if (reading) yield reading;
  }
}

export async function collect<Item>(items: AsyncIterable<Item>) {
  const all: Item[] = [];
  for await (const item of items) all.push(item);
  return all;
}
