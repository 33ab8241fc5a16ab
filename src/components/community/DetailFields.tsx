import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ApplicationForm, Ask } from "@/core/communities/community";
import type { Membership } from "@/core/communities/membership";
import type { OwnDetails } from "@/core/communities/requests";
import { vehicleName } from "@/core/garage/vehicle";
import { useVehicles } from "@/src/hooks/garage/useVehicles";
import { FormPhoto } from "../media/PhotoField";
import { Chips } from "../ui/Choice";
import { Field } from "../ui/Field";
import { FormText } from "../ui/Form";

type DetailsControl = Control<OwnDetails, unknown, OwnDetails>;

export const detailsOf = (entry: Membership | null) => ({
  photoUrl: entry?.photoUrl ?? null,
  phone: entry?.phone ?? "",
  plate: entry?.plate ?? "",
  vehicle: entry?.vehicle ?? "",
});

export function useAskedLabel() {
  const { t } = useTranslation();
  return (label: string, required: boolean) =>
    required ? label : t("communities.apply.optional", { label });
}

/** Copies the plate and the model, and nothing else of the vehicle, into the form. */
function GarageChoice({ control }: { control: DetailsControl }) {
  const { t } = useTranslation();
  const vehicles = useVehicles().data ?? [];
  const plate = useController({ control, name: "plate" }).field;
  const model = useController({ control, name: "vehicle" }).field;
  if (vehicles.length === 0) return null;
  const label = t("communities.apply.fromGarage");
  return (
    <Field label={label}>
      <Chips
        label={label}
        options={vehicles.map((each) => ({
          value: each,
          label: `${each.model} · ${each.plate}`,
        }))}
        value={vehicles.find((each) => each.plate === plate.value)}
        onChange={(chosen) => {
          if (!chosen) return;
          plate.onChange(chosen.plate);
          model.onChange(vehicleName(chosen));
        }}
      />
    </Field>
  );
}

/** The photo, phone number and vehicle, as far as the community asks for them. */
export function DetailFields<Values extends OwnDetails>({
  control: bound,
  asks,
  forAnother,
}: {
  control: Control<Values, unknown, Values>;
  asks: Pick<ApplicationForm, "photo" | "phone" | "vehicle">;
  /** An admin's edit, which has no use for the admin's own garage or number. */
  forAnother?: boolean;
}) {
  const { t } = useTranslation();
  // react-hook-form cannot narrow a form to some of its fields.
  const control = bound as unknown as DetailsControl;
  const asked = useAskedLabel();
  const label = (field: Exclude<keyof OwnDetails, "answers">, ask: Ask) =>
    asked(t(`communities.fields.${field}`), ask === "required");
  return (
    <>
      {asks.photo !== "off" && (
        <FormPhoto
          control={control}
          name="photoUrl"
          label={label("photoUrl", asks.photo)}
        />
      )}
      {asks.phone !== "off" && (
        <FormText
          control={control}
          name="phone"
          label={label("phone", asks.phone)}
          inputMode="tel"
          autoComplete={forAnother ? "off" : "tel"}
        />
      )}
      {asks.vehicle !== "off" && (
        <>
          {!forAnother && <GarageChoice control={control} />}
          <FormText
            control={control}
            name="plate"
            label={label("plate", asks.vehicle)}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormText
            control={control}
            name="vehicle"
            label={asked(t("communities.apply.vehicle"), false)}
          />
        </>
      )}
    </>
  );
}
