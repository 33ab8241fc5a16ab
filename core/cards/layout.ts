import { base32nopad, hex, utf8 } from "@scure/base";

const MAX_NAME_BYTES = 60;
/** Longer than any link that fits the QR. Anything past it is refused unread. */
const MAX_LINK_LENGTH = 1000;

const PHONE_FORMAT = 1;
const PRINTED_FORMAT = 2;
const SIGNATURE_BYTES = 64;
const TIME_BYTES = 4;

/** Signed before the message, so that a signature made for one purpose cannot serve another. */
type Purpose = "garasi-credential" | "garasi-code" | "garasi-printed";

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

/** What a printed card says: whose it is, and nothing that could change. */
export interface PrintedClaims {
  keyId: string;
  communityId: string;
  membershipId: string;
  printedAt: number;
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

/** A printed code starts with the same three fields. */
const PRINTED_AT = { membershipId: 21, printedAt: 37, end: 41 };

const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const uuidBytes = (uuid: string) => hex.decode(uuid.replaceAll("-", ""));

const uuidAt = (bytes: Uint8Array, at: number) =>
  hex
    .encode(bytes.subarray(at, at + 16))
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");

export const keyIdOf = (publicKey: string): string =>
  publicKey.slice(0, 2 * (AT.communityId - AT.keyId));

/** The name as the QR carries it: cut between characters, with an ellipsis, if too long. */
export function shortName(name: string): string {
  const fits = (text: string) => utf8.decode(text).length <= MAX_NAME_BYTES;
  if (fits(name)) return name;
  const letters = [...name];
  while (!fits(`${letters.join("")}…`)) letters.pop();
  return `${letters.join("").trimEnd()}…`;
}

/** A message that awaits its signature. */
export interface Unsigned {
  toSign: Uint8Array<ArrayBuffer>;
  /** The message and the signature as text. Base 32 lets a QR use its denser mode. */
  withSignature: (signature: Uint8Array) => string;
}

const toSign = (purpose: Purpose, message: Uint8Array) =>
  Uint8Array.of(...utf8.decode(purpose), ...message);

const unsigned = (
  purpose: Purpose,
  message: Uint8Array,
  prefix = "",
): Unsigned => ({
  toSign: toSign(purpose, message),
  withSignature: (signature) =>
    prefix + base32nopad.encode(Uint8Array.of(...message, ...signature)),
});

function writeHead(
  format: number,
  length: number,
  claims: Claims | PrintedClaims,
) {
  const head = new Uint8Array(length);
  head[0] = format;
  head.set(hex.decode(claims.keyId), AT.keyId);
  head.set(uuidBytes(claims.communityId), AT.communityId);
  return head;
}

const readHead = (bytes: Uint8Array) => ({
  keyId: hex.encode(bytes.subarray(AT.keyId, AT.communityId)),
  communityId: uuidAt(bytes, AT.communityId),
});

/** For the server to sign. */
export function unsignedCredential(claims: Claims): Unsigned {
  const memberNo = utf8.decode(claims.memberNo);
  const head = writeHead(PHONE_FORMAT, AT.memberNo, claims);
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
  const name = utf8.decode(shortName(claims.name));
  return unsigned(
    "garasi-credential",
    Uint8Array.of(...head, ...memberNo, ...name),
  );
}

/** For the holder's device to sign: the link that its QR shows at `now`. */
export function unsignedCardLink(
  card: { checkUrl: string; credential: string },
  now: number,
): Unsigned {
  const time = new Uint8Array(TIME_BYTES);
  viewOf(time).setUint32(0, Math.floor(now / 1000));
  const message = Uint8Array.of(
    ...base32nopad.decode(card.credential),
    ...time,
  );
  return unsigned("garasi-code", message, `${card.checkUrl}#`);
}

/** For the server to sign: the link in a printed card's QR. */
export function unsignedPrintedLink(
  checkUrl: string,
  claims: PrintedClaims,
): Unsigned {
  const message = writeHead(PRINTED_FORMAT, PRINTED_AT.end, claims);
  message.set(uuidBytes(claims.membershipId), PRINTED_AT.membershipId);
  viewOf(message).setUint32(PRINTED_AT.printedAt, claims.printedAt);
  return unsigned("garasi-printed", message, `${checkUrl}#`);
}

/** Throws if the bytes are not laid out as a credential. */
function readClaims(credential: Uint8Array): Claims {
  const bytes = credential.subarray(0, -SIGNATURE_BYTES);
  const view = viewOf(bytes);
  const nameAt = AT.memberNo + view.getUint8(AT.memberNoLength);
  if (bytes[0] !== PHONE_FORMAT || nameAt > bytes.length) {
    throw new RangeError("Not a credential");
  }
  const day = view.getUint32(AT.validUntil);
  return {
    ...readHead(bytes),
    holder: hex.encode(bytes.subarray(AT.holder, AT.deviceKey)),
    deviceKey: hex.encode(bytes.subarray(AT.deviceKey, AT.issuedAt)),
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

export interface Signed {
  message: Uint8Array<ArrayBuffer>;
  signature: Uint8Array<ArrayBuffer>;
}

const signed = (purpose: Purpose, bytes: Uint8Array): Signed => ({
  message: toSign(purpose, bytes.subarray(0, -SIGNATURE_BYTES)),
  signature: bytes.slice(-SIGNATURE_BYTES),
});

export interface PhoneCode {
  printed: false;
  claims: Claims;
  shownAt: number;
  byServer: Signed;
  byDevice: Signed;
}

export interface PrintedCode {
  printed: true;
  claims: PrintedClaims;
  byServer: Signed;
}

/** Its claims are unproven until `judge` has verified its signatures. */
export type Code = PhoneCode | PrintedCode;

function readPhoneCode(code: Uint8Array): PhoneCode {
  const credential = code.subarray(0, -SIGNATURE_BYTES - TIME_BYTES);
  return {
    printed: false,
    claims: readClaims(credential),
    shownAt: viewOf(code).getUint32(credential.length) * 1000,
    byServer: signed("garasi-credential", credential),
    byDevice: signed("garasi-code", code),
  };
}

function readPrintedCode(code: Uint8Array): PrintedCode | null {
  if (code.length !== PRINTED_AT.end + SIGNATURE_BYTES) return null;
  return {
    printed: true,
    claims: {
      ...readHead(code),
      membershipId: uuidAt(code, PRINTED_AT.membershipId),
      printedAt: viewOf(code).getUint32(PRINTED_AT.printedAt),
    },
    byServer: signed("garasi-printed", code),
  };
}

/** Takes a scanned link, or its fragment, apart. Null if it is not laid out like a card's. */
export function readCode(link: string): Code | null {
  if (link.length > MAX_LINK_LENGTH) return null;
  try {
    const code = base32nopad.decode(link.slice(link.indexOf("#") + 1));
    return code[0] === PRINTED_FORMAT
      ? readPrintedCode(code)
      : readPhoneCode(code);
  } catch {
    return null;
  }
}
