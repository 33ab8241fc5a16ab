import { useTranslation } from "react-i18next";
import {
  checkOdometer,
  type OdometerEntry,
} from "@/src/database/queries/garage/odometerCheck";
import { formatDate } from "@/src/lib/format";
import { confirm } from "@/store/feedback";
import { useDistance } from "./useSettings";

/** Whether to go on with a reading: refuses one that goes backwards, and asks about a jump. */
export function useConfirmOdometer() {
  const { t } = useTranslation();
  const { format } = useDistance();
  return async (entry: OdometerEntry): Promise<boolean> => {
    const jump = await checkOdometer(entry);
    return (
      !jump ||
      confirm({
        title: t("garage.jump.title", { distance: format(entry.km) }),
        message: t("garage.jump.message", {
          distance: format(jump.km),
          date: formatDate(jump.since),
        }),
        confirmLabel: t("garage.jump.keep"),
        cancelLabel: t("garage.jump.correct"),
      })
    );
  };
}
