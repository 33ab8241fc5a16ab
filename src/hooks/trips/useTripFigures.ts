import { useTranslation } from "react-i18next";
import { KM_PER_UNIT } from "@/core/units";
import { formatNumber } from "@/src/lib/format";
import { useDistance } from "../garage/useSettings";

const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, "0");

/** "04:09", or "1:04:09" from an hour on. */
export const formatDuration = (seconds: number): string =>
  `${seconds >= 3600 ? `${Math.floor(seconds / 3600)}:` : ""}${twoDigits((seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;

export function useTripFigures() {
  const { t } = useTranslation();
  const { units, unit } = useDistance();
  return {
    length: (metres: number) =>
      `${formatNumber(metres / 1000 / KM_PER_UNIT[units], metres < 10_000 ? 2 : 1)} ${unit}`,
    /** With units, for where "18:00" would be read as a time of day. */
    span(seconds: number) {
      const total = Math.max(1, Math.round(seconds / 60));
      const hours = Math.floor(total / 60);
      return t(hours ? "trips.span.hours" : "trips.span.minutes", {
        hours,
        minutes: total % 60,
      });
    },
    speed: (kmh: number) =>
      t(`trips.speed.${units}`, {
        value: formatNumber(kmh / KM_PER_UNIT[units], kmh < 10 ? 1 : 0),
      }),
  };
}
