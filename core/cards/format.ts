import { ed25519 } from "@noble/curves/ed25519.js";
import { concatBytes } from "@noble/hashes/utils.js";
import { base32nopad, hex, utf8 } from "@scure/base";
import { decode, encode } from "cborg";
import { z } from "zod";
import { DAY_MS } from "../dates";
import { HOLDER_BYTES } from "./serial";

export const MAX_NAME_BYTES = 60;
/** Longer than any link that fits the QR. Anything past it is refused unread. */
export const MAX_LINK_LENGTH = 1000;

const FORMAT = 1;
const KEY_ID_BYTES = 4;
const SIGNATURE_BYTES = 64;
const TIME_BYTES = 4;

// A signature made for one purpose must not serve the other.
const CREDENTIAL_CONTEXT = utf8.decode("garasi-credential");
const CODE_CONTEXT = utf8.decode("garasi-code");

/** What the server vouches for. Keys and the holder are hexadecimal; times are seconds. */
export interface Claims {
  keyId: string;
  communityId: string;
  holder: string;
  issuedAt: number;
  memberNo: string;
  name: string;
  validUntil: string | null;
  /** Of the community's time zone, in which the last valid day ends. */
  utcOffsetHours: number;
  deviceKey: string;
}

const bytes = (length: number) =>
  z
    .instanceof(Uint8Array)
    .refine((value) => value.length === length)
    .transform(hex.encode);

const claimsTuple = z.tuple([
  z.literal(FORMAT),
  bytes(KEY_ID_BYTES),
  bytes(16),
  bytes(HOLDER_BYTES),
  z.int(),
  z.string(),
  z.string(),
  z.int().nullable(),
  z.int(),
  bytes(32),
]);

export const publicKeyOf = (secretKey: string): string =>
  hex.encode(ed25519.getPublicKey(hex.decode(secretKey)));

export const keyIdOf = (publicKey: string): string =>
  publicKey.slice(0, 2 * KEY_ID_BYTES);

const sign = (context: Uint8Array, message: Uint8Array, secretKey: string) =>
  concatBytes(
    message,
    ed25519.sign(concatBytes(context, message), hex.decode(secretKey)),
  );

// RFC 8032's rules, not the library's laxer default: one message has one valid signature.
const isSigned = (context: Uint8Array, signed: Uint8Array, publicKey: string) =>
  ed25519.verify(
    signed.subarray(-SIGNATURE_BYTES),
    concatBytes(context, signed.subarray(0, -SIGNATURE_BYTES)),
    hex.decode(publicKey),
    { zip215: false },
  );

/** The name as the QR carries it: cut between characters, with an ellipsis, if too long. */
export function shortName(name: string): string {
  const fits = (text: string) => utf8.decode(text).length <= MAX_NAME_BYTES;
  if (fits(name)) return name;
  const letters = [...name];
  while (!fits(`${letters.join("")}…`)) letters.pop();
  return `${letters.join("").trimEnd()}…`;
}

/** The claims and the server's signature, in base 32. */
export function signCredential(claims: Claims, secretKey: string): string {
  const message = encode([
    FORMAT,
    hex.decode(claims.keyId),
    hex.decode(claims.communityId.replaceAll("-", "")),
    hex.decode(claims.holder),
    claims.issuedAt,
    claims.memberNo,
    shortName(claims.name),
    claims.validUntil === null ? null : Date.parse(claims.validUntil) / DAY_MS,
    claims.utcOffsetHours,
    hex.decode(claims.deviceKey),
  ]);
  return base32nopad.encode(sign(CREDENTIAL_CONTEXT, message, secretKey));
}

function readClaims(credential: Uint8Array): Claims {
  const [, keyId, id, holder, issuedAt, memberNo, name, day, offset, device] =
    claimsTuple.parse(decode(credential.subarray(0, -SIGNATURE_BYTES)));
  return {
    keyId,
    communityId: id.replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-"),
    holder,
    issuedAt,
    memberNo,
    name,
    validUntil:
      day === null ? null : new Date(day * DAY_MS).toISOString().slice(0, 10),
    utcOffsetHours: offset,
    deviceKey: device,
  };
}

/** What a credential from a trusted source says. Nothing is verified. */
export const claimsOf = (credential: string): Claims =>
  readClaims(base32nopad.decode(credential));

/** The link that the holder's QR shows at `now`. Base 32 lets the QR use its denser mode. */
export function cardLink(
  card: { checkUrl: string; credential: string },
  deviceSecret: string,
  now: number,
): string {
  const time = new Uint8Array(TIME_BYTES);
  new DataView(time.buffer).setUint32(0, Math.floor(now / 1000));
  const message = concatBytes(base32nopad.decode(card.credential), time);
  const code = sign(CODE_CONTEXT, message, deviceSecret);
  return `${card.checkUrl}#${base32nopad.encode(code)}`;
}

export interface Code {
  /** Unproven until `isAuthentic` says so. */
  claims: Claims;
  shownAt: number;
  isAuthentic: (serverKey: string) => boolean;
}

/** Takes a scanned link, or its fragment, apart. Null if it is not laid out like a card's. */
export function readCode(link: string): Code | null {
  if (link.length > MAX_LINK_LENGTH) return null;
  try {
    const code = base32nopad.decode(link.slice(link.indexOf("#") + 1));
    const credential = code.subarray(0, -SIGNATURE_BYTES - TIME_BYTES);
    const claims = readClaims(credential);
    const view = new DataView(code.buffer, code.byteOffset);
    return {
      claims,
      shownAt: view.getUint32(credential.length) * 1000,
      isAuthentic: (serverKey) =>
        isSigned(CREDENTIAL_CONTEXT, credential, serverKey) &&
        isSigned(CODE_CONTEXT, code, claims.deviceKey),
    };
  } catch {
    return null;
  }
}
