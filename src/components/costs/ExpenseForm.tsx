import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { expenseForm } from "@/core/costs/forms";
import { monthOf } from "@/core/dates";
import { EXPENSE_CATEGORIES } from "@/core/records";
import type { Expense } from "@/src/database/queries/costs";
import { saveRecord } from "@/src/database/records";
import { useDistance } from "@/src/hooks/garage/useSettings";
import { useAction } from "@/src/hooks/useAction";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useZodForm } from "@/src/hooks/useZodForm";
import { formatNumber } from "@/src/lib/format";
import { newId } from "@/src/platform/random";
import { revealInCosts } from "@/store/costs";
import { showToast } from "@/store/feedback";
import { DeleteButton } from "../garage/DeleteButton";
import { AmountField, KmField } from "../garage/NumberFields";
import { FormPhoto } from "../media/PhotoField";
import { Button } from "../ui/Button";
import { FieldPair } from "../ui/Field";
import { FormDate, FormText } from "../ui/Form";
import { Screen } from "../ui/Screen";
import { CategoryField, VehicleField } from "./FormParts";

type Start = Pick<Expense, "vehicleId" | "date" | "category"> &
  Partial<Expense>;

/** Edits the expense that `start` is, if it has an id. */
export function ExpenseForm({ start }: { start: Start }) {
  const { t } = useTranslation();
  const [id] = useState(() => start.id ?? newId());
  const { units, digits } = useDistance();
  const schema = expenseForm(units, start.odometer);
  const { form, submit } = useZodForm(schema, {
    vehicleId: start.vehicleId,
    date: start.date,
    category: start.category,
    amountIdr: start.amountIdr ? formatNumber(start.amountIdr) : "",
    odometer: digits(start.odometer),
    note: start.note ?? "",
    receiptUrl: start.receiptUrl ?? null,
  });
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = useAction(
    (values: z.output<typeof schema>) =>
      saveRecord("expense", { ...values, id, note: values.note || null }),
    {
      onSuccess(_, { vehicleId, date }) {
        revealInCosts(vehicleId, monthOf(date));
        showToast({ message: t("costs.expenseSaved") });
        leave();
      },
    },
  );

  return (
    <Screen
      layout="form"
      title={t(start.id ? "costs.editExpense" : "costs.addExpense")}
      footer={
        <Button
          label={t("common.save")}
          busy={save.busy}
          onPress={submit(save.run)}
        />
      }
    >
      <AmountField
        large
        control={control}
        name="amountIdr"
        label={t("costs.amount")}
        autoFocus={!start.id}
      />
      <VehicleField control={control} name="vehicleId" />
      <CategoryField
        control={control}
        name="category"
        categories={EXPENSE_CATEGORIES}
      />
      <FieldPair>
        <FormDate
          className="flex-1"
          control={control}
          name="date"
          label={t("costs.date")}
        />
        <KmField
          className="flex-1"
          control={control}
          name="odometer"
          label={t("costs.odometer")}
          placeholder={t("common.optional")}
        />
      </FieldPair>
      <FormText
        control={control}
        name="note"
        label={t("costs.note")}
        placeholder={t("common.optional")}
      />
      <FormPhoto
        control={control}
        name="receiptUrl"
        label={t("costs.receipt")}
      />
      {start.id && (
        <DeleteButton entity="expense" id={start.id} onDeleted={leave} />
      )}
    </Screen>
  );
}
