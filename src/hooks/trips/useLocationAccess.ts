import { useQuery } from "@tanstack/react-query";
import { locator } from "@/src/platform/location";
import { useWatched } from "../useWatched";

/** Read again whenever the screen or the app comes back, since it changes in the system's settings. */
export const useLocationAccess = () =>
  useQuery({
    queryKey: ["locationAccess"],
    queryFn: locator.readAccess,
    subscribed: useWatched(),
  });
