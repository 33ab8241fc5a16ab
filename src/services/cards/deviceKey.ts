import { hex } from "@scure/base";
import { derivePublicKey, sign } from "@/core/cards/ed25519";
import { unsignedCardLink } from "@/core/cards/layout";
import type { Card } from "@/core/cards/schemas";
import { randomBytes } from "@/src/platform/random";
import { secureStorage } from "@/src/platform/secureStorage";
import { serverNow } from "../clock";

const NAME = "cardKey";

interface DeviceKey {
  secretKey: string;
  publicKey: string;
}

const readKey = (): DeviceKey | null =>
  JSON.parse(secureStorage.getItem(NAME) ?? "null");

/** Made at first use. The secret half never leaves the device. */
export async function deviceKey(): Promise<DeviceKey> {
  const known = readKey();
  if (known) return known;
  const secretKey = hex.encode(randomBytes(32));
  const publicKey = await derivePublicKey(secretKey);
  // Another caller may have made one in the meantime.
  const key = readKey() ?? { secretKey, publicKey };
  secureStorage.setItem(NAME, JSON.stringify(key));
  return key;
}

export const forgetDeviceKey = (): Promise<void> =>
  secureStorage.removeItem(NAME);

/** The card's link, as this device vouches for it now. */
export async function makeCode(card: Card): Promise<string> {
  const { secretKey } = await deviceKey();
  return sign(unsignedCardLink(card, serverNow()), secretKey);
}
