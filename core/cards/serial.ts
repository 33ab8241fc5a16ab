import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

const HOLDER_BYTES = 8;
const DEVICE_TAG_LENGTH = 8;

/** Stands for a membership in cards and revocations, which outlive the person's records. */
export const holderOf = (membershipId: string): string =>
  bytesToHex(sha256(utf8ToBytes(membershipId)).subarray(0, HOLDER_BYTES));

/** Names the cards of one member on one device. All three values are hexadecimal. */
export const serialOf = (holder: string, deviceKey: string): string =>
  holder + deviceKey.slice(0, DEVICE_TAG_LENGTH);

export const holderIn = (serial: string): string =>
  serial.slice(0, 2 * HOLDER_BYTES);

/** The serial prefix that every card of a community has. */
export const EVERY_CARD = "";

/** The prefixes by which a serial can be revoked: its community, its holder, itself. */
const prefixesOf = (serial: string): string[] => [
  EVERY_CARD,
  holderIn(serial),
  serial,
];

/**
 * One community's revocations: a serial prefix, and the second up to which cards issued
 * under it are void.
 */
export type Revocations = Record<string, number>;

export const revokedUpTo = (revocations: Revocations, serial: string): number =>
  Math.max(...prefixesOf(serial).map((prefix) => revocations[prefix] ?? 0));

/**
 * The seconds between a backup and its restore. Cards issued in them are void, since the server
 * has forgotten them and may give their numbers to others.
 */
export interface RestoreGap {
  since: number;
  until: number;
  /** The cards from the first of those seconds that the backup does hold: serial, and time of issue. */
  kept: Record<string, number>;
}

export const isInGap = (
  gap: RestoreGap,
  serial: string,
  issuedAt: number,
): boolean =>
  issuedAt >= gap.since &&
  issuedAt <= gap.until &&
  gap.kept[serial] !== issuedAt;

/** Names one printed card, and its copies. */
export const printedSerialOf = (
  membershipId: string,
  printedAt: number,
): string => `${membershipId}:${printedAt}`;
