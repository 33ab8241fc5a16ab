import { focusManager } from "@tanstack/react-query";
import { router } from "expo-router";
import { onRecordsChanged } from "@/src/database/changes";
import { notifier } from "@/src/platform/notifier";
import { usePreferences } from "@/store/preferences";
import { reportFault } from "../reportFault";
import type { Session } from "../session/session";
import { reconcileReminders } from "./reconcile";

/** Lets a save reach the screen first, and the pages of a pull share a run. */
const SETTLE_MS = 500;

/** Keeps the scheduled notifications true to the records, and opens those that are tapped. */
export function start(session: Session): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const now = () => {
    clearTimeout(timer);
    timer = undefined;
    reconcileReminders(session).catch(reportFault);
  };
  const soon = () => void (timer ??= setTimeout(now, SETTLE_MS));

  soon();
  const stops = [
    onRecordsChanged(soon),
    // Also on leaving, since a timer does not run once the app is away.
    focusManager.subscribe(now),
    usePreferences.subscribe(
      ({ language }, before) => language !== before.language && soon(),
    ),
    notifier.onOpen((path) => router.push(path)),
  ];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
