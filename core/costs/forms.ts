import { z } from "zod";
import { recordSchemas, type Units } from "@/core/records";
import { optionalTypedKm, typedAmount, typedDate } from "@/core/typed";

const vehicleId = z.uuid("required");

/** `savedKm` is the reading being edited, which must survive a round trip through miles. */
export const expenseForm = (
  today: string,
  units: Units,
  savedKm?: number | null,
) =>
  recordSchemas.expense
    .omit({ id: true })
    .extend({
      vehicleId,
      date: typedDate(today),
      amountIdr: typedAmount,
      odometer: optionalTypedKm(units, savedKm),
    })
    .refine(
      ({ date, odometer, addsReading }) =>
        date <= today || odometer === null || !addsReading,
      { message: "readingInFuture", path: ["odometer"] },
    );

export const budgetForm = recordSchemas.budget
  .omit({ id: true })
  .extend({ vehicleId, limitIdr: typedAmount });
