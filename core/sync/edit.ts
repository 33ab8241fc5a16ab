import { itemOf, listOf, orderOf, toPaths, type Paths } from "./paths";
import { stampsOf, versionOfPaths } from "./stamps";
import type { Version } from "./versions";

const asText = (value: unknown) => JSON.stringify(value ?? "");

/** A field that is left out, null or empty is the same to a person. */
const isSame = (a: unknown, b: unknown) => a === b || asText(a) === asText(b);

function changedPaths(before: Paths, after: Paths, list?: string): string[] {
  const changed = [...after.keys()].filter(
    (path) => path !== list && !isSame(before.get(path), after.get(path)),
  );
  if (!list || !after.has(list)) return changed;
  const [was, now] = [orderOf(before, list), orderOf(after, list)];
  const removed = was.filter((key) => !now.includes(key));
  // Adding at the end and removing leave the order open to another device's change.
  const reordered = was
    .filter((key) => now.includes(key))
    .some((key, at) => key !== now[at]);
  return [
    ...changed,
    ...removed.map((key) => `${list}.${key}`),
    ...(reordered ? [list] : []),
  ];
}

export interface Edit {
  /** Those that are left out stay as they are, also ones that this build does not know. */
  fields: object;
  /** The values that the person started from, if they may be older than the record. */
  shown?: object;
}

/** Lays what the person changed over `current`. Gives `current` itself if that is nothing. */
export function editVersion(
  current: Version,
  { fields, shown }: Edit,
  stamp: number,
): Version {
  const { id, entity } = current;
  const paths = toPaths(entity, JSON.parse(current.content ?? "{}"));
  const after = toPaths(entity, { ...fields, id });
  const before = shown ? toPaths(entity, { ...shown, id }) : paths;
  const changed = new Set(changedPaths(before, after, listOf(entity)));
  if (changed.size === 0) return current;

  // Editing an item brings it back if it was removed elsewhere.
  const edited = new Set([...changed].map(itemOf));
  for (const path of after.keys()) {
    const item = itemOf(path);
    if (edited.has(path) || (item && edited.has(item) && !paths.has(item)))
      changed.add(path);
  }

  const stamps = stampsOf(current);
  for (const path of changed) {
    stamps[path] = stamp;
    if (after.has(path)) paths.set(path, after.get(path));
    else paths.delete(path);
  }
  return versionOfPaths(current, paths, stamps, stamp);
}
