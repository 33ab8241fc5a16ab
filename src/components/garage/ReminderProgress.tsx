import { View } from "react-native";
import type { Reminder } from "@/core/garage/reminders";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import type { Distance } from "@/src/hooks/garage/useSettings";
import { leftWords, nameOf, STATUS_TONES } from "./words";

/** A component, what is left of its interval, and a bar that fills as it is used. */
export function ReminderProgress({
  reminder,
  distance,
}: {
  reminder: Reminder;
  distance: Distance;
}) {
  const name = nameOf(reminder.rule.component);
  const tone = STATUS_TONES[reminder.status];
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="smallLabel" className="shrink">
          {name}
        </Text>
        <Text
          variant="meta"
          tone={tone === "success" ? "secondary" : tone}
          className="shrink"
        >
          {leftWords(reminder, distance)}
        </Text>
      </View>
      <ProgressBar label={name} fraction={reminder.used} tone={tone} />
    </View>
  );
}
