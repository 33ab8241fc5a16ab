import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { isProblem } from "@/core/problems";
import type { Attendance } from "@/src/hooks/attendance/useAttendance";
import { formatError, formatNumber } from "@/src/lib/format";
import { Banner } from "../ui/Banner";

/** Says what waits on this phone, while the list cannot be synced. */
export function SendingNotice({
  attendance: { query, unsentCount },
}: {
  attendance: Attendance;
}) {
  const { t } = useTranslation();
  if (!query.error) return null;
  if (!isProblem(query.error, "unreachable")) {
    const action = { label: t("common.retry"), onPress: query.refetch };
    return (
      <Banner
        tone="warning"
        message={formatError(query.error)}
        action={action}
      />
    );
  }
  return (
    <Banner
      icon={WifiOff}
      message={
        unsentCount > 0
          ? t("attendance.unsent", { total: formatNumber(unsentCount) })
          : t("attendance.offline")
      }
    />
  );
}
