import type { PlannedNotification } from "@/core/notifications";
import { planActivityReminders } from "../announcements/reminders";
import { planExpiryReminders } from "../communities/planner";
import type { Session } from "../session/session";
import { planGarageReminders } from "./garage";

/** Lists one feature's notifications from what is on the device, with no network call. */
export type Planner = (
  session: Session,
  now: number,
) => PlannedNotification[] | Promise<PlannedNotification[]>;

/** All features share the system's slots. A notification that none of these lists is cancelled. */
export const planners: Planner[] = [
  planGarageReminders,
  planActivityReminders,
  planExpiryReminders,
];
