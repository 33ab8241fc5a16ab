import { addDays } from "../dates";
import type { State } from "./machine";
import { EXPIRING_DAYS, isAdmitted } from "./status";

const DAYS_BEFORE = [EXPIRING_DAYS, 7];

/** The days on which a member hears that their validity ends. Asking to renew silences them. */
export function expiryReminders(
  membership: Pick<State, "status" | "validUntil" | "renewal"> | null,
): { date: string; daysLeft: number; validUntil: string }[] {
  if (
    !membership?.validUntil ||
    !isAdmitted(membership) ||
    membership.renewal === "requested"
  )
    return [];
  const { validUntil } = membership;
  return DAYS_BEFORE.map((daysLeft) => ({
    date: addDays(validUntil, -daysLeft),
    daysLeft,
    validUntil,
  }));
}
