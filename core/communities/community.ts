import { z } from "zod";
import { TIME_ZONES } from "../dates";
import { id, mediaUrl, requiredText, text } from "../fields";
import { membershipSchema } from "./membership";
import { MAX_NEXT_NUMBER, memberNo, numberPrefix } from "./numbers";

export const MAX_FOUNDED = 20;
export const MAX_QUESTIONS = 5;

export const JOIN_MODES = ["open", "approval"] as const;
export const ASKS = ["off", "optional", "required"] as const;
export type Ask = (typeof ASKS)[number];

export const termMonths = z.int().min(1).max(120);

const questionSchema = z.object({
  id: requiredText(40),
  label: requiredText(120),
  kind: z.enum(["text", "photo"]),
  required: z.boolean(),
});
export type Question = z.infer<typeof questionSchema>;

/** What an applicant is asked besides their name. */
export const applicationFormSchema = z.object({
  photo: z.enum(ASKS),
  phone: z.enum(ASKS),
  vehicle: z.enum(ASKS),
  mustAcceptRules: z.boolean(),
  questions: z
    .array(questionSchema)
    .max(MAX_QUESTIONS)
    .refine(
      (list) => new Set(list.map((each) => each.id)).size === list.length,
      "invalid",
    ),
});
export type ApplicationForm = z.infer<typeof applicationFormSchema>;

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
  form: {
    photo: "optional",
    phone: "optional",
    vehicle: "optional",
    mustAcceptRules: false,
    questions: [],
  },
};

export const newCommunitySchema = settingsSchema
  .partial()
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
  memberCount: z.number(),
  /** Applications and requests to renew that wait; 0 for all but admins. */
  waitingCount: z.number(),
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
