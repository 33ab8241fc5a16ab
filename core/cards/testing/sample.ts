import { sign } from "../ed25519";
import { cardLink, publicKeyOf, signCredential } from "../format";
import {
  keyIdOf,
  unsignedPrintedLink,
  type Claims,
  type PrintedClaims,
} from "../layout";
import { holderOf } from "../serial";

export const SERVER_SECRET = "01".repeat(32);
export const DEVICE_SECRET = "02".repeat(32);
export const SERVER_KEY = publicKeyOf(SERVER_SECRET);
export const NOW = Date.parse("2027-03-14T02:00:00Z");

const MEMBERSHIP_ID = "9a6d0c52-1e3b-4f78-8c24-d5b7e9f01a36";

export const CLAIMS: Claims = {
  keyId: keyIdOf(SERVER_KEY),
  communityId: "3f2b8c1e-5d47-4a90-b6e3-7c1d9e0f2a58",
  holder: holderOf(MEMBERSHIP_ID),
  issuedAt: Date.parse("2027-01-10T03:00:00Z") / 1000,
  memberNo: "007",
  name: "Sari Wulandari",
  validUntil: "2027-03-31",
  utcOffsetHours: 8,
  deviceKey: publicKeyOf(DEVICE_SECRET),
};

export const CHECK_URL = "https://garasi.example/c";

export function sampleLink({
  claims = {} as Partial<Claims>,
  at = NOW,
  serverSecret = SERVER_SECRET,
  deviceSecret = DEVICE_SECRET,
  checkUrl = CHECK_URL,
} = {}) {
  const credential = signCredential({ ...CLAIMS, ...claims }, serverSecret);
  return cardLink({ checkUrl, credential }, deviceSecret, at);
}

export const PRINTED_CLAIMS: PrintedClaims = {
  keyId: CLAIMS.keyId,
  communityId: CLAIMS.communityId,
  membershipId: MEMBERSHIP_ID,
  printedAt: CLAIMS.issuedAt,
};

export const samplePrintedLink = (
  claims: Partial<PrintedClaims> = {},
  secret = SERVER_SECRET,
) =>
  sign(
    unsignedPrintedLink(CHECK_URL, { ...PRINTED_CLAIMS, ...claims }),
    secret,
  );
