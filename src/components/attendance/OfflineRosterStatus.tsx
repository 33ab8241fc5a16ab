import { useQuery } from "@tanstack/react-query";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOfflineRoster } from "@/src/hooks/attendance/useOfflineRoster";
import { useOfflineApp } from "@/src/hooks/install/useOfflineApp";
import { formatDateTime, formatNumber } from "@/src/lib/format";
import { portraitsQuery } from "@/src/services/attendance/portraits";
import { useCurrentSession } from "@/store/currentSession";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

function StatusLine({ message, ready }: { message: string; ready?: boolean }) {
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

/** Says whether an admin's phone is ready to go without a signal. Draws nothing for others. */
export function OfflineRosterStatus({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const { keepsRoster, roster, error } = useOfflineRoster(communityId);
  const portraits = useQuery({
    ...portraitsQuery(useCurrentSession(), communityId),
    enabled: false,
  });
  const app = useOfflineApp();
  if (!keepsRoster) return null;

  const progress = portraits.data;
  if (!roster || !progress) {
    return (
      <StatusLine
        message={t(
          `attendance.roster.${error && !roster ? "missing" : "loading"}`,
        )}
      />
    );
  }
  if (progress.saved < progress.total) {
    const counts = {
      saved: formatNumber(progress.saved),
      total: formatNumber(progress.total),
    };
    return (
      <StatusLine
        message={t(
          `attendance.roster.${portraits.error ? "noPortraits" : "portraits"}`,
          counts,
        )}
      />
    );
  }
  if (app !== "builtIn" && app !== "saved")
    return <StatusLine message={t("attendance.roster.appNotSaved")} />;
  const message = t("attendance.roster.ready", {
    total: formatNumber(roster.members.length),
    time: formatDateTime(roster.asOf),
  });
  return <StatusLine ready message={message} />;
}
