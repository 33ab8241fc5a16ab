/** Where pictures are kept. A key is written once and never changes. */
export interface MediaStore {
  /** Durable by the time that it resolves. */
  put: (key: string, bytes: Uint8Array) => Promise<void>;
  get: (key: string) => Promise<Buffer | null>;
  /** A key that is not there is no error. */
  remove: (key: string) => Promise<void>;
}

/** Spread over 256 folders, so that none grows huge. */
export function storeKeys(file: string) {
  const stem = `${file.slice(0, 2)}/${file}`;
  return {
    full: `${stem}.jpg`,
    thumb: `${stem}.thumb.jpg`,
    /** Made from the thumbnail when it is first needed. */
    portrait: `${stem}.portrait.jpg`,
  };
}
