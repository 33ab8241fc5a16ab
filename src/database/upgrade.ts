import { and, eq, gt, isNotNull, isNull, sql } from "drizzle-orm";
import { recordSchemas } from "@/core/records";
import { editVersion } from "@/core/sync/edit";
import { putCache, readCache } from "./cache";
import { announceChanges } from "./changes";
import type { Connection, Database } from "./connection";
import { baseOf, retryRejected } from "./outbox";
import { entitiesShowing, show } from "./project";
import { outbox, records } from "./schema";
import { deletedVehiclesOf, storeVersions } from "./store";

const KNOWN_FIELDS = "records/knownFields";
const PAGE_ROWS = 500;

/** Works out which fields an unsent whole row changed, so that it undoes no other edit. */
async function stampUnsentEdits(tx: Database): Promise<void> {
  const rows = await tx
    .select()
    .from(outbox)
    .innerJoin(records, eq(records.id, outbox.id))
    .where(and(isNotNull(outbox.baseContent), isNull(records.fieldStamps)));
  const edits = rows.flatMap(({ outbox: entry, records: edited }) =>
    edited.content
      ? editVersion(
          baseOf(edited, entry),
          { fields: JSON.parse(edited.content) },
          edited.updatedAt,
        )
      : [],
  );
  await storeVersions(tx, edits);
}

async function showPage(tx: Database, after: string) {
  const page = await tx
    .select({
      id: records.id,
      entity: records.entity,
      vehicleId: records.vehicleId,
      updatedAt: records.updatedAt,
      content: sql<string | null>`json_remove(${records.content}, '$.points')`,
    })
    .from(records)
    .where(gt(records.id, after))
    .orderBy(records.id)
    .limit(PAGE_ROWS);
  const deleted = await deletedVehiclesOf(tx, page);
  await show(
    tx,
    page.filter(({ vehicleId }) => !deleted.has(vehicleId)),
  );
  return page;
}

/**
 * After an upgrade, shows the fields and the kinds of record that the older build kept without
 * knowing them, and gives rejected changes another try. Otherwise it costs one read.
 */
export async function finishUpgrade({ db, transaction }: Connection) {
  const known = Object.entries(recordSchemas)
    .map(([entity, { shape }]) => `${entity}:${Object.keys(shape).join()}`)
    .join(" ");
  const knownBefore = await readCache(KNOWN_FIELDS, db);
  if (knownBefore === known) return;
  if (knownBefore === null) await transaction(stampUnsentEdits);
  for (let after: string | undefined = ""; after !== undefined;) {
    const from: string = after;
    const page = await transaction((tx) => showPage(tx, from));
    announceChanges(entitiesShowing(page), "sync");
    after = page[PAGE_ROWS - 1]?.id;
  }
  await transaction(async (tx) => {
    await retryRejected(tx);
    await putCache(tx, KNOWN_FIELDS, known);
  });
}
