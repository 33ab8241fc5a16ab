import { Directory, File, Paths } from "expo-file-system";
import { discard, filesIn, writeWhole } from "./disk";
import type { KeyValueStore } from "./keyValue.types";

const EXTENSION = ".json";

/** A file for each key, since AsyncStorage on Android cannot read a value over 2 MB. */
export function openKeyValueStore(name: string): KeyValueStore {
  const folder = new Directory(Paths.document, `values-${name}`);
  const file = (key: string) => new File(folder, key + EXTENSION);
  const read = (key: string) =>
    file(key).exists ? JSON.parse(file(key).textSync()) : undefined;
  const write = (key: string, value: unknown) =>
    writeWhole(folder, key + EXTENSION, JSON.stringify(value));

  return {
    keys: async () =>
      filesIn(folder)
        .filter((each) => each.name.endsWith(EXTENSION))
        .map((each) => each.name.slice(0, -EXTENSION.length)),
    get: async (key) => read(key),
    set: async (key, value) => write(key, value),
    update: async (key, change) => write(key, change(read(key))),
    remove: async (keys) => keys.map(file).forEach(discard),
  };
}
