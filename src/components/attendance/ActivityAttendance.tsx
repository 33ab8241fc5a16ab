import { router } from "expo-router";
import UserCheck from "lucide-react-native/icons/user-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GROUPS } from "@/core/attendance/list";
import { useAttendance } from "@/src/hooks/attendance/useAttendance";
import { useSavedCards } from "@/src/hooks/cards/useSavedCards";
import { formatNumber } from "@/src/lib/format";
import type { Activity } from "@/src/services/attendance/checkIns";
import { Button } from "../ui/Button";
import { Stat } from "../ui/Card";
import { Section } from "../ui/Section";
import { OfflineRosterStatus } from "./OfflineRosterStatus";
import { attendancePath, checkInPath } from "./paths";

/** For an admin, on an activity's page. Showing it also saves the list for use with no signal. */
export function ActivityAttendance({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const attendance = useAttendance(activity);
  const usesCards = !!useSavedCards()?.checkable[activity.communityId];
  const known = attendance.query.data || attendance.unsentCount > 0;
  return (
    <Section
      title={t("attendance.title")}
      action={{
        label: t("attendance.list"),
        onPress: () => router.push(attendancePath(activity)),
      }}
    >
      <View className="flex-row gap-2.5">
        {GROUPS.map((group) => (
          <Stat
            key={group}
            label={t(`attendance.${group}`)}
            value={known ? formatNumber(attendance.counts[group]) : "–"}
          />
        ))}
      </View>
      <Button
        variant="secondary"
        icon={UserCheck}
        label={t("attendance.checkIn")}
        onPress={() =>
          router.push(
            usesCards
              ? checkInPath(activity)
              : `${attendancePath(activity)}?find=1`,
          )
        }
      />
      <OfflineRosterStatus communityId={activity.communityId} />
    </Section>
  );
}
