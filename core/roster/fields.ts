import {
  MEMBER_DETAILS,
  TEXT_DETAIL_KEYS,
  isDetailKey,
} from "@/core/communities/details";
import type { Language } from "@/core/problems";

/** What a column can hold besides the club's own fields. */
export const ROSTER_FIELDS = [
  "memberNo",
  "name",
  ...TEXT_DETAIL_KEYS,
  "validUntil",
  "status",
] as const;
export type RosterField = (typeof ROSTER_FIELDS)[number];

export const isRosterField = (text: string | null): text is RosterField =>
  ROSTER_FIELDS.some((field) => field === text);

const LABELS = {
  memberNo: { en: "Member number", id: "No. Anggota" },
  name: { en: "Name", id: "Nama" },
  validUntil: { en: "Valid until", id: "Berlaku sampai" },
  status: { en: "Status", id: "Status" },
};

export const labelOf = (field: RosterField, language: Language): string =>
  (isDetailKey(field) ? MEMBER_DETAILS[field].label : LABELS[field])[language];

/**
 * Where a column's values go. `field` is the club's field with the column's title, which is made
 * if there is none; `field:ID` is a field that the club has. Null leaves the column out.
 */
export type ColumnTarget = RosterField | "field" | `field:${string}` | null;

export const targetOf = ({ id }: { id: string }): ColumnTarget =>
  `field:${encodeURIComponent(id)}`;

/** What goes between the cells of several columns for one field. Of the others, the first counts. */
export const JOINERS: Partial<Record<RosterField, string>> = {
  name: " ",
  vehicle: " ",
  plate: ",",
};

/** Whether rows can be told apart by what the columns hold. */
export const hasKeyColumn = (targets: (string | null)[]): boolean =>
  targets.some(
    (each) => each === "memberNo" || each === "email" || each === "phone",
  );

export const MAX_ROSTER_MB = 5;
export const MAX_UNPACKED_MB = 20;
export const MAX_ROSTER_ROWS = 25_000;
export const MAX_ROSTER_COLUMNS = 100;
export const MAX_STATUS_WORDS = 100;
/** Numbers that pass from one member to another are all written in one transaction. */
export const MAX_MOVED_NUMBERS = 300;
/** Of all that one account's imports have stored. */
export const ROSTER_QUOTA_MB = 64;
