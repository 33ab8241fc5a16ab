import { z } from "zod";
import { MINUTE_MS, TIME_ZONES, ZONES, type TimeZone } from "../dates";
import {
  lacksRules,
  settingsSchema,
  termMonths,
  type Settings,
} from "./community";
import { optionalMemberNo } from "./numbers";

const typedInt = (range: z.ZodInt) =>
  z
    .string()
    .trim()
    .min(1)
    .regex(/^(\d+|\d{1,3}([.,]\d{3})+)$/)
    .transform((digits) => Number(digits.replace(/\D/g, "")))
    .pipe(range);

const { numberDigits, nextNumber } = settingsSchema.shape;

/** The settings as a form holds them: numbers as text, and lifetime as a choice. */
export const settingsFormSchema = settingsSchema
  .extend({
    numberDigits: typedInt(numberDigits),
    nextNumber: typedInt(nextNumber),
    fixedTerm: z.boolean(),
    termMonths: z.string(),
    /** The founder's. */
    memberNo: optionalMemberNo,
  })
  .transform(({ fixedTerm, ...typed }, context) => {
    if (lacksRules(typed))
      context.addIssue({
        code: "custom",
        message: "noRulesToAccept",
        path: ["rules"],
      });
    // The fields have their own editor, and an import may add some while this form is open.
    const { questions: _, ...form } = typed.form;
    const values = { ...typed, form };
    if (!fixedTerm) return { ...values, termMonths: null };
    const months = typedInt(termMonths).safeParse(values.termMonths);
    if (months.success) return { ...values, termMonths: months.data };
    context.addIssue({
      code: "custom",
      message: "badTerm",
      path: ["termMonths"],
    });
    return z.NEVER;
  });
export type SettingsInput = z.input<typeof settingsFormSchema>;
export type SettingsOutput = z.output<typeof settingsFormSchema>;

export const toSettingsForm = (settings: Settings): SettingsInput => ({
  ...settings,
  numberDigits: String(settings.numberDigits),
  nextNumber: String(settings.nextNumber),
  fixedTerm: settings.termMonths !== null,
  termMonths: String(settings.termMonths ?? 12),
  memberNo: "",
});

/** From a device's `getTimezoneOffset()`. Outside Indonesia it is WIB. */
export const zoneNear = (offsetMinutes: number): TimeZone =>
  TIME_ZONES.find(
    (zone) => ZONES[zone].offsetMs === -offsetMinutes * MINUTE_MS,
  ) ?? "Asia/Jakarta";
