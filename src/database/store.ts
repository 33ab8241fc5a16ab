import { and, isNull, sql } from "drizzle-orm";
import type { Entity } from "@/core/records";
import type { Version } from "@/core/sync/versions";
import { among, putRows } from "./bulk";
import type { Database, Reader } from "./connection";
import { entitiesShowing, hide, show } from "./project";
import { records } from "./schema";

type Head = Pick<Version, "id" | "entity" | "content">;

/** What is known of these records. The content of a live one is left empty. */
async function readHeads(tx: Database, ids: string[]) {
  const rows = await tx
    .select({
      id: records.id,
      entity: records.entity,
      content: sql<string | null>`iif(${records.content} is null, null, '')`,
    })
    .from(records)
    .where(among(records.id, ids));
  return new Map(rows.map((row) => [row.id, row]));
}

export async function deletedVehiclesOf(
  db: Reader,
  versions: Pick<Version, "vehicleId">[],
): Promise<Set<string | null>> {
  const ids = [...new Set(versions.flatMap((each) => each.vehicleId ?? []))];
  if (ids.length === 0) return new Set();
  const rows = await db
    .select({ id: records.id })
    .from(records)
    .where(and(among(records.id, ids), isNull(records.content)));
  return new Set(rows.map(({ id }) => id));
}

/**
 * The one write path, for local and pulled versions alike. Gives the entities that changed.
 *
 * A deleted vehicle's records are only hidden here. The server turns them into tombstones
 * once it has accepted the deletion; if the deletion is taken back, they show again.
 */
export async function storeVersions(
  tx: Database,
  versions: Version[],
  known?: { before: Map<string, Head>; deletedVehicles: Set<string | null> },
): Promise<Entity[]> {
  if (versions.length === 0) return [];
  const ids = versions.map(({ id }) => id);
  const before = known?.before ?? (await readHeads(tx, ids));
  await putRows(tx, records, versions);

  const vehicleIds = (deleted: boolean) =>
    versions
      .filter(
        ({ id, entity, content }) =>
          entity === "vehicle" &&
          (content === null) === deleted &&
          (before.get(id)?.content === null) !== deleted,
      )
      .map(({ id }) => id);
  const [gone, back] = [vehicleIds(true), vehicleIds(false)];
  const orphaned = gone.length
    ? await tx
        .select({ id: records.id, entity: records.entity })
        .from(records)
        .where(among(records.vehicleId, gone))
    : [];
  const returned = back.length
    ? await tx.select().from(records).where(among(records.vehicleId, back))
    : [];

  const deletedVehicles =
    known?.deletedVehicles ?? (await deletedVehiclesOf(tx, versions));
  await hide(tx, [...ids.flatMap((id) => before.get(id) ?? []), ...orphaned]);
  await show(tx, [
    ...versions.filter(({ vehicleId }) => !deletedVehicles.has(vehicleId)),
    ...returned,
  ]);
  return entitiesShowing([...versions, ...orphaned, ...returned]);
}
