import { z } from "zod";
import { MAX_AMOUNT_IDR, recordSchemas, type Units } from "../records";
import { optionalTypedKm, typedCost, typedDate, typedKm } from "../typed";
import { barePlate } from "./vehicle";

// The forms take their limits from the records, and add only what typing needs.

const { vehicle, service, reminderRule } = recordSchemas;
const item = service.shape.items.element;

export interface FormContext {
  today: string;
  units: Units;
  /** Stored distances that the form shows, so that they come back unchanged from miles. */
  knownKm: (number | null | undefined)[];
}

const pastDate = (today: string) =>
  typedDate(today).refine((date) => date <= today, "dateInFuture");

const requiredDate = (today: string) =>
  z
    .string()
    .nullable()
    .pipe(z.string("required").pipe(pastDate(today)));

export const plateForm = z.object({
  plate: z.string().transform(barePlate).pipe(vehicle.shape.plate),
});

export const vehicleForm = (
  { today, units }: Omit<FormContext, "knownKm">,
  isNew: boolean,
) =>
  vehicle.omit({ id: true, createdAt: true, soldOn: true }).extend({
    year: z
      .string()
      .trim()
      .min(1)
      .refine(
        (year) => vehicle.shape.year.safeParse(Number(year)).success,
        "badYear",
      )
      .transform(Number),
    ...plateForm.shape,
    taxDueDate: typedDate(today).nullable(),
    stnkExpiryDate: typedDate(today).nullable(),
    odometer: isNew ? typedKm(units) : optionalTypedKm(units),
  });

export const readingForm = ({ today, units, knownKm }: FormContext) =>
  z.object({ date: requiredDate(today), km: typedKm(units, ...knownKm) });

const intervals = ({ units, knownKm }: FormContext) =>
  z
    .object({
      intervalKm: optionalTypedKm(units, ...knownKm).refine(
        (km) => km !== 0,
        "intervalZero",
      ),
      intervalMonths: z
        .string()
        .transform((months) => (months.trim() ? Number(months) : null))
        .refine(
          (months) =>
            reminderRule.shape.intervalMonths.safeParse(months).success,
          "badMonths",
        ),
    })
    .refine(
      ({ intervalKm, intervalMonths }) =>
        intervalKm !== null || intervalMonths !== null,
      {
        message: "intervalMissing",
        path: ["intervalKm"],
      },
    );

export const serviceForm = (context: FormContext) =>
  service.pick({ workshop: true, notes: true, receiptUrl: true }).extend({
    date: requiredDate(context.today),
    odometer: typedKm(context.units, ...context.knownKm),
    items: z
      .array(
        item.extend({
          costIdr: typedCost,
          reminder: intervals(context).nullable(),
        }),
      )
      .superRefine((items, refinement) => {
        if (
          items.reduce((sum, { costIdr }) => sum + costIdr, 0) > MAX_AMOUNT_IDR
        )
          refinement.addIssue({
            code: "custom",
            message: "amountTooHigh",
            path: [items.length - 1, "costIdr"],
          });
      }),
  });

const lastDone = (context: FormContext, currentKm: number) =>
  z.object({
    lastDoneDate: pastDate(context.today).nullable(),
    lastDoneKm: optionalTypedKm(context.units, ...context.knownKm).refine(
      (km) => km === null || km <= currentKm,
      "lastDoneAhead",
    ),
  });

export const ruleForm = (context: FormContext, currentKm: number) =>
  reminderRule.pick({ component: true, inspection: true }).extend({
    every: intervals(context),
    lastDone: lastDone(context, currentKm),
  });

export const lastDoneForm = (context: FormContext, currentKm: number) =>
  z.object({ answers: z.array(lastDone(context, currentKm)) });

export type VehicleFormInput = z.input<ReturnType<typeof vehicleForm>>;
export type ServiceFormInput = z.input<ReturnType<typeof serviceForm>>;
export type IntervalsInput = z.input<ReturnType<typeof intervals>>;
