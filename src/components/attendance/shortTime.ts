import { localDate } from "@/core/dates";
import { formatAs } from "@/src/lib/format";

/** The time alone, if it was today. */
export const shortTime = (instant: string, today: string): string =>
  localDate(Date.parse(instant)) === today
    ? formatAs(instant, "HH:mm")
    : formatAs(instant, "D MMM, HH:mm");
