import { focusManager } from "@tanstack/react-query";
import { keepFresh } from "../keepFresh";
import { reconcileReminders } from "../reminders/reconcile";
import { reportFault } from "../reportFault";
import type { Session } from "../session/session";
import { clearExpired, myCommunitiesQuery } from "./mine";

/** Keeps this person's communities current whatever screen is open: badge, reminders and offline copy. */
export function start(session: Session): () => void {
  const checkExpiry = () => void clearExpired(session).catch(reportFault);
  checkExpiry();
  const stops = [
    focusManager.subscribe(checkExpiry),
    keepFresh(session, myCommunitiesQuery(session), {
      onData: () => void reconcileReminders(session).catch(reportFault),
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
