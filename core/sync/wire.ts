import type { Entity } from "../records";
import { tombstoneOf, versionOf, type Version } from "./versions";

export interface Change {
  /** A newer build may know more kinds than `Entity` names. */
  entity: string;
  row: { id: string; [field: string]: unknown };
  fieldStamps?: Record<string, number>;
}

/** A version as the JSON of a change. Its content is spliced in, never parsed again. */
export function changeText(version: Omit<Version, "vehicleId">): string {
  const stamp = new Date(version.updatedAt).toISOString();
  const fields =
    version.content?.slice(0, -1) ??
    `{"id":${JSON.stringify(version.id)},"deletedAt":"${stamp}"`;
  const rest = version.fieldStamps
    ? `,"fieldStamps":${version.fieldStamps}`
    : "";
  return `{"entity":"${version.entity}","row":${fields},"updatedAt":"${stamp}"}${rest}}`;
}

/** With `fieldStamps`, even empty ones, the server merges a change field by field. */
export const changeToPush = (version: Version): Change => ({
  fieldStamps: {},
  ...JSON.parse(changeText(version)),
});

/** For changes that the server has already checked. */
export function versionOfChange(change: Change): Version {
  const { updatedAt, deletedAt, ...record } = change.row;
  const entity = change.entity as Entity;
  const stamp = Date.parse(String(updatedAt));
  if (deletedAt) return tombstoneOf({ id: record.id, entity }, stamp);
  const version = versionOf(entity, record, stamp);
  if (change.fieldStamps)
    version.fieldStamps = JSON.stringify(change.fieldStamps);
  return version;
}
