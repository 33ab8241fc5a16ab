import { Problem } from "@/core/problems";
import type { RecordOf } from "@/core/records";
import { budgetId } from "@/core/sync/ids";
import { readRecord, writeRecords, type Write } from "../records";

/** A budget's id follows its vehicle, month and category, so changing one of them moves it. */
export const saveBudget = (
  budget: Omit<RecordOf<"budget">, "id">,
  editedId?: string,
) =>
  writeRecords(async (tx) => {
    const id = budgetId(budget.vehicleId, budget.month, budget.category);
    const writes: Write[] = [{ entity: "budget", row: { ...budget, id } }];
    if (id === editedId) return writes;
    if (await readRecord("budget", id, tx)) throw new Problem("budgetExists");
    return editedId
      ? [{ entity: "budget", deleteId: editedId }, ...writes]
      : writes;
  });
