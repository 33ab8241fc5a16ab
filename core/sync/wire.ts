import type { Entity } from "../records";
import { tombstoneOf, versionOf, type Version } from "./versions";

export interface Change {
  entity: Entity;
  row: { id: string; [field: string]: unknown };
}

/** A version as the JSON of a change. Its content is spliced in, never parsed again. */
export function changeText(version: Omit<Version, "vehicleId">): string {
  const stamp = new Date(version.updatedAt).toISOString();
  const fields =
    version.content?.slice(0, -1) ??
    `{"id":${JSON.stringify(version.id)},"deletedAt":"${stamp}"`;
  return `{"entity":"${version.entity}","row":${fields},"updatedAt":"${stamp}"}}`;
}

/** For changes that the server has already checked. */
export function versionOfChange({ entity, row }: Change): Version {
  const { updatedAt, deletedAt, ...record } = row;
  const stamp = Date.parse(String(updatedAt));
  return deletedAt
    ? tombstoneOf({ id: row.id, entity }, stamp)
    : versionOf(entity, record, stamp);
}
