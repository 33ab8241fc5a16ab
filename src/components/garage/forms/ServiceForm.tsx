import Plus from "lucide-react-native/icons/plus";
import {
  useFieldArray,
  useWatch,
  type Control,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ServiceFormInput } from "@/core/garage/forms";
import { vehicleLabel } from "@/core/garage/vehicle";
import { typedCost } from "@/core/typed";
import { FormPhoto } from "@/src/components/media/PhotoField";
import { Button } from "@/src/components/ui/Button";
import { DateField, FieldPair } from "@/src/components/ui/Field";
import { FormText, useField } from "@/src/components/ui/Form";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import {
  itemAsText,
  useServiceForm,
  type NextService,
  type ServiceStart,
} from "@/src/hooks/garage/useServiceForm";
import { useDistance } from "@/src/hooks/garage/useSettings";
import { formatIdr } from "@/src/lib/format";
import { DeleteButton } from "../DeleteButton";
import { KmField } from "../NumberFields";
import { ReadingInTheWay } from "../ReadingInTheWay";
import { ServiceItemCard } from "./ServiceItemCard";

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

interface ServiceFormProps extends ServiceStart {
  /** Offers "Save and add another". */
  onAnother?: (next: NextService) => void;
}

export function ServiceForm({ onAnother, ...start }: ServiceFormProps) {
  const { t } = useTranslation();
  const distance = useDistance();
  const { vehicle, service } = start;
  const {
    form,
    rules,
    suggestions,
    today,
    inTheWay,
    leave,
    busy,
    save,
    onDate,
  } = useServiceForm(start);
  const { control } = form;
  const items = useFieldArray({ control, name: "items", keyName: "key" });
  const date = useField({ control, name: "date" });

  return (
    <Screen
      layout="form"
      title={t(service ? "garage.editService" : "garage.logService")}
      subtitle={vehicleLabel(vehicle)}
      footer={
        <View className="flex-row items-center justify-between gap-4">
          <Total control={control} />
          <Button
            className="min-w-36"
            label={t("common.save")}
            busy={busy}
            onPress={save()}
          />
        </View>
      }
    >
      <FieldPair>
        <DateField
          value={String(date.value ?? "")}
          error={date.error}
          onChange={(chosen) => {
            onDate(chosen);
            date.onChange(chosen || null);
          }}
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
      {inTheWay && (
        <ReadingInTheWay control={control} name="odometer" reading={inTheWay} />
      )}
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
      {onAnother && (
        <Button
          variant="secondary"
          label={t("garage.saveAndAdd")}
          disabled={busy}
          onPress={save(onAnother)}
        />
      )}
      {service && (
        <DeleteButton entity="service" id={service.id} onDeleted={leave} />
      )}
    </Screen>
  );
}
