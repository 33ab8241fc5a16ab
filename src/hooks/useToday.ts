import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { localDate, MINUTE_MS } from "@/core/dates";

function subscribe(check: () => void) {
  // Timers stand still while the app is away, so its return is a cue as well.
  const unsubscribe = focusManager.subscribe(check);
  const timer = setInterval(check, MINUTE_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

/** The phone's date. What counts days from it is drawn again after midnight. */
export const useToday = (): string =>
  useSyncExternalStore(subscribe, () => localDate(Date.now()));
