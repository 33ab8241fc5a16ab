import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

/** Whether this screen is on top, in an app that is in the foreground. */
export function useInSight(): boolean {
  const foreground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && foreground;
}
