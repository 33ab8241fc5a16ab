import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { z } from "zod";
import { presetName } from "@/core/garage/components";
import { lastDoneForm } from "@/core/garage/forms";
import { vehicleLabel } from "@/core/garage/vehicle";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { takeSuggestions } from "@/src/database/queries/garage/ruleWrites";
import { useDistance } from "@/src/hooks/garage/useSettings";
import type { Vehicle } from "@/src/hooks/garage/useVehicles";
import { useAction } from "@/src/hooks/useAction";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useToday } from "@/src/hooks/useToday";
import { useZodForm } from "@/src/hooks/useZodForm";
import { currentLanguage } from "@/src/i18n";
import type { Suggestion } from "@/src/registry/intervals";
import { showToast } from "@/store/feedback";
import { LastDoneFields } from "./LastDoneFields";

/** Asks when each of the suggestions that are being taken was last done. */
export function LastDoneForm({
  vehicle,
  taken,
}: {
  vehicle: Vehicle;
  taken: Suggestion[];
}) {
  const { t } = useTranslation();
  const today = useToday();
  const { units } = useDistance();
  const { id: vehicleId, currentOdometer } = vehicle;
  const rules = taken.map(({ preset, action, ...intervals }) => ({
    ...intervals,
    vehicleId,
    component: presetName(preset, currentLanguage()),
    inspection: action === "inspect",
  }));
  const schema = lastDoneForm(
    { today, units, knownKm: [currentOdometer] },
    currentOdometer,
  );
  const { form, submit } = useZodForm(schema, {
    answers: rules.map(() => ({ lastDoneKm: "", lastDoneDate: null })),
  });
  const { isDirty } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const save = useAction(
    ({ answers }: z.output<typeof schema>) =>
      takeSuggestions(
        rules.map((suggested, at) => ({
          suggested,
          lastDone: { ...answers[at] },
        })),
        today,
      ),
    {
      onSuccess() {
        showToast({
          message: t("garage.summary.added", { count: rules.length }),
        });
        leave();
      },
    },
  );

  return (
    <Screen
      layout="form"
      title={t("garage.lastDone.title")}
      subtitle={vehicleLabel(vehicle)}
      footer={
        <Button
          variant={isDirty ? "primary" : "secondary"}
          label={t(isDirty ? "common.save" : "garage.lastDone.unknown")}
          busy={save.busy}
          onPress={submit(save.run)}
        />
      }
    >
      <Text variant="meta">{t("garage.rule.lastDoneHint")}</Text>
      <View className="gap-2.5">
        {rules.map(({ component }, at) => (
          <Card key={component} role="group" aria-label={component}>
            <Text variant="strong">{component}</Text>
            <LastDoneFields control={form.control} name={`answers.${at}`} />
          </Card>
        ))}
      </View>
    </Screen>
  );
}
