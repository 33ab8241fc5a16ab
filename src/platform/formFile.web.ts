import type { NamedFile } from "./files.types";

export const formFile = ({ name, type, bytes }: NamedFile): Blob =>
  new File([bytes], name, { type });
