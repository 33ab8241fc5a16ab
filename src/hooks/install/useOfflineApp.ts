import { useQuery } from "@tanstack/react-query";
import { knownOfflineState, saveAppOffline } from "@/src/platform/offlineApp";

/** Saves the web app on this device, and tries again until it is there. Answers with how far that is. */
export function useOfflineApp(enabled = true) {
  const { data, failureCount, isPaused } = useQuery({
    queryKey: ["offlineApp"],
    queryFn: saveAppOffline,
    initialData: knownOfflineState,
    enabled,
    staleTime: Infinity,
    networkMode: "online",
    retry: true,
  });
  return data ?? (isPaused || failureCount > 0 ? "interrupted" : "saving");
}
