import { localDate } from "@/core/dates";
import { formatAs, formatDateTime } from "@/src/lib/format";

/** The time alone, if it was today. */
export const arrivalTime = (cameAt: string, today: string): string =>
  localDate(Date.parse(cameAt)) === today
    ? formatAs(cameAt, "HH:mm")
    : formatDateTime(cameAt);
