import { router } from "expo-router";
import BellRing from "lucide-react-native/icons/bell-ring";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { WithVehicle } from "@/src/components/garage/RecordLoader";
import { ReminderCard } from "@/src/components/garage/maintenance/ReminderCard";
import {
  Suggestions,
  TakeSuggestions,
} from "@/src/components/garage/maintenance/Suggestions";
import { NotificationPrompt } from "@/src/components/garage/NotificationPrompt";
import { IconButton } from "@/src/components/ui/Button";
import { Row } from "@/src/components/ui/Row";
import { Screen } from "@/src/components/ui/Screen";
import type { GarageVehicle } from "@/src/hooks/garage/useGarage";
import { useDistance } from "@/src/hooks/garage/useSettings";
import { useSuggestionChoice } from "@/src/hooks/garage/useSuggestionChoice";
import { useToday } from "@/src/hooks/useToday";
import { dotted } from "@/src/lib/format";

function MaintenanceSummary({ vehicle }: { vehicle: GarageVehicle }) {
  const { t } = useTranslation();
  const distance = useDistance();
  const today = useToday();
  const choice = useSuggestionChoice(vehicle);
  return (
    <Screen
      title={t("garage.maintenance")}
      subtitle={dotted(vehicle.plate, distance.format(vehicle.currentOdometer))}
      footer={
        choice.ticked.length > 0 && (
          <TakeSuggestions vehicle={vehicle} choice={choice} />
        )
      }
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t("garage.rule.add")}
          onPress={() => router.push(`/vehicle/${vehicle.id}/reminder`)}
        />
      }
    >
      {vehicle.status ? (
        <View className="gap-2.5">
          {vehicle.reminders.map((reminder) => (
            <ReminderCard
              key={reminder.rule.id}
              reminder={reminder}
              distance={distance}
              today={today}
            />
          ))}
          <NotificationPrompt always />
        </View>
      ) : (
        <Row
          icon={BellRing}
          title={t("garage.status.notSet")}
          meta={t("garage.summary.emptyHint")}
        />
      )}
      <Suggestions vehicle={vehicle} choice={choice} />
    </Screen>
  );
}

export default function MaintenanceScreen() {
  const { t } = useTranslation();
  return (
    <WithVehicle title={t("garage.maintenance")}>
      {(vehicle) => <MaintenanceSummary vehicle={vehicle} />}
    </WithVehicle>
  );
}
