import { Problem } from "@/core/problems";
import type { RecordOf } from "@/core/records";
import { budgetId } from "@/core/sync/ids";
import { readRecord, writeRecords, type Write } from "../records";

/** A budget's id follows its vehicle, month and category, so changing one of them moves it. */
export const saveBudget = (
  budget: Omit<RecordOf<"budget">, "id">,
  shown?: Partial<RecordOf<"budget">>,
) =>
  writeRecords(async (tx) => {
    const id = budgetId(budget.vehicleId, budget.month, budget.category);
    const row = { ...budget, id };
    const editedId = shown?.id;
    if (id === editedId) return [{ entity: "budget", row, shown }];
    const writes: Write[] = [{ entity: "budget", row }];
    if (await readRecord("budget", id, tx)) throw new Problem("budgetExists");
    return editedId
      ? [{ entity: "budget", deleteId: editedId }, ...writes]
      : writes;
  });
