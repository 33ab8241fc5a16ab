import { ed25519 } from "@noble/curves/ed25519.js";
import { hex } from "@scure/base";
import {
  unsignedCardLink,
  unsignedCredential,
  type Claims,
  type Unsigned,
} from "./layout";

// Signing without waiting. The app uses ./ed25519 in place of this, and so need not load the curve.

const sign = ({ toSign, withSignature }: Unsigned, secretKey: string) =>
  withSignature(ed25519.sign(toSign, hex.decode(secretKey)));

export const publicKeyOf = (secretKey: string): string =>
  hex.encode(ed25519.getPublicKey(hex.decode(secretKey)));

/** The claims and the server's signature, in base 32. */
export const signCredential = (claims: Claims, secretKey: string): string =>
  sign(unsignedCredential(claims), secretKey);

/** The link that the holder's QR shows at `now`. */
export const cardLink = (
  card: { checkUrl: string; credential: string },
  deviceSecret: string,
  now: number,
): string => sign(unsignedCardLink(card, now), deviceSecret);
