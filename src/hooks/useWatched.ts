import { useIsFocused } from "expo-router";
import { createContext, use } from "react";

/** True around a tab while it is drawn ahead of its first visit. */
export const Preparing = createContext(false);

/** Whether a screen follows what is on the device. One out of sight catches up when it is shown, so a save pays for one screen. */
export function useWatched(): boolean {
  const preparing = use(Preparing);
  return useIsFocused() || preparing;
}
