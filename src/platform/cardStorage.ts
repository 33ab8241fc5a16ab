import { File, Paths } from "expo-file-system";
import { discard, writeWhole } from "./disk";

const file = (name: string) => new File(Paths.document, `${name}.json`);

/** Read synchronously, so that the card waits for nothing at launch. */
export const cardStorage = {
  getItem: (name: string): string | null =>
    file(name).exists ? file(name).textSync() : null,
  setItem: (name: string, value: string): void =>
    writeWhole(Paths.document, `${name}.json`, value),
  removeItem: (name: string): void => discard(file(name)),
};
