import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { presetName } from "@/core/garage/components";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Chips, Toggle } from "@/src/components/ui/Choice";
import { Section } from "@/src/components/ui/Section";
import { Text } from "@/src/components/ui/Text";
import type { GarageVehicle } from "@/src/hooks/garage/useGarage";
import { useDistance } from "@/src/hooks/garage/useSettings";
import type { SuggestionChoice } from "@/src/hooks/garage/useSuggestionChoice";
import { currentLanguage } from "@/src/i18n";
import { dotted } from "@/src/lib/format";
import { intervalWords } from "../words";

interface Props {
  vehicle: GarageVehicle;
  choice: SuggestionChoice;
}

/** The typical reminders that the vehicle lacks, to be ticked. */
export function Suggestions({ vehicle, choice }: Props) {
  const { t } = useTranslation();
  const distance = useDistance();
  const { offered, ticked, tick, geared, setGeared } = choice;
  const hasGearChoice =
    vehicle.type === "motorcycle" && vehicle.fuel !== "electric";
  if (offered.length === 0 && !choice.gearedWasChosen) return null;
  return (
    <Section title={t("garage.summary.suggested")}>
      <Text variant="meta">{t("garage.summary.suggestedHint")}</Text>
      {hasGearChoice && (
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
      {offered.map(({ preset, action, ...intervals }) => (
        <Card key={preset} className="py-2">
          <Toggle
            checkbox
            label={presetName(preset, currentLanguage())}
            hint={dotted(
              action === "inspect" && t("garage.action.inspect"),
              intervalWords(intervals, distance),
            )}
            value={ticked.includes(preset)}
            onChange={(on) => tick(preset, on)}
          />
        </Card>
      ))}
    </Section>
  );
}

export function TakeSuggestions({ vehicle, choice }: Props) {
  const { t } = useTranslation();
  const query = `presets=${choice.ticked.join()}&geared=${choice.geared}`;
  return (
    <Button
      label={t("garage.summary.take", { count: choice.ticked.length })}
      onPress={() => router.push(`/vehicle/${vehicle.id}/last-done?${query}`)}
    />
  );
}
