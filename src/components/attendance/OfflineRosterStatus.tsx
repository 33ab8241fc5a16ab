import { useQuery } from "@tanstack/react-query";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOfflineRoster } from "@/src/hooks/attendance/useOfflineRoster";
import { formatDateTime, formatNumber } from "@/src/lib/format";
import { portraitsQuery } from "@/src/services/attendance/portraits";
import { useCurrentSession } from "@/store/currentSession";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

/** Says whether an admin's phone is ready to go without a signal. Draws nothing for others. */
export function OfflineRosterStatus({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const { keepsRoster, roster, error } = useOfflineRoster(communityId);
  const portraits = useQuery({
    ...portraitsQuery(useCurrentSession(), communityId),
    enabled: false,
  });
  if (!keepsRoster) return null;

  const progress = portraits.data;
  const ready = roster && progress && progress.saved === progress.total;
  let message = t(
    error && !roster
      ? "attendance.roster.missing"
      : "attendance.roster.loading",
  );
  if (ready) {
    message = t("attendance.roster.ready", {
      total: formatNumber(roster.members.length),
      time: formatDateTime(roster.asOf),
    });
  } else if (roster && progress) {
    message = t(
      portraits.error
        ? "attendance.roster.noPortraits"
        : "attendance.roster.portraits",
      {
        saved: formatNumber(progress.saved),
        total: formatNumber(progress.total),
      },
    );
  }
  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon
        icon={ready ? CircleCheck : CloudDownload}
        size={16}
        color={ready ? "success" : "warning"}
      />
      <Text variant="meta" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
