import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CATEGORY_ICONS } from "@/src/registry/expenseCategories";
import { VehiclePicker } from "../garage/VehiclePicker";
import { Field } from "../ui/Field";
import { FormChips, useField, type Bound } from "../ui/Form";

export function VehicleField<Values extends FieldValues>(bound: Bound<Values>) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(bound);
  return (
    <Field label={t("costs.vehicle")} error={error}>
      <VehiclePicker value={value} onChange={onChange} />
    </Field>
  );
}

export function CategoryField<Values extends FieldValues>({
  categories,
  ...bound
}: Bound<Values> & { categories: readonly (keyof typeof CATEGORY_ICONS)[] }) {
  const { t } = useTranslation();
  return (
    <FormChips
      {...bound}
      label={t("costs.category")}
      options={categories.map((value) => ({
        value,
        label: t(`costs.categories.${value}`),
        icon: CATEGORY_ICONS[value],
      }))}
    />
  );
}
