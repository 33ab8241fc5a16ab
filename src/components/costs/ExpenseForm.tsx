import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { EXPENSE_CATEGORIES } from "@/core/records";
import {
  useExpenseForm,
  type ExpenseStart,
} from "@/src/hooks/costs/useExpenseForm";
import { DeleteButton } from "../garage/DeleteButton";
import { AmountField, KmField } from "../garage/NumberFields";
import { ReadingInTheWay } from "../garage/ReadingInTheWay";
import { FormPhoto } from "../media/PhotoField";
import { Button } from "../ui/Button";
import { FieldPair } from "../ui/Field";
import { FormDate, FormText, FormToggle } from "../ui/Form";
import { Screen } from "../ui/Screen";
import { CategoryField, VehicleField } from "./FormParts";

interface ExpenseFormProps {
  /** The expense to edit, if it has an id. */
  start: ExpenseStart;
  /** Offers "Save and add another". */
  onAnother?: (next: ExpenseStart) => void;
}

export function ExpenseForm({ start, onAnother }: ExpenseFormProps) {
  const { t } = useTranslation();
  const { control, inTheWay, leave, busy, save } = useExpenseForm(start);
  const hasOdometer = useWatch({
    control,
    name: "odometer",
    compute: (typed) => !!typed.trim(),
  });

  return (
    <Screen
      layout="form"
      title={t(start.id ? "costs.editExpense" : "costs.addExpense")}
      footer={<Button label={t("common.save")} busy={busy} onPress={save()} />}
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
      {inTheWay && (
        <ReadingInTheWay control={control} name="odometer" reading={inTheWay} />
      )}
      {hasOdometer && (
        <FormToggle
          checkbox
          control={control}
          name="addsReading"
          label={t("costs.addsReading")}
          hint={t("costs.addsReadingHint")}
        />
      )}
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
      {onAnother && (
        <Button
          variant="secondary"
          label={t("garage.saveAndAdd")}
          disabled={busy}
          onPress={save(onAnother)}
        />
      )}
      {start.id && (
        <DeleteButton entity="expense" id={start.id} onDeleted={leave} />
      )}
    </Screen>
  );
}
