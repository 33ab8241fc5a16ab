import { useTranslation } from "react-i18next";
import { plateForm } from "@/core/garage/forms";
import { changePlate } from "@/src/database/attention";
import { useAction } from "@/src/hooks/useAction";
import { useZodForm } from "@/src/hooks/useZodForm";
import { formatError } from "@/src/lib/format";
import { Button } from "../ui/Button";
import { FormText } from "../ui/Form";
import { Sheet } from "../ui/Sheet";

interface PlateSheetProps {
  vehicleId: string;
  plate: string;
  onClose: () => void;
}

export function PlateSheet({ vehicleId, plate, onClose }: PlateSheetProps) {
  const { t } = useTranslation();
  const { form, submit } = useZodForm(plateForm, { plate });
  const save = useAction(
    (values: { plate: string }) => changePlate(vehicleId, values.plate),
    {
      onSuccess: onClose,
      onProblem(problem) {
        form.setError("plate", { message: formatError(problem) });
        return true;
      },
    },
  );
  return (
    <Sheet open title={t("sync.changePlate")} onClose={onClose}>
      <FormText
        control={form.control}
        name="plate"
        label={t("sync.plate")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        label={t("common.save")}
        busy={save.busy}
        onPress={submit(save.run)}
      />
    </Sheet>
  );
}
