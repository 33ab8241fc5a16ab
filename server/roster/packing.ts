import { deflateSync, inflateSync } from "node:zlib";

/** A value as compressed JSON. Passing a roster between processes copies it several times. */
export interface Packed<Value> {
  bytes: Uint8Array;
  /** Only carries the type. */
  value?: Value;
}

export const packJson = <Value>(json: string): Packed<Value> => ({
  bytes: deflateSync(json, { level: 1 }),
});

export const pack = <Value>(value: Value) =>
  packJson<Value>(JSON.stringify(value));

export const unpack = <Value>({ bytes }: Packed<Value>) =>
  JSON.parse(inflateSync(bytes).toString()) as Value;
