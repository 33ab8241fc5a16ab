import { getRandomValues, randomUUID } from "expo-crypto";

export const newId = (): string => randomUUID();

export const randomBytes = (length: number): Uint8Array =>
  getRandomValues(new Uint8Array(length));
