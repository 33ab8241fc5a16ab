import { useState } from "react";
import { useController, type Control, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { MemberEdit } from "@/core/communities/requests";
import { vehicleName } from "@/core/garage/vehicle";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { formatError } from "@/src/lib/format";
import { currentSession, useOpenSession } from "@/store/currentSession";
import { Button } from "../../ui/Button";
import { Chips } from "../../ui/Choice";
import { Field } from "../../ui/Field";

export type InputsControl = Control<
  MemberEdit & { acceptsRules?: boolean },
  unknown,
  FieldValues
>;

async function readVehicles() {
  const { queries } = currentSession();
  const { garageQueries } = await import("@/src/services/garageQueries");
  const vehicles = await queries.fetchQuery(garageQueries.vehicles);
  return vehicles.filter(({ soldOn }) => !soldOn);
}

/** Copies the plate and the model, and nothing else of a vehicle, into the form. */
export function GarageChoice({ control }: { control: InputsControl }) {
  const { t } = useTranslation();
  // Someone who came by an invite link should not have to download the garage's database unasked.
  const [wasOpen] = useState(useOpenSession.getState().databaseOpen);
  const [asked, setAsked] = useState(false);
  const { data: vehicles, error } = useLocalQuery(
    ["garage-choice"],
    ["vehicle"],
    readVehicles,
    { enabled: wasOpen || asked },
  );
  const plate = useController({ control, name: "plate" }).field;
  const model = useController({ control, name: "vehicle" }).field;
  const label = t("communities.apply.fromGarage");

  if (wasOpen && !vehicles?.length) return null;
  if (!vehicles && !error)
    return (
      <Button
        variant="ghost"
        shape="pill"
        className="-my-2 self-start px-0"
        label={t("communities.apply.useGarage")}
        busy={asked}
        onPress={() => setAsked(true)}
      />
    );
  return (
    <Field
      label={label}
      error={error ? formatError(error) : undefined}
      hint={vehicles?.length ? undefined : t("communities.apply.emptyGarage")}
    >
      {vehicles?.length ? (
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
      ) : null}
    </Field>
  );
}
