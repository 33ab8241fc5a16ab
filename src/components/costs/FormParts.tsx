import Trash from "lucide-react-native/icons/trash";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { deleteRecord } from "@/src/database/records";
import { useAction } from "@/src/hooks/useAction";
import { CATEGORY_ICONS } from "@/src/registry/expenseCategories";
import { confirm } from "@/store/feedback";
import { VehiclePicker } from "../garage/VehiclePicker";
import { IconButton } from "../ui/Button";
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

interface DeleteButtonProps {
  entity: "expense" | "budget";
  id: string;
  onDeleted: () => void;
}

export function DeleteButton({ entity, id, onDeleted }: DeleteButtonProps) {
  const { t } = useTranslation();
  const { run, busy } = useAction<void>(() => deleteRecord(entity, id), {
    onSuccess: () => onDeleted(),
  });
  async function ask() {
    const agreed = await confirm({
      title: t(`costs.deleting.${entity}.title`),
      message: t(`costs.deleting.${entity}.message`),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (agreed) run();
  }
  return (
    <IconButton
      icon={Trash}
      variant="danger"
      label={t("common.delete")}
      busy={busy}
      onPress={ask}
    />
  );
}
