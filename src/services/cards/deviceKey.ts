import type { Card } from "@/core/cards/schemas";
import { randomBytes } from "@/src/platform/random";
import { secureStorage } from "@/src/platform/secureStorage";
import { serverNow } from "../clock";
import { loadCryptography } from "./loadCryptography";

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
  const { bytesToHex, publicKeyOf } = await loadCryptography();
  const secretKey = bytesToHex(randomBytes(32));
  // Another caller may have made one while the module loaded.
  const key = readKey() ?? { secretKey, publicKey: publicKeyOf(secretKey) };
  secureStorage.setItem(NAME, JSON.stringify(key));
  return key;
}

export const forgetDeviceKey = (): Promise<void> =>
  secureStorage.removeItem(NAME);

/** The card's link, as this device vouches for it now. */
export async function makeCode(card: Card): Promise<string> {
  const { cardLink } = await loadCryptography();
  const { secretKey } = await deviceKey();
  return cardLink(card, secretKey, serverNow());
}
