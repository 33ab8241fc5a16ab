import { fromPaths, type Paths } from "./paths";
import { versionOf, type Version } from "./versions";

/** When each path was last edited. `*` stands for all that are not named. */
export type FieldStamps = { "*": number; [path: string]: number };

/** Room for a full service, and for the latest of the items that were taken off it. */
export const MAX_FIELD_STAMPS = 300;

type Stamped = Pick<Version, "updatedAt" | "fieldStamps">;

export const stampsOf = (version: Stamped): FieldStamps => ({
  "*": version.updatedAt,
  ...JSON.parse(version.fieldStamps ?? "{}"),
});

export const stampAt = (stamps: FieldStamps, path: string): number =>
  Math.max(stamps[path] ?? 0, stamps["*"]);

/** Whether `version` holds an edit that `other` lacks. */
export function hasNewerField(version: Stamped, other: Stamped): boolean {
  const theirs = stampsOf(other);
  return Object.entries(stampsOf(version)).some(
    ([path, stamp]) => stamp > stampAt(theirs, path),
  );
}

/** The same version with none of its stamps after `updatedAt`. */
export function restamp<V extends Stamped>(version: V, updatedAt: number): V {
  const stamps = Object.entries(stampsOf(version)).map(([path, stamp]) => [
    path,
    Math.min(stamp, updatedAt),
  ]);
  const fieldStamps =
    version.fieldStamps && JSON.stringify(Object.fromEntries(stamps));
  return { ...version, updatedAt, fieldStamps };
}

export function versionOfPaths(
  { entity }: Pick<Version, "entity">,
  paths: Paths,
  stamps: FieldStamps,
  updatedAt: number,
): Version {
  const isLive = (path: string) => Number(path === "*" || paths.has(path));
  const kept = Object.entries(stamps)
    .filter(([path, stamp]) => path === "*" || stamp > stamps["*"])
    .sort(([a, first], [b, second]) => isLive(b) - isLive(a) || second - first)
    .slice(0, MAX_FIELD_STAMPS);
  return {
    ...versionOf(entity, fromPaths(entity, paths), updatedAt),
    fieldStamps: JSON.stringify(Object.fromEntries(kept)),
  };
}
