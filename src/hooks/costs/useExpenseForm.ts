import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { expenseForm } from "@/core/costs/forms";
import { readingOfExpense } from "@/core/sync/derived";
import type { Expense } from "@/src/database/queries/costs";
import { saveRecord } from "@/src/database/records";
import { formatDate, formatNumber } from "@/src/lib/format";
import { newId } from "@/src/platform/random";
import { confirm } from "@/store/feedback";
import { useOdometerCheck } from "../garage/useOdometerCheck";
import { useDistance } from "../garage/useSettings";
import { useRecordPhotos } from "../media/useRecordPhotos";
import { useAction } from "../useAction";
import { useLeaveGuard } from "../useLeaveGuard";
import { useToday } from "../useToday";
import { useZodForm } from "../useZodForm";
import { announceSpending } from "./announceSpending";

export type ExpenseStart = Pick<Expense, "vehicleId" | "date" | "category"> &
  Partial<Expense>;

/** Edits the expense that `opened` is, if it has an id. */
export function useExpenseForm(opened: ExpenseStart) {
  const { t } = useTranslation();
  const today = useToday();
  const [start] = useState(opened);
  const [id] = useState(() => start.id ?? newId());
  const { units, digits } = useDistance();
  const schema = expenseForm(today, units, start.odometer);
  const { form, submit } = useZodForm(schema, {
    vehicleId: start.vehicleId,
    date: start.date,
    category: start.category,
    amountIdr: start.amountIdr ? formatNumber(start.amountIdr) : "",
    odometer: digits(start.odometer),
    addsReading: start.addsReading ?? start.odometer == null,
    note: start.note ?? "",
    receiptUrl: start.receiptUrl ?? null,
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const odometer = useOdometerCheck(form, "odometer");
  const photoIsReadable = useRecordPhotos(form, "receiptUrl");

  const confirmDate = (date: string) =>
    date <= today ||
    date === start.date ||
    confirm({
      title: t("costs.futureTitle", { date: formatDate(date) }),
      message: t("costs.futureMessage"),
      confirmLabel: t("garage.jump.keep"),
      cancelLabel: t("garage.jump.correct"),
    });

  type Onward = (saved: ExpenseStart) => void;
  const save = useAction(
    async ([values, onward]: [z.output<typeof schema>, Onward?]) => {
      const row = {
        ...values,
        id,
        note: values.note || null,
        addsReading: values.odometer === null ? undefined : values.addsReading,
      };
      const reading = readingOfExpense(row);
      if (
        !(await photoIsReadable()) ||
        !(await confirmDate(row.date)) ||
        (reading && !(await odometer.passes(reading)))
      )
        return;
      await saveRecord("expense", row, start.id ? start : undefined);
      await announceSpending(t("costs.expenseSaved"), row);
      const { vehicleId, date, category } = row;
      if (onward) onward({ vehicleId, date, category });
      else leave();
    },
    { onProblem: odometer.onProblem },
  );

  return {
    control: form.control,
    inTheWay: odometer.inTheWay,
    leave,
    busy: save.busy,
    /** Makes a button's handler. Without `onward` it leaves the form. */
    save: (onward?: Onward) => submit((values) => save.run([values, onward])),
  };
}
