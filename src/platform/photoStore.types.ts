/** The system may empty a `cache` store when it runs short of space; never a `kept` one. */
export type PhotoStoreKind = "kept" | "cache";

/** A named folder of JPEG files. */
export interface PhotoStore {
  /** All of it or nothing. Throws `deviceDiskFull`. */
  write: (name: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  read: (name: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  has: (name: string) => Promise<boolean>;
  /** An address for an image to show, good until `release`. */
  open: (name: string) => Promise<OpenFile | null>;
  remove: (name: string) => Promise<void>;
  list: () => Promise<{ name: string; savedAt: number }[]>;
  clear: () => Promise<void>;
}

export interface OpenFile {
  uri: string;
  release: () => void;
}
