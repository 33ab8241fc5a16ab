import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import {
  useFieldArray,
  useWatch,
  type Control,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { z } from "zod";
import { monthOf } from "@/core/dates";
import { serviceForm, type ServiceFormInput } from "@/core/garage/forms";
import type { Rule } from "@/core/garage/reminders";
import { vehicleName } from "@/core/garage/vehicle";
import type { ServiceItem } from "@/core/records";
import { typedCost } from "@/core/typed";
import { FormPhoto } from "@/src/components/media/PhotoField";
import { Button } from "@/src/components/ui/Button";
import { FieldPair } from "@/src/components/ui/Field";
import { FormDate, FormText } from "@/src/components/ui/Form";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { saveService } from "@/src/database/queries/garage/writes";
import { showBeside } from "@/src/hooks/account/showBeside";
import { useSuggestions } from "@/src/hooks/garage/useCatalogue";
import { useConfirmOdometer } from "@/src/hooks/garage/useConfirmOdometer";
import type { GarageVehicle } from "@/src/hooks/garage/useGarage";
import type { ServiceRow } from "@/src/hooks/garage/useHistory";
import { useDistance } from "@/src/hooks/garage/useSettings";
import { useAction } from "@/src/hooks/useAction";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useToday } from "@/src/hooks/useToday";
import { useZodForm } from "@/src/hooks/useZodForm";
import { formatIdr, formatNumber } from "@/src/lib/format";
import { newId } from "@/src/platform/random";
import { revealInCosts } from "@/store/costs";
import { showToast } from "@/store/feedback";
import { DeleteButton } from "../DeleteButton";
import { KmField } from "../NumberFields";
import { nameOf } from "../words";
import { ServiceItemCard } from "./ServiceItemCard";

const itemAsText = ({
  id = newId(),
  component = "",
  action = "replace",
  costIdr,
}: Partial<ServiceItem> = {}) => ({
  id,
  component: nameOf(component),
  action,
  costIdr: costIdr ? formatNumber(costIdr) : "",
  reminder: null,
});

function Total({
  control,
}: {
  control: Control<ServiceFormInput, unknown, FieldValues>;
}) {
  const { t } = useTranslation();
  const total = useWatch({ control, name: "items" }).reduce(
    (sum, { costIdr }) => sum + (typedCost.safeParse(costIdr).data ?? 0),
    0,
  );
  return (
    <View className="shrink">
      <Text variant="caption">{t("garage.item.total")}</Text>
      <Text figure variant="subheading">
        {formatIdr(total)}
      </Text>
    </View>
  );
}

interface ServiceFormProps {
  vehicle: GarageVehicle;
  service?: ServiceRow;
  /** The reminder that a new service answers. */
  due?: Rule;
}

export function ServiceForm({ vehicle, service, due }: ServiceFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const distance = useDistance();
  const { suggestions } = useSuggestions(vehicle);
  const rules = vehicle.reminders.map(({ rule }) => rule);
  const [id] = useState(() => service?.id ?? newId());
  const odometer = service?.odometer ?? vehicle.currentOdometer;
  const knownKm = [
    odometer,
    ...[...rules, ...suggestions].map(({ intervalKm }) => intervalKm),
  ];
  const schema = serviceForm({ today, units: distance.units, knownKm });
  const { form, submit } = useZodForm(schema, {
    date: service?.date ?? today,
    odometer: distance.digits(odometer),
    workshop: service?.workshop ?? "",
    notes: service?.notes ?? "",
    receiptUrl: service?.receiptUrl ?? null,
    items: service?.items.map(itemAsText) ?? [
      itemAsText({
        component: due?.component,
        action: due?.inspection ? "inspect" : undefined,
      }),
    ],
  });
  const { control } = form;
  const items = useFieldArray({ control, name: "items", keyName: "key" });
  const leave = useLeaveGuard(form.formState.isDirty);
  const confirmOdometer = useConfirmOdometer();

  const save = useAction(
    async (values: z.output<typeof schema>) => {
      const row = { ...values, id, vehicleId: vehicle.id };
      if (
        !(await confirmOdometer({
          ...row,
          km: row.odometer,
          source: "service",
        }))
      )
        return;
      await saveService(
        row,
        values.items.flatMap(({ component, action, reminder }) =>
          reminder
            ? { ...reminder, component, inspection: action === "inspect" }
            : [],
        ),
      );
      revealInCosts(vehicle.id, monthOf(row.date));
      showToast({ message: t("garage.serviceSaved") });
      leave();
    },
    {
      onProblem: (problem) =>
        problem.code === "odometerBackwards" &&
        showBeside(form, "odometer")(problem),
    },
  );

  return (
    <Screen
      layout="form"
      title={t(service ? "garage.editService" : "garage.logService")}
      subtitle={vehicleName(vehicle)}
      footer={
        <View className="flex-row items-center justify-between gap-4">
          <Total control={control} />
          <Button
            className="min-w-36"
            label={t("common.save")}
            busy={save.busy}
            onPress={submit(save.run)}
          />
        </View>
      }
    >
      <FieldPair>
        <FormDate
          control={control}
          name="date"
          label={t("garage.field.date")}
          max={today}
          className="flex-1"
        />
        <KmField
          control={control}
          name="odometer"
          label={t("garage.odometer")}
          selectTextOnFocus
          className="flex-1"
        />
      </FieldPair>
      {items.fields.map(({ key }, index) => (
        <ServiceItemCard
          key={key}
          {...{ form, index, rules, suggestions, distance }}
          onRemove={
            items.fields.length > 1 ? () => items.remove(index) : undefined
          }
        />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t("garage.item.add")}
        onPress={() => items.append(itemAsText())}
      />
      <FormText
        control={control}
        name="workshop"
        label={t("garage.field.workshop")}
        placeholder={t("common.optional")}
        autoCapitalize="words"
      />
      <FormText
        multiline
        control={control}
        name="notes"
        label={t("garage.field.notes")}
        placeholder={t("common.optional")}
      />
      <FormPhoto
        control={control}
        name="receiptUrl"
        label={t("garage.field.receipt")}
      />
      {service && <DeleteButton entity="service" id={id} onDeleted={leave} />}
    </Screen>
  );
}
