import { HOUR_MS } from "@/core/dates";

/** A time zone where it is about noon, and its date, which cannot change during a test. */
export function midday() {
  const now = new Date();
  const ahead = 12 - now.getUTCHours();
  return {
    // These names have their sign the other way round.
    timezoneId: `Etc/GMT${ahead > 0 ? "-" : "+"}${Math.abs(ahead)}`,
    today: new Date(now.getTime() + ahead * HOUR_MS).toISOString().slice(0, 10),
  };
}
