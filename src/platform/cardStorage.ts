import { File, Paths } from "expo-file-system";

const file = (name: string) => new File(Paths.document, `${name}.json`);

/** Read at once and apart from the database, so that the card waits for nothing at launch. */
export const cardStorage = {
  getItem: (name: string): string | null =>
    file(name).exists ? file(name).textSync() : null,
  setItem(name: string, value: string): void {
    // A crash in the middle must not cost the card that was there.
    const partial = file(`${name}.partial`);
    partial.write(value);
    partial.moveSync(file(name), { overwrite: true });
  },
  removeItem(name: string): void {
    if (file(name).exists) file(name).delete();
  },
};
