import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { vehicleForm, type VehicleFormInput } from "@/core/garage/forms";
import { FUELS, VEHICLE_TYPES } from "@/core/records";
import { FormPhotos } from "@/src/components/media/PhotoField";
import { Button } from "@/src/components/ui/Button";
import { FieldPair } from "@/src/components/ui/Field";
import { FormChips, FormDate, FormText } from "@/src/components/ui/Form";
import { Screen } from "@/src/components/ui/Screen";
import { Section } from "@/src/components/ui/Section";
import { editVehicle, saveVehicle } from "@/src/database/queries/garage/writes";
import { showBeside } from "@/src/hooks/account/showBeside";
import { useUnits } from "@/src/hooks/garage/useSettings";
import type { Vehicle } from "@/src/hooks/garage/useVehicles";
import { useRecordPhotos } from "@/src/hooks/media/useRecordPhotos";
import { useAction } from "@/src/hooks/useAction";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useToday } from "@/src/hooks/useToday";
import { useZodForm } from "@/src/hooks/useZodForm";
import { newId } from "@/src/platform/random";
import type { CatalogueModel } from "@/src/registry/catalogue";
import { DeleteButton } from "../DeleteButton";
import { VEHICLE_ICONS } from "../icons";
import { KmField } from "../NumberFields";
import { CatalogueSearch } from "./CatalogueSearch";

const CODE = {
  autoCapitalize: "characters",
  autoCorrect: false,
  autoComplete: "off",
} as const;

const startingValues = (vehicle?: Vehicle): VehicleFormInput => ({
  type: vehicle?.type ?? "motorcycle",
  make: vehicle?.make ?? "",
  model: vehicle?.model ?? "",
  year: String(vehicle?.year ?? ""),
  plate: vehicle?.plate ?? "",
  odometer: "",
  fuel: vehicle?.fuel ?? "petrol",
  taxDueDate: vehicle?.taxDueDate ?? null,
  stnkExpiryDate: vehicle?.stnkExpiryDate ?? null,
  color: vehicle?.color ?? "",
  vin: vehicle?.vin ?? "",
  engineNo: vehicle?.engineNo ?? "",
  photoUrls: vehicle?.photoUrls ?? [],
});

export function VehicleForm({ vehicle }: { vehicle?: Vehicle }) {
  const { t } = useTranslation();
  const today = useToday();
  const [{ shown, id, readingId }] = useState(() => ({
    shown: vehicle,
    id: vehicle?.id ?? newId(),
    readingId: newId(),
  }));
  const schema = vehicleForm({ today, units: useUnits() }, !vehicle);
  const { form, submit } = useZodForm(schema, startingValues(vehicle));
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const photosAreReadable = useRecordPhotos(form, "photoUrls");

  const save = useAction(
    async ({ odometer: km, ...values }: z.output<typeof schema>) => {
      if (!(await photosAreReadable())) return;
      if (shown) {
        await editVehicle(id, values, shown);
        return leave();
      }
      await saveVehicle(
        { ...values, id, createdAt: new Date().toISOString() },
        km === null ? undefined : { id: readingId, date: today, km },
      );
      leave(() => router.replace(`/vehicle/${id}`));
    },
    {
      onProblem: (problem) =>
        problem.code === "plateTaken" && showBeside(form, "plate")(problem),
    },
  );

  function fillIn({ make, model, type, fuel = "petrol" }: CatalogueModel) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue("type", type, options);
    form.setValue("make", make, options);
    form.setValue("model", model, options);
    form.setValue("fuel", fuel, options);
    if (!form.getValues("year")) form.setFocus("year");
  }

  const named = <Name extends keyof VehicleFormInput>(name: Name) => ({
    control,
    name,
    label: t(`garage.field.${name}`),
  });
  return (
    <Screen
      layout="form"
      title={t(vehicle ? "garage.editVehicle" : "garage.addVehicle")}
      footer={
        <Button
          label={t("common.save")}
          busy={save.busy}
          onPress={submit(save.run)}
        />
      }
    >
      <CatalogueSearch onPick={fillIn} />
      <FormChips
        {...named("type")}
        options={VEHICLE_TYPES.map((value) => ({
          value,
          label: t(`garage.type.${value}`),
          icon: VEHICLE_ICONS[value],
        }))}
      />
      <FieldPair>
        <FormText
          {...named("make")}
          className="flex-1"
          autoCapitalize="words"
        />
        <FormText
          {...named("model")}
          className="flex-1"
          autoCapitalize="words"
        />
      </FieldPair>
      <FieldPair>
        <FormText
          {...named("year")}
          className="flex-1"
          inputMode="numeric"
          maxLength={4}
        />
        <FormText
          {...named("plate")}
          className="flex-1"
          placeholder="B 1234 XYZ"
          {...CODE}
        />
      </FieldPair>
      {!vehicle && (
        <KmField
          {...named("odometer")}
          hint={t("garage.startingOdometerHint")}
        />
      )}
      <FormChips
        {...named("fuel")}
        options={FUELS.map((value) => ({
          value,
          label: t(`garage.fuel.${value}`),
        }))}
      />
      <FormPhotos {...named("photoUrls")} />
      <Section title={t("garage.documents")}>
        <FormDate
          {...named("taxDueDate")}
          clearable
          hint={t("garage.taxHint")}
        />
        <FormDate
          {...named("stnkExpiryDate")}
          clearable
          hint={t("garage.stnkHint")}
        />
      </Section>
      <Section title={t("garage.optionalDetails")}>
        <FormText {...named("color")} />
        <FormText {...named("vin")} {...CODE} />
        <FormText {...named("engineNo")} {...CODE} />
      </Section>
      {vehicle && (
        <DeleteButton
          entity="vehicle"
          id={id}
          onDeleted={() => leave(() => router.dismissTo("/"))}
        />
      )}
    </Screen>
  );
}
