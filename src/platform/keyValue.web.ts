import { delMany, get, keys, set, update } from "idb-keyval";
import type { KeyValueStore } from "./keyValue.types";

export function openKeyValueStore(name: string): KeyValueStore {
  const prefix = `${name}/`;
  return {
    keys: async () =>
      (await keys<string>())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    get: (key) => get(prefix + key),
    set: (key, value) => set(prefix + key, value),
    update: (key, change) => update(prefix + key, change),
    remove: (removed) => delMany(removed.map((key) => prefix + key)),
  };
}
