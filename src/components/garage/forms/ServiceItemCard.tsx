import X from "lucide-react-native/icons/x";
import {
  useWatch,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { findByComponent } from "@/core/garage/components";
import type { ServiceFormInput } from "@/core/garage/forms";
import type { Rule } from "@/core/garage/reminders";
import { SERVICE_ACTIONS } from "@/core/records";
import { IconButton } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Toggle } from "@/src/components/ui/Choice";
import { FormChips } from "@/src/components/ui/Form";
import { Text } from "@/src/components/ui/Text";
import type { Distance } from "@/src/hooks/garage/useSettings";
import { suggestionOf, type Suggestion } from "@/src/registry/intervals";
import { AmountField } from "../NumberFields";
import { intervalWords } from "../words";
import { ComponentField } from "./ComponentField";
import { IntervalFields, intervalsAsText } from "./IntervalFields";

interface ServiceItemCardProps {
  form: Pick<
    UseFormReturn<ServiceFormInput, unknown, FieldValues>,
    "control" | "setValue"
  >;
  index: number;
  rules: Rule[];
  suggestions: Suggestion[];
  distance: Distance;
  /** Left out for the only item. */
  onRemove?: () => void;
}

export function ServiceItemCard({
  form: { control, setValue },
  index,
  rules,
  suggestions,
  distance,
  onRemove,
}: ServiceItemCardProps) {
  const { t } = useTranslation();
  const item = `items.${index}` as const;
  const [component = "", action, reminder] = useWatch({
    control,
    name: [`${item}.component`, `${item}.action`, `${item}.reminder`],
  });
  const ruleOf = (name: string) => findByComponent(rules, name);
  const rule = ruleOf(component);
  const title = t("garage.item.title", { number: index + 1 });

  function pick(name: string) {
    setValue(`${item}.component`, name, {
      shouldDirty: true,
      shouldValidate: true,
    });
    const usual = ruleOf(name)?.inspection
      ? "inspect"
      : suggestionOf(suggestions, name)?.action;
    if (usual) setValue(`${item}.action`, usual);
  }
  const remind = (on: boolean) =>
    setValue(
      `${item}.reminder`,
      on
        ? intervalsAsText(
            rule ?? suggestionOf(suggestions, component),
            distance,
          )
        : null,
      {
        shouldDirty: true,
      },
    );

  return (
    <Card role="group" aria-label={title}>
      <View className="flex-row items-center justify-between">
        <Text variant="label">{title}</Text>
        {onRemove && (
          <IconButton
            icon={X}
            label={`${t("garage.item.remove")}, ${title}`}
            className="-my-3 -mr-3 border-transparent bg-transparent"
            onPress={onRemove}
          />
        )}
      </View>
      <ComponentField
        control={control}
        name={`${item}.component`}
        familiar={rules.map((known) => known.component)}
        suggestions={suggestions}
        onPick={pick}
      />
      <FormChips
        control={control}
        name={`${item}.action`}
        label={t("garage.field.action")}
        options={SERVICE_ACTIONS.map((value) => ({
          value,
          label: t(`garage.action.${value}`),
        }))}
      />
      <AmountField
        control={control}
        name={`${item}.costIdr`}
        label={t("garage.field.cost")}
      />
      <Toggle
        label={t(rule ? "garage.item.changeReminder" : "garage.item.remind")}
        hint={
          rule &&
          t(
            action === "inspect" && !rule.inspection
              ? "garage.item.keeps"
              : "garage.item.restarts",
            {
              interval: intervalWords(rule, distance),
            },
          )
        }
        value={!!reminder}
        onChange={remind}
      />
      {reminder && (
        <IntervalFields control={control} name={`${item}.reminder`} />
      )}
    </Card>
  );
}
