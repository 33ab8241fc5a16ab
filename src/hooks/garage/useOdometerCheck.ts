import { useState } from "react";
import type { FieldPath, FieldValues, UseFormSetError } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Jump } from "@/core/garage/odometer";
import type { Problem } from "@/core/problems";
import type { Reading } from "@/core/sync/derived";
import {
  checkOdometer,
  type OdometerEntry,
} from "@/src/database/queries/garage/odometerCheck";
import { formatDate } from "@/src/lib/format";
import { confirm } from "@/store/feedback";
import { useDistance } from "./useSettings";

/** The checks of any reading, for the form whose field `name` holds it. */
export function useOdometerCheck<Values extends FieldValues>(
  form: { setError: UseFormSetError<Values> },
  name: FieldPath<Values>,
) {
  const { t } = useTranslation();
  const { format } = useDistance();
  const [inTheWay, setInTheWay] = useState<Reading>();

  const ask = (km: number, jump: Jump) =>
    confirm({
      title: t("garage.jump.title", { distance: format(km) }),
      message: t(jump.km > 0 ? "garage.jump.more" : "garage.jump.less", {
        distance: format(Math.abs(jump.km)),
        date: formatDate(jump.since),
      }),
      confirmLabel: t("garage.jump.keep"),
      cancelLabel: t("garage.jump.correct"),
    });

  return {
    /** The reading that the last refused one went backwards from. */
    inTheWay,
    /** Whether to go on. Throws for a reading that goes backwards, and asks about a jump. */
    async passes(entry: OdometerEntry): Promise<boolean> {
      const jump = await checkOdometer(entry);
      return !jump || ask(entry.km, jump);
    },
    onProblem({ code, params }: Problem): boolean {
      if (code !== "odometerBackwards") return false;
      setInTheWay(params as Reading);
      form.setError(name, { message: code }, { shouldFocus: true });
      return true;
    },
  };
}
