import { z } from "zod";
import { TIME_ZONES } from "../dates";
import { calendarDate, id, mediaUrl, requiredText, text } from "../fields";
import { MAX_AMOUNT_IDR } from "../records";
import {
  askedFields,
  clubFieldSchema,
  clubFieldsSchema,
  fieldId,
} from "./clubFields";
import { MEMBER_DETAILS, TEXT_DETAIL_KEYS } from "./details";
import { optionalEmail } from "./detailSchemas";
import { membershipSchema } from "./membership";
import { MAX_NEXT_NUMBER, memberNo, numberPrefix } from "./numbers";

export const MAX_FOUNDED = 20;
export const MAX_CONTACTS = 5;
export const MAX_CARD_DETAILS = 2;

export const JOIN_MODES = ["open", "approval"] as const;
export const ASKS = ["off", "optional", "required"] as const;
export type Ask = (typeof ASKS)[number];

export const termMonths = z.int().min(1).max(120);

/** What an applicant is asked besides their name, and the club's own fields. */
export const applicationFormSchema = z.object({
  photo: z.enum(ASKS),
  phone: z.enum(ASKS),
  vehicle: z.enum(ASKS),
  mustAcceptRules: z.boolean(),
  questions: clubFieldsSchema,
});
export type ApplicationForm = z.infer<typeof applicationFormSchema>;

/** 0 where nothing is to be paid. */
const duesAmount = z.int().min(0).max(MAX_AMOUNT_IDR);

export const duesSchema = z.object({
  joinIdr: duesAmount,
  renewIdr: duesAmount,
  /** How to pay. */
  instructions: text(1000),
  /** Whether a picture of the transfer is asked for. */
  proof: z.enum(ASKS),
});
export type Dues = z.infer<typeof duesSchema>;

/** Someone to ask. The phone number and the address may be empty. */
export const contactSchema = z.object({
  name: requiredText(80),
  phone: text(30).default(""),
  email: optionalEmail.default(""),
});
export type Contact = z.infer<typeof contactSchema>;

/** `MM-DD`, checked against a leap year. */
const dayOfYear = z
  .string()
  .refine((day) => calendarDate.safeParse(`2000-${day}`).success, "badDate");

/** What `cardDetails` may name: no picture, and nothing that admins keep to themselves. */
export const cardDetailKeys = ({ questions }: ApplicationForm): string[] => [
  ...TEXT_DETAIL_KEYS.filter((key) => MEMBER_DETAILS[key].askedBy),
  ...askedFields(questions)
    .filter(({ kind }) => kind !== "photo")
    .map((field) => field.id),
];

/** All that an admin can edit. */
export const settingsSchema = z.object({
  name: requiredText(80),
  description: text(2000),
  logoUrl: mediaUrl.nullable(),
  city: text(80),
  rules: text(10_000),
  timeZone: z.enum(TIME_ZONES),
  joinMode: z.enum(JOIN_MODES),
  /** False for invite-only. */
  listed: z.boolean(),
  cardEnabled: z.boolean(),
  numberPrefix,
  numberDigits: z.int().min(1).max(9),
  nextNumber: z.int().min(0).max(MAX_NEXT_NUMBER),
  /** Null for lifetime. */
  termMonths: termMonths.nullable(),
  /** The day on which every term ends; null where each runs from its own start. */
  termEnd: dayOfYear.nullable(),
  /** Whoever joins in these last months before `termEnd` gets the next year too. */
  lateJoinMonths: z.int().min(0).max(11),
  dues: duesSchema,
  contacts: z.array(contactSchema).max(MAX_CONTACTS),
  printedCards: z.boolean(),
  /** Null for the standard card. */
  cardColor: z
    .string()
    .regex(/^#[0-9a-fA-F]{6}$/)
    .toLowerCase()
    .nullable(),
  /** Keys of member details, or ids of the club's fields. */
  cardDetails: z.array(fieldId).max(MAX_CARD_DETAILS),
  form: applicationFormSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  name: "",
  description: "",
  logoUrl: null,
  city: "",
  rules: "",
  timeZone: "Asia/Jakarta",
  joinMode: "approval",
  listed: true,
  cardEnabled: true,
  numberPrefix: "",
  numberDigits: 4,
  nextNumber: 1,
  termMonths: null,
  termEnd: null,
  lateJoinMonths: 0,
  dues: { joinIdr: 0, renewIdr: 0, instructions: "", proof: "off" },
  contacts: [],
  printedCards: false,
  cardColor: null,
  cardDetails: [],
  form: {
    photo: "optional",
    phone: "optional",
    vehicle: "optional",
    mustAcceptRules: false,
    questions: [],
  },
};

/** Only what is sent changes, also within `form`. */
export const settingsChangesSchema = settingsSchema
  .extend({ form: applicationFormSchema.partial() })
  .partial();
export type SettingsChanges = z.infer<typeof settingsChangesSchema>;

export const withSettings = <Before extends Settings>(
  before: Before,
  changes: SettingsChanges,
): Before => ({
  ...before,
  ...changes,
  form: { ...before.form, ...changes.form },
});

export const lacksRules = ({ form, rules }: Pick<Settings, "form" | "rules">) =>
  form.mustAcceptRules && rules === "";

export const newCommunitySchema = settingsChangesSchema
  .required({ name: true })
  .extend({
    /** Chosen by the caller, so that a retry finds the community that it already made. */
    id: id.optional(),
    /** The founder's, in place of the next one: a club that moves in has its numbers already. */
    memberNo: memberNo.optional(),
  });
export type NewCommunity = z.infer<typeof newCommunitySchema>;

/** A community as one person sees it. */
export const communitySchema = settingsSchema.extend({
  id: z.string(),
  nextNumber: z.number(),
  createdAt: z.string(),
  /** For outsiders, only those who have joined with an account. */
  memberCount: z.number(),
  /** Applications and requests to renew that wait; 0 for all but admins. */
  waitingCount: z.number(),
  /** Fields that were removed while members had values in them; for admins only. */
  removedFields: z.array(clubFieldSchema).optional(),
  /** Set for someone removed from an invite-only community: only its name and their membership are real. */
  statusOnly: z.boolean().optional(),
  membership: membershipSchema.nullable(),
});
export type Community = z.infer<typeof communitySchema>;

export const listingSchema = communitySchema.pick({
  id: true,
  name: true,
  description: true,
  logoUrl: true,
  city: true,
  joinMode: true,
  cardEnabled: true,
  memberCount: true,
});
export type Listing = z.infer<typeof listingSchema>;

/** The typed confirmation of a deletion forgives letter case and spacing. */
export function namesCommunity(typed: string, name: string): boolean {
  const plain = (value: string) =>
    value.normalize("NFC").trim().replace(/\s+/g, " ").toLowerCase();
  return plain(typed) === plain(name);
}
