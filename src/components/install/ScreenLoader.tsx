import { useQuery } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { isScreenLoaded, loadScreen } from "@/src/platform/scripts";
import { Screen } from "../ui/Screen";
import { ErrorState, LoadingState } from "../ui/States";

/**
 * Fetches a screen's script before the router asks for it. The router's own lazy loading
 * shows a blank page meanwhile, and never tries a failed script again.
 */
export function ScreenLoader({
  screen,
  children,
}: PropsWithChildren<{ screen: string }>) {
  const { data, error, refetch } = useQuery({
    queryKey: ["script", screen],
    queryFn: () => loadScreen(screen).then(() => true),
    initialData: () => isScreenLoaded(screen) || undefined,
    staleTime: Infinity,
    // The service worker may have it.
    networkMode: "always",
    refetchOnReconnect: true,
    retry: false,
  });
  if (data) return children;
  return (
    <Screen title="">
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
