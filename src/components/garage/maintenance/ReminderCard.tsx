import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Reminder } from "@/core/garage/reminders";
import { Button, IconButton } from "@/src/components/ui/Button";
import { Card, Fact } from "@/src/components/ui/Card";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import type { Distance } from "@/src/hooks/garage/useSettings";
import { dotted, formatDate } from "@/src/lib/format";
import { StatusBadge } from "../StatusBadge";
import {
  either,
  intervalWords,
  leftWords,
  nameOf,
  STATUS_TONES,
} from "../words";

interface ReminderCardProps {
  reminder: Reminder;
  distance: Distance;
  today: string;
}

export function ReminderCard({ reminder, distance, today }: ReminderCardProps) {
  const { t } = useTranslation();
  const { rule, status, estimatedDate, lastDoneKm, lastDoneDate } = reminder;
  const name = nameOf(rule.component);
  const tone = STATUS_TONES[status];
  const km = (value: number | null) => value !== null && distance.format(value);
  const date = (value: string | null) => value && formatDate(value);
  const known = dotted(km(lastDoneKm), date(lastDoneDate));
  const missing = dotted(
    lastDoneKm === null &&
      t("garage.summary.kmUnknown", { unit: distance.unit }),
    lastDoneDate === null && t("garage.summary.dateUnknown"),
  );
  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{name}</Text>
          <Text variant="meta">
            {dotted(
              rule.inspection && t("garage.action.inspect"),
              intervalWords(rule, distance),
            )}
          </Text>
        </View>
        <StatusBadge status={status} />
      </View>
      <View className="gap-1.5">
        <ProgressBar label={name} fraction={reminder.used} tone={tone} />
        <Text variant="label" tone={tone === "success" ? "ink" : tone}>
          {leftWords(reminder, distance)}
        </Text>
      </View>
      <View className="gap-1.5">
        <Fact
          label={t("garage.summary.lastDone")}
          value={known && dotted(known, missing)}
        />
        <Fact
          label={t("garage.summary.countingFrom")}
          value={dotted(
            lastDoneKm === null && !!rule.intervalKm && km(reminder.fromKm),
            lastDoneDate === null &&
              !!rule.intervalMonths &&
              date(reminder.fromDate),
          )}
        />
        <Fact
          label={t("garage.summary.nextDue")}
          value={either(km(reminder.dueKm), date(reminder.dueDate))}
        />
        <Fact
          label={t("garage.summary.estimate")}
          value={
            estimatedDate &&
            (estimatedDate > today
              ? t("garage.summary.around", { date: formatDate(estimatedDate) })
              : t("garage.summary.byNow"))
          }
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          variant={status === "ok" ? "secondary" : "primary"}
          shape="pill"
          className="flex-1"
          label={t("garage.logService")}
          aria-label={`${t("garage.logService")}, ${name}`}
          onPress={() =>
            router.push(
              `/service/new?vehicleId=${rule.vehicleId}&ruleId=${rule.id}`,
            )
          }
        />
        <IconButton
          icon={Pencil}
          label={`${t("common.edit")}, ${name}`}
          onPress={() =>
            router.push(`/vehicle/${rule.vehicleId}/reminder?ruleId=${rule.id}`)
          }
        />
      </View>
    </Card>
  );
}
