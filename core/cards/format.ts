import { ed25519 } from "@noble/curves/ed25519.js";
import { concatBytes } from "@noble/hashes/utils.js";
import { base32nopad, hex, utf8 } from "@scure/base";

const MAX_NAME_BYTES = 60;
/** Longer than any link that fits the QR. Anything past it is refused unread. */
const MAX_LINK_LENGTH = 1000;

const FORMAT = 1;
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

/** Where each field of a credential starts. The name fills what the member number leaves. */
const AT = {
  keyId: 1,
  communityId: 5,
  holder: 21,
  deviceKey: 29,
  issuedAt: 61,
  validUntil: 65,
  utcOffsetHours: 69,
  memberNoLength: 70,
  memberNo: 71,
};

const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const publicKeyOf = (secretKey: string): string =>
  hex.encode(ed25519.getPublicKey(hex.decode(secretKey)));

export const keyIdOf = (publicKey: string): string =>
  publicKey.slice(0, 2 * (AT.communityId - AT.keyId));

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

/** For a phone that shows a card: it signs twice a minute, and would wait longer for the tables. */
export const skipTables = (): void => void ed25519.Point.BASE.precompute(1);

/** Builds the curve's tables, which the first check would otherwise have to wait for. */
export function warmUp(): void {
  ed25519.Point.BASE.precompute(4);
  const secretKey = "01".repeat(32);
  const signed = sign(CODE_CONTEXT, CODE_CONTEXT, secretKey);
  isSigned(CODE_CONTEXT, signed, publicKeyOf(secretKey));
}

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
  const memberNo = utf8.decode(claims.memberNo);
  const head = new Uint8Array(AT.memberNo);
  head[0] = FORMAT;
  head.set(hex.decode(claims.keyId), AT.keyId);
  head.set(hex.decode(claims.communityId.replaceAll("-", "")), AT.communityId);
  head.set(hex.decode(claims.holder), AT.holder);
  head.set(hex.decode(claims.deviceKey), AT.deviceKey);
  const view = viewOf(head);
  view.setUint32(AT.issuedAt, claims.issuedAt);
  view.setUint32(
    AT.validUntil,
    Number(claims.validUntil?.replaceAll("-", "") ?? 0),
  );
  view.setInt8(AT.utcOffsetHours, claims.utcOffsetHours);
  view.setUint8(AT.memberNoLength, memberNo.length);
  const message = concatBytes(
    head,
    memberNo,
    utf8.decode(shortName(claims.name)),
  );
  return base32nopad.encode(sign(CREDENTIAL_CONTEXT, message, secretKey));
}

/** Throws if the bytes are not laid out as a credential. */
function readClaims(credential: Uint8Array): Claims {
  const bytes = credential.subarray(0, -SIGNATURE_BYTES);
  const view = viewOf(bytes);
  const nameAt = AT.memberNo + view.getUint8(AT.memberNoLength);
  if (bytes[0] !== FORMAT || nameAt > bytes.length) {
    throw new RangeError("Not a credential");
  }
  const hexOf = (from: number, to: number) =>
    hex.encode(bytes.subarray(from, to));
  const day = view.getUint32(AT.validUntil);
  return {
    keyId: hexOf(AT.keyId, AT.communityId),
    communityId: hexOf(AT.communityId, AT.holder).replace(
      /^(.{8})(.{4})(.{4})(.{4})/,
      "$1-$2-$3-$4-",
    ),
    holder: hexOf(AT.holder, AT.deviceKey),
    deviceKey: hexOf(AT.deviceKey, AT.issuedAt),
    issuedAt: view.getUint32(AT.issuedAt),
    validUntil: day
      ? String(day)
          .padStart(8, "0")
          .replace(/^(.{4})(.{2})/, "$1-$2-")
      : null,
    utcOffsetHours: view.getInt8(AT.utcOffsetHours),
    memberNo: utf8.encode(bytes.subarray(AT.memberNo, nameAt)),
    name: utf8.encode(bytes.subarray(nameAt)),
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
  viewOf(time).setUint32(0, Math.floor(now / 1000));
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
    return {
      claims,
      shownAt: viewOf(code).getUint32(credential.length) * 1000,
      isAuthentic: (serverKey) =>
        isSigned(CREDENTIAL_CONTEXT, credential, serverKey) &&
        isSigned(CODE_CONTEXT, code, claims.deviceKey),
    };
  } catch {
    return null;
  }
}
