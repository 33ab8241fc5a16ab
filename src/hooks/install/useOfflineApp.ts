import { QueryClient, useQuery } from "@tanstack/react-query";
import { knownOfflineState, saveAppOffline } from "@/src/platform/offlineApp";

// Not a session's: saving goes on through a sign-in or sign-out.
const queries = new QueryClient();
queries.mount();

/** Saves the web app on this device, and tries again until it is there. Answers with how far that is. */
export function useOfflineApp(enabled = true) {
  const { data, failureCount, isPaused } = useQuery(
    {
      queryKey: ["offlineApp"],
      queryFn: saveAppOffline,
      initialData: knownOfflineState,
      enabled,
      staleTime: Infinity,
      networkMode: "online",
      retry: true,
    },
    queries,
  );
  return data ?? (isPaused || failureCount > 0 ? "interrupted" : "saving");
}
