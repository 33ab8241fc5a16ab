import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

export const randomBytes = (length: number): Uint8Array =>
  getRandomValues(new Uint8Array(length));

// Browsers offer `randomUUID` only over https.
export const newId = (): string => v4({ random: randomBytes(16) });
