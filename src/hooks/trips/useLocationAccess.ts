import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { locator } from "@/src/platform/location";

/** Read again whenever the screen or the app comes back, since it changes in the system's settings. */
export const useLocationAccess = () =>
  useQuery({
    queryKey: ["locationAccess"],
    queryFn: locator.readAccess,
    subscribed: useIsFocused(),
  });
