import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { budgetForm } from "@/core/costs/forms";
import { shiftMonth } from "@/core/costs/months";
import { isProblem } from "@/core/problems";
import { EXPENSE_CATEGORIES } from "@/core/records";
import { saveBudget } from "@/src/database/queries/budgetWrites";
import type { Budget } from "@/src/database/queries/costs";
import { useAction } from "@/src/hooks/useAction";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useZodForm } from "@/src/hooks/useZodForm";
import { formatNumber } from "@/src/lib/format";
import { revealInCosts } from "@/store/costs";
import { showToast } from "@/store/feedback";
import { DeleteButton } from "../garage/DeleteButton";
import { AmountField } from "../garage/NumberFields";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { useField } from "../ui/Form";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { CategoryField, VehicleField } from "./FormParts";
import { formatMonth } from "./months";
import { Stepper } from "./Stepper";

const CATEGORIES = ["all", ...EXPENSE_CATEGORIES] as const;

type Start = Pick<Budget, "vehicleId" | "month"> & Partial<Budget>;

/** Edits the budget that `start` is, if it has an id. */
export function BudgetForm({ start }: { start: Start }) {
  const { t } = useTranslation();
  const [shown] = useState(start);
  const { form, submit } = useZodForm(budgetForm, {
    vehicleId: start.vehicleId,
    month: start.month,
    category: start.category ?? "all",
    limitIdr: start.limitIdr ? formatNumber(start.limitIdr) : "",
  });
  const { control } = form;
  const month = useField({ control, name: "month" });
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = useAction(
    (budget: z.output<typeof budgetForm>) => saveBudget(budget, shown),
    {
      onSuccess(_, budget) {
        revealInCosts(budget.vehicleId, budget.month, { alone: true });
        showToast({ message: t("costs.budgetSaved") });
        leave();
      },
      onProblem(problem) {
        if (isProblem(problem, "budgetExists"))
          form.setError("category", { message: problem.code });
        return false;
      },
    },
  );

  return (
    <Screen
      layout="form"
      title={t(start.id ? "costs.editBudget" : "costs.addBudget")}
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
        name="limitIdr"
        label={t("costs.limit")}
        autoFocus={!start.id}
      />
      <VehicleField control={control} name="vehicleId" />
      <Field label={t("costs.month")} error={month.error}>
        <Stepper
          labels={[t("costs.previousMonth"), t("costs.nextMonth")]}
          onStep={(direction) =>
            month.onChange(shiftMonth(month.value, direction))
          }
        >
          <Text variant="strong">{formatMonth(month.value)}</Text>
        </Stepper>
      </Field>
      <CategoryField
        control={control}
        name="category"
        categories={CATEGORIES}
      />
      {start.id && (
        <DeleteButton entity="budget" id={start.id} onDeleted={leave} />
      )}
    </Screen>
  );
}
