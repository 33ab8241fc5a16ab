import type { NamedFile } from "./files.types";

/**
 * A file as a part of a form. React Native cannot make a Blob from bytes, and Expo's fetch
 * refuses `{uri}` parts; it takes any object with a name, a type and `bytes()`.
 */
export const formFile = ({ name, type, bytes }: NamedFile): Blob =>
  ({ name, type, bytes: async () => bytes }) as unknown as Blob;
