import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { recordSchemas } from "@/core/records";
import { readingOfTrip, type TripMeasures } from "@/core/sync/derived";
import { optionalTypedKm } from "@/core/typed";
import type { TripDetails } from "@/src/database/queries/recording";
import { useOdometerCheck } from "@/src/hooks/garage/useOdometerCheck";
import { useDistance } from "@/src/hooks/garage/useSettings";
import { useVehicles } from "@/src/hooks/garage/useVehicles";
import { useRecordPhotos } from "@/src/hooks/media/useRecordPhotos";
import { useAction } from "@/src/hooks/useAction";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useZodForm } from "@/src/hooks/useZodForm";
import { confirm, type Question } from "@/store/feedback";
import { KmField } from "../garage/NumberFields";
import { ReadingInTheWay } from "../garage/ReadingInTheWay";
import { VehiclePicker } from "../garage/VehiclePicker";
import { FormPhotos } from "../media/PhotoField";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { FormText } from "../ui/Form";
import { Screen } from "../ui/Screen";

interface TripFormProps {
  title: string;
  subtitle?: string;
  trip: TripDetails & TripMeasures;
  save: (details: TripDetails, shown: TripDetails) => Promise<void>;
  afterSave?: () => void;
  removal: {
    label: string;
    question: Question;
    remove: () => Promise<void>;
    after?: () => void;
  };
}

const { title, vehicleId, notes, photoUrls } = recordSchemas.trip.shape;

export function TripForm({
  trip,
  save,
  afterSave,
  removal,
  ...header
}: TripFormProps) {
  const { t } = useTranslation();
  const [initial] = useState(trip);
  const { units, digits } = useDistance();
  const vehicles = useVehicles().data ?? [];
  const { form, submit } = useZodForm(
    z.object({
      title,
      vehicleId,
      notes,
      photoUrls,
      startOdometer: optionalTypedKm(
        units,
        initial.startOdometer,
        ...vehicles.map(({ currentOdometer }) => currentOdometer),
      ),
    }),
    {
      title: initial.title,
      vehicleId: initial.vehicleId ?? null,
      notes: initial.notes ?? "",
      photoUrls: initial.photoUrls ?? [],
      startOdometer: digits(initial.startOdometer),
    },
  );
  const { control, setValue } = form;
  const chosen = useWatch({ control, name: "vehicleId" }) ?? null;
  const leave = useLeaveGuard(form.formState.isDirty);
  const { inTheWay, passes, onProblem } = useOdometerCheck(
    form,
    "startOdometer",
  );
  const photosAreReadable = useRecordPhotos(form, "photoUrls");
  const saving = useAction(
    async (details: TripDetails) => {
      const reading = readingOfTrip({ ...initial, ...details });
      if (!(await photosAreReadable()) || (reading && !(await passes(reading))))
        return;
      await save(details, initial);
      leave(afterSave);
    },
    { onProblem },
  );
  const removing = useAction(removal.remove, {
    onSuccess: () => leave(removal.after),
  });

  function choose(id: string | null) {
    const odometer =
      id === initial.vehicleId
        ? initial.startOdometer
        : vehicles.find((vehicle) => vehicle.id === id)?.currentOdometer;
    setValue("vehicleId", id, { shouldDirty: true });
    setValue("startOdometer", digits(odometer));
  }

  return (
    <Screen
      {...header}
      layout="form"
      footer={
        <Button
          label={t("common.save")}
          busy={saving.busy}
          onPress={submit(saving.run)}
        />
      }
    >
      <FormText
        control={control}
        name="title"
        label={t("trips.titleField")}
        selectTextOnFocus
      />
      {vehicles.length > 0 && (
        <Field label={t("trips.vehicle")}>
          <VehiclePicker
            value={chosen}
            noneLabel={t("trips.noVehicle")}
            onChange={choose}
          />
        </Field>
      )}
      {chosen && (
        <KmField
          control={control}
          name="startOdometer"
          label={t("trips.startOdometer")}
        />
      )}
      {inTheWay && (
        <ReadingInTheWay
          control={control}
          name="startOdometer"
          reading={inTheWay}
        />
      )}
      <FormText
        control={control}
        name="notes"
        label={t("trips.notes")}
        multiline
      />
      <FormPhotos
        control={control}
        name="photoUrls"
        label={t("trips.photos")}
      />
      <Button
        variant="danger"
        icon={Trash}
        label={removal.label}
        busy={removing.busy}
        onPress={async () =>
          (await confirm(removal.question)) && removing.run()
        }
      />
    </Screen>
  );
}
