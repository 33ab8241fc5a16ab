import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import type { Entity } from "@/core/records";
import { Button } from "@/src/components/ui/Button";
import { deleteRecord } from "@/src/database/records";
import { useAction } from "@/src/hooks/useAction";
import { confirm } from "@/store/feedback";

interface DeleteButtonProps {
  entity: Exclude<Entity, "trip" | "settings">;
  id: string;
  onDeleted: () => void;
}

/** Says what goes with the record, and asks first. */
export function DeleteButton({ entity, id, onDeleted }: DeleteButtonProps) {
  const { t } = useTranslation();
  const label = t(`garage.delete.${entity}.label`);
  const remove = useAction(() => deleteRecord(entity, id), {
    onSuccess: () => onDeleted(),
  });
  async function ask() {
    const sure = await confirm({
      title: `${label}?`,
      message: t(`garage.delete.${entity}.message`),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (sure) remove.run();
  }
  return (
    <Button
      variant="danger"
      icon={Trash}
      label={label}
      busy={remove.busy}
      onPress={ask}
    />
  );
}
