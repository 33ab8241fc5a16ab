import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { DEFAULT_SETTINGS } from "@/core/defaultSettings";
import type { Settings, Units } from "@/core/records";
import { toUnits } from "@/core/units";
import { formatNumber } from "@/src/lib/format";
import { garageQueries } from "@/src/services/garageQueries";
import { useWatched } from "../useWatched";

export const useSettingsQuery = () =>
  useQuery({ ...garageQueries.settings, subscribed: useWatched() });

/** The defaults until the saved ones are read. A form waits for `useSettingsQuery`. */
export const useSettings = (): Settings =>
  useSettingsQuery().data ?? DEFAULT_SETTINGS;

export const useUnits = (): Units => useSettings().units;

export type Distance = ReturnType<typeof useDistance>;

/** Stored km in the person's units. */
export function useDistance() {
  const units = useUnits();
  const { t } = useTranslation();
  return useMemo(() => {
    const unit = t(`garage.units.${units}`);
    /** "12,000", also as the text that a `KmField` starts with. */
    const digits = (km: number | null | undefined) =>
      km == null ? "" : formatNumber(toUnits(km, units));
    return {
      units,
      unit,
      digits,
      format: (km: number) => `${digits(km)} ${unit}`,
    };
  }, [t, units]);
}
