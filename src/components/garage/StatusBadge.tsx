import { useTranslation } from "react-i18next";
import type { Status } from "@/core/garage/reminders";
import { Badge } from "@/src/components/ui/Badge";
import { STATUS_TONES } from "./words";

export function StatusBadge({ status }: { status: Status | null }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`garage.status.${status ?? "notSet"}`)}
      tone={status ? STATUS_TONES[status] : "neutral"}
    />
  );
}
