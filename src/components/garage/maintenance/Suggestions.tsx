import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { presetName, presetOf } from "@/core/garage/components";
import { IconButton } from "@/src/components/ui/Button";
import { Chips } from "@/src/components/ui/Choice";
import { Row } from "@/src/components/ui/Row";
import { Section } from "@/src/components/ui/Section";
import { Text } from "@/src/components/ui/Text";
import { saveRule } from "@/src/database/queries/garage/writes";
import { useSuggestions } from "@/src/hooks/garage/useCatalogue";
import type { GarageVehicle } from "@/src/hooks/garage/useGarage";
import { useDistance } from "@/src/hooks/garage/useSettings";
import { useAction } from "@/src/hooks/useAction";
import { useToday } from "@/src/hooks/useToday";
import { currentLanguage } from "@/src/i18n";
import { showToast } from "@/store/feedback";
import { dotted } from "@/src/lib/format";
import { intervalWords } from "../words";

/** The typical reminders that the vehicle lacks, each one tap away. */
export function Suggestions({ vehicle }: { vehicle: GarageVehicle }) {
  const { t } = useTranslation();
  const distance = useDistance();
  const today = useToday();
  const [chosenGeared, setGeared] = useState<boolean>();
  const { geared, suggestions } = useSuggestions(vehicle, chosenGeared);
  const taken = vehicle.reminders.map(({ rule }) => presetOf(rule.component));
  const rules = suggestions
    .filter(({ preset }) => !taken.includes(preset))
    .map(({ preset, action, intervalKm, intervalMonths }) => ({
      vehicleId: vehicle.id,
      component: presetName(preset, currentLanguage()),
      inspection: action === "inspect",
      intervalKm,
      intervalMonths,
    }));
  const add = useAction(
    (rule: (typeof rules)[number]) => saveRule(rule, today),
    {
      onSuccess: (_, { component }) =>
        showToast({ message: t("garage.summary.added", { component }) }),
    },
  );

  if (rules.length === 0 && chosenGeared === undefined) return null;
  return (
    <Section title={t("garage.summary.suggested")}>
      <Text variant="meta">{t("garage.summary.suggestedHint")}</Text>
      {vehicle.type === "motorcycle" && vehicle.fuel !== "electric" && (
        <Chips
          label={t("garage.field.type")}
          options={[
            { value: false, label: t("garage.summary.scooter") },
            { value: true, label: t("garage.summary.geared") },
          ]}
          value={geared}
          onChange={setGeared}
        />
      )}
      {rules.map((rule) => (
        <Row
          key={rule.component}
          className="pl-4"
          title={rule.component}
          meta={dotted(
            rule.inspection && t("garage.action.inspect"),
            intervalWords(rule, distance),
          )}
          trailing={
            <IconButton
              icon={Plus}
              label={`${t("common.add")}, ${rule.component}`}
              onPress={() => add.run(rule)}
            />
          }
        />
      ))}
    </Section>
  );
}
