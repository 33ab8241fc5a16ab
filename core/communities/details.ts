// The app's texts read this file at launch, so its schemas are apart, in detailSchemas.ts.
import type { Language } from "../problems";

export type DetailKind = "photo" | "email" | "phone" | "plates" | "text";

export interface Detail {
  kind: DetailKind;
  /** Also its title in a spreadsheet. */
  label: Record<Language, string>;
  /** The setting of the application form that asks for it. Without one, only admins edit it. */
  askedBy?: "photo" | "phone" | "vehicle";
  /** It may stay empty even where that setting is `required`. */
  neverRequired?: true;
}

const details = {
  photoUrl: {
    kind: "photo",
    label: { en: "Photo", id: "Foto" },
    askedBy: "photo",
  },
  email: { kind: "email", label: { en: "E-mail", id: "Email" } },
  phone: {
    kind: "phone",
    label: { en: "Phone number", id: "Nomor HP" },
    askedBy: "phone",
  },
  plate: {
    kind: "plates",
    label: { en: "Plate", id: "Nopol" },
    askedBy: "vehicle",
  },
  vehicle: {
    kind: "text",
    label: { en: "Vehicle", id: "Kendaraan" },
    askedBy: "vehicle",
    neverRequired: true,
  },
} as const satisfies Record<string, Detail>;

export type DetailKey = keyof typeof details;
type KeysWith<Shape> = {
  [Key in DetailKey]: (typeof details)[Key] extends Shape ? Key : never;
}[DetailKey];
export type OwnDetailKey = KeysWith<{ askedBy: string }>;
export type TextDetailKey = Exclude<DetailKey, KeysWith<{ kind: "photo" }>>;

/**
 * What every club may know of a member besides name, number and validity. Schemas, forms, search,
 * import, export, claims and merges all read this. A new one needs only its column in `memberships`.
 */
export const MEMBER_DETAILS: Record<DetailKey, Detail> = details;
export type MemberDetails = Record<DetailKey, string | null>;

export const DETAIL_KEYS = Object.keys(details) as DetailKey[];
/** Those that an applicant gives and a member keeps up to date. */
export const OWN_DETAIL_KEYS = DETAIL_KEYS.filter(
  (key): key is OwnDetailKey => !!MEMBER_DETAILS[key].askedBy,
);
/** Those that a spreadsheet or a table can hold. */
export const TEXT_DETAIL_KEYS = DETAIL_KEYS.filter(
  (key): key is TextDetailKey => MEMBER_DETAILS[key].kind !== "photo",
);

export const isDetailKey = (key: string): key is DetailKey =>
  Object.hasOwn(details, key);

/** An object with a value for each of these details. */
export const mapDetails = <Key extends DetailKey, Value>(
  keys: readonly Key[],
  valueOf: (key: Key) => Value,
) =>
  Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<
    Key,
    Value
  >;

/** Each detail from the first of these members that has it. */
export const pickDetails = (
  ...members: Partial<MemberDetails>[]
): MemberDetails =>
  mapDetails(
    DETAIL_KEYS,
    (key) => members.find((member) => member[key])?.[key] ?? null,
  );
