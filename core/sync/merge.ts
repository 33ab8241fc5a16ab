import { itemOf, toPaths, type Paths } from "./paths";
import {
  hasNewerField,
  stampAt,
  stampsOf,
  versionOfPaths,
  type FieldStamps,
} from "./stamps";
import { supersedes, type Version } from "./versions";

/** A vehicle's records go with it, so editing its fields never undoes its deletion. */
const againstDeletion = (version: Version): Version =>
  version.entity === "vehicle"
    ? { ...version, updatedAt: stampsOf(version)["*"] }
    : version;

const sideOf = (version: Version) => ({
  paths: toPaths(version.entity, JSON.parse(version.content ?? "{}")),
  stamps: stampsOf(version),
});

function mergeFields(current: Version, incoming: Version): Version {
  const [ours, theirs] = [sideOf(current), sideOf(incoming)];
  const stamps: FieldStamps = { ...ours.stamps, ...theirs.stamps };
  for (const path of Object.keys(stamps))
    stamps[path] = Math.max(
      stampAt(ours.stamps, path),
      stampAt(theirs.stamps, path),
    );

  const paths: Paths = new Map();
  for (const path of new Set([...ours.paths.keys(), ...theirs.paths.keys()])) {
    const item = itemOf(path);
    const theyWin =
      item && ours.paths.has(item) !== theirs.paths.has(item)
        ? theirs.paths.has(item)
        : stampAt(theirs.stamps, path) > stampAt(ours.stamps, path);
    const value = (theyWin ? theirs : ours).paths.get(path);
    if (value !== undefined) paths.set(path, value);
  }
  const updatedAt = Math.max(current.updatedAt, incoming.updatedAt) + 1;
  return versionOfPaths(current, paths, stamps, updatedAt);
}

const includesAllOf = (version: Version, other: Version) =>
  version.updatedAt > other.updatedAt && !hasNewerField(other, version);

/** Whether `mergeVersions` will read the content, and not only the stamps. */
export const needsMerging = (current: Version, incoming: Version): boolean =>
  hasNewerField(incoming, current) && !includesAllOf(incoming, current);

/**
 * Gives each field its later edit; on a tie, that of `current`, which is the server's.
 * Answers with one of the two itself if that one holds everything.
 */
export function mergeVersions(current: Version, incoming: Version): Version {
  if (current.content === null || incoming.content === null)
    return supersedes(againstDeletion(incoming), againstDeletion(current))
      ? incoming
      : current;
  if (needsMerging(current, incoming)) return mergeFields(current, incoming);
  return hasNewerField(incoming, current) ? incoming : current;
}
