import { z } from "zod";
import { recordSchemas, type Units } from "@/core/records";
import { optionalTypedKm, typedAmount } from "@/core/typed";

const vehicleId = z.uuid("required");

/** `savedKm` is the reading being edited, which must survive a round trip through miles. */
export const expenseForm = (units: Units, savedKm?: number | null) =>
  recordSchemas.expense.omit({ id: true }).extend({
    vehicleId,
    amountIdr: typedAmount,
    odometer: optionalTypedKm(units, savedKm),
  });

export const budgetForm = recordSchemas.budget
  .omit({ id: true })
  .extend({ vehicleId, limitIdr: typedAmount });
