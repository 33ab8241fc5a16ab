import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { ruleForm } from "@/core/garage/forms";
import type { Rule } from "@/core/garage/reminders";
import { vehicleLabel } from "@/core/garage/vehicle";
import { Button } from "@/src/components/ui/Button";
import { FormToggle } from "@/src/components/ui/Form";
import { Screen } from "@/src/components/ui/Screen";
import { Section } from "@/src/components/ui/Section";
import { Text } from "@/src/components/ui/Text";
import { saveRule } from "@/src/database/queries/garage/ruleWrites";
import { showBeside } from "@/src/hooks/account/showBeside";
import { useSuggestions } from "@/src/hooks/garage/useCatalogue";
import { useDistance } from "@/src/hooks/garage/useSettings";
import type { Vehicle } from "@/src/hooks/garage/useVehicles";
import { useAction } from "@/src/hooks/useAction";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useToday } from "@/src/hooks/useToday";
import { useZodForm } from "@/src/hooks/useZodForm";
import { suggestionOf } from "@/src/registry/intervals";
import { DeleteButton } from "../DeleteButton";
import { nameOf } from "../words";
import { ComponentField } from "./ComponentField";
import { IntervalFields, intervalsAsText } from "./IntervalFields";
import { LastDoneFields } from "./LastDoneFields";

export function RuleForm({
  vehicle,
  ...opened
}: {
  vehicle: Vehicle;
  rule?: Rule;
}) {
  const [rule] = useState(opened.rule);
  const { t } = useTranslation();
  const today = useToday();
  const distance = useDistance();
  const { suggestions } = useSuggestions(vehicle);
  const knownKm = [
    rule?.intervalKm,
    rule?.lastDoneKm,
    vehicle.currentOdometer,
    ...suggestions.map(({ intervalKm }) => intervalKm),
  ];
  const schema = ruleForm(
    { today, units: distance.units, knownKm },
    // A last-done stays valid after the reading that allowed it has been deleted.
    Math.max(vehicle.currentOdometer, rule?.lastDoneKm ?? 0),
  );
  const { form, submit } = useZodForm(schema, {
    component: rule ? nameOf(rule.component) : "",
    every: intervalsAsText(rule, distance),
    inspection: rule?.inspection ?? false,
    lastDone: {
      lastDoneDate: rule?.lastDoneDate ?? null,
      lastDoneKm: distance.digits(rule?.lastDoneKm),
    },
  });
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);

  const save = useAction(
    ({ every, lastDone, ...values }: z.output<typeof schema>) =>
      saveRule(
        { ...values, ...every, ...lastDone, vehicleId: vehicle.id },
        today,
        rule,
      ),
    { onSuccess: () => leave(), onProblem: showBeside(form, "component") },
  );

  function pick(component: string) {
    form.setValue("component", component, {
      shouldDirty: true,
      shouldValidate: true,
    });
    const suggestion = suggestionOf(suggestions, component);
    if (!suggestion) return;
    form.setValue("every", intervalsAsText(suggestion, distance), {
      shouldValidate: true,
    });
    form.setValue("inspection", suggestion.action === "inspect");
  }

  return (
    <Screen
      layout="form"
      title={t(rule ? "garage.rule.edit" : "garage.rule.add")}
      subtitle={vehicleLabel(vehicle)}
      footer={
        <Button
          label={t("common.save")}
          busy={save.busy}
          onPress={submit(save.run)}
        />
      }
    >
      <ComponentField
        control={control}
        name="component"
        suggestions={suggestions}
        onPick={pick}
      />
      <IntervalFields control={control} name="every" />
      <FormToggle
        control={control}
        name="inspection"
        label={t("garage.rule.inspection")}
        hint={t("garage.rule.inspectionHint")}
      />
      <Section title={t("garage.summary.lastDone")}>
        <Text variant="meta">{t("garage.rule.lastDoneHint")}</Text>
        <LastDoneFields control={control} name="lastDone" />
      </Section>
      {rule && (
        <DeleteButton entity="reminderRule" id={rule.id} onDeleted={leave} />
      )}
    </Screen>
  );
}
