import { base64urlnopad, hex } from "@scure/base";
import type { Signed, Unsigned } from "./layout";

// Web Crypto does the work where it has Ed25519: in Node and in newer browsers. Hermes, older
// browsers and pages on plain http load a JavaScript library, which is many times slower.

const ALGORITHM = "Ed25519";
/** Web Crypto takes a secret key only in this wrapping (RFC 8410). */
const PKCS8_PREFIX = "302e020100300506032b657004220420";

/** The y coordinates of keys of small order, for which anyone can sign. OpenSSL accepts them. */
const SMALL_ORDER = new Set([
  "00".repeat(32),
  `01${"00".repeat(31)}`,
  "26e8958fc2b227b045c3f489f2ef98f0d5dfac05d3c63339b13802886d53fc05",
  "c7176a703d4dd84fba3c0b760d10670f2a2053fa2c39ccc64ec7fd7792ac037a",
  ...["ec", "ed", "ee"].map((low) => `${low}${"ff".repeat(30)}7f`),
]);

const hasSmallOrder = (key: Uint8Array) =>
  SMALL_ORDER.has(
    hex.encode(key.map((byte, index) => (index === 31 ? byte & 0x7f : byte))),
  );

const bytesOf = (hexadecimal: string) =>
  Uint8Array.from(hex.decode(hexadecimal));

const loadLibrary = async () =>
  (await import("@noble/curves/ed25519.js")).ed25519;

let hasTables = false;

/** A phone that only shows a card signs twice a minute, and would wait longer for the library's tables. */
async function loadSigner() {
  const library = await loadLibrary();
  if (!hasTables) library.Point.BASE.precompute(1);
  return library;
}

const importSecret = (secretKey: string) =>
  crypto.subtle.importKey(
    "pkcs8",
    bytesOf(PKCS8_PREFIX + secretKey),
    ALGORITHM,
    true,
    ["sign"],
  );

export async function derivePublicKey(secretKey: string): Promise<string> {
  try {
    const { x } = await crypto.subtle.exportKey(
      "jwk",
      await importSecret(secretKey),
    );
    return hex.encode(base64urlnopad.decode(x as string));
  } catch {
    return hex.encode((await loadSigner()).getPublicKey(bytesOf(secretKey)));
  }
}

export async function sign(
  { toSign, withSignature }: Unsigned,
  secretKey: string,
): Promise<string> {
  try {
    const key = await importSecret(secretKey);
    return withSignature(
      new Uint8Array(await crypto.subtle.sign(ALGORITHM, key, toSign)),
    );
  } catch {
    return withSignature((await loadSigner()).sign(toSign, bytesOf(secretKey)));
  }
}

async function platformAccepts(
  { message, signature }: Signed,
  publicKey: Uint8Array<ArrayBuffer>,
) {
  const key = await crypto.subtle.importKey(
    "raw",
    publicKey,
    ALGORITHM,
    false,
    ["verify"],
  );
  return crypto.subtle.verify(ALGORITHM, key, signature, message);
}

/**
 * Follows RFC 8032 on every platform. Platforms differ on a few signatures that the standard
 * accepts, so the library decides whatever the platform refuses.
 */
export async function verify(
  signed: Signed,
  publicKey: string,
): Promise<boolean> {
  const key = bytesOf(publicKey);
  if (hasSmallOrder(key)) return false;
  if (await platformAccepts(signed, key).catch(() => false)) return true;
  return (await loadLibrary()).verify(signed.signature, signed.message, key, {
    zip215: false,
  });
}

/** Where the library will do the verifying, loads it and builds its tables before the first scan. */
export async function prepareToVerify(): Promise<void> {
  const secretKey = "01".repeat(32);
  try {
    await importSecret(secretKey);
  } catch {
    const library = await loadLibrary();
    if (!hasTables) library.Point.BASE.precompute(4);
    hasTables = true;
    const secret = bytesOf(secretKey);
    library.verify(
      library.sign(secret, secret),
      secret,
      library.getPublicKey(secret),
    );
  }
}
