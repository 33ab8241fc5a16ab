import { useTranslation } from "react-i18next";
import { vehicleLabel } from "@/core/garage/vehicle";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { FormDate } from "@/src/components/ui/Form";
import { Screen } from "@/src/components/ui/Screen";
import type { ReadingRow } from "@/src/hooks/garage/useHistory";
import { useReadingForm } from "@/src/hooks/garage/useReadingForm";
import { useDistance } from "@/src/hooks/garage/useSettings";
import type { Vehicle } from "@/src/hooks/garage/useVehicles";
import { DeleteButton } from "../DeleteButton";
import { KmField } from "../NumberFields";
import { ReadingInTheWay } from "../ReadingInTheWay";

export function NewReading({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { digits } = useDistance();
  const { control, inTheWay, today, busy, save } = useReadingForm(vehicle);
  return (
    <Card>
      <KmField
        large
        control={control}
        name="km"
        label={t("garage.log.new")}
        placeholder={t("garage.log.now", {
          digits: digits(vehicle.currentOdometer),
        })}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      {inTheWay && (
        <ReadingInTheWay control={control} name="km" reading={inTheWay} />
      )}
      <FormDate
        control={control}
        name="date"
        label={t("garage.field.date")}
        max={today}
      />
      <Button label={t("garage.log.save")} busy={busy} onPress={save} />
    </Card>
  );
}

export function EditReading({
  vehicle,
  reading,
}: {
  vehicle: Vehicle;
  reading: ReadingRow;
}) {
  const { t } = useTranslation();
  const { control, inTheWay, today, leave, busy, save } = useReadingForm(
    vehicle,
    reading,
  );
  return (
    <Screen
      layout="form"
      title={t("garage.log.edit")}
      subtitle={vehicleLabel(vehicle)}
      footer={<Button label={t("common.save")} busy={busy} onPress={save} />}
    >
      <KmField large control={control} name="km" label={t("garage.odometer")} />
      {inTheWay && (
        <ReadingInTheWay control={control} name="km" reading={inTheWay} />
      )}
      <FormDate
        control={control}
        name="date"
        label={t("garage.field.date")}
        max={today}
      />
      <DeleteButton
        entity="odometerReading"
        id={reading.id}
        onDeleted={leave}
      />
    </Screen>
  );
}
