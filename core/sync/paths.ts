import type { Entity } from "../records";
import { withItemIds } from "./ids";

/**
 * A record as the values that are edited and merged one by one:
 *
 * | Path                  | Value                         |
 * | --------------------- | ----------------------------- |
 * | `color`               | The field's                   |
 * | `items`, `photoUrls`  | The keys of the list, in order |
 * | `items.KEY`           | True while it is in the list  |
 * | `items.KEY.costIdr`   | The field's                   |
 *
 * An item's key is its id, and a photo's is its URL.
 */
export type Paths = Map<string, unknown>;

export type Fields = { id: string; [field: string]: unknown };

const LISTS: Partial<Record<Entity, "items" | "photoUrls">> = {
  service: "items",
  vehicle: "photoUrls",
  trip: "photoUrls",
};

export const listOf = (entity: Entity) => LISTS[entity];

/** `items.KEY` for a field of that item. */
export function itemOf(path: string): string | undefined {
  const [list, key, field] = path.split(".");
  return field && `${list}.${key}`;
}

export const orderOf = (paths: Paths, list: string): string[] =>
  (paths.get(list) as string[] | undefined) ?? [];

export function toPaths(entity: Entity, record: Fields): Paths {
  const paths: Paths = new Map(Object.entries(record));
  const list = listOf(entity);
  if (!list || !record[list]) return paths;
  if (list === "items") {
    const items = withItemIds(record.id, record.items as { id?: string }[]);
    paths.set(
      list,
      items.map(({ id }) => id),
    );
    for (const { id, ...item } of items)
      for (const [field, value] of Object.entries(item))
        paths.set(`${list}.${id}.${field}`, value);
  }
  for (const key of orderOf(paths, list)) paths.set(`${list}.${key}`, true);
  return paths;
}

/** Entries of the list that its order does not name go at its end. */
export function fromPaths(entity: Entity, paths: Paths): Fields {
  const record: Fields = { id: "" };
  const items = new Map<string, Fields>();
  const keys: string[] = [];
  for (const [path, value] of paths) {
    const [, key, field] = path.split(".");
    if (!key) record[path] = value;
    else if (!field) keys.push(key);
    else items.set(key, { id: key, ...items.get(key), [field]: value });
  }
  const list = listOf(entity);
  if (list)
    record[list] = [...new Set([...orderOf(paths, list), ...keys])]
      .filter((key) => paths.get(`${list}.${key}`))
      .map((key) => items.get(key) ?? key);
  return record;
}
