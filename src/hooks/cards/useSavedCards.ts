import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { SavedCards } from "@/core/cards/schemas";
import { savedCardsQuery } from "@/src/services/cards/savedCards";
import { useCurrentSession } from "@/store/currentSession";
import { statusOf, useSession } from "@/store/session";
import { useSavedCardsStore } from "@/store/savedCards";

/** The cards on this device, if they are this person's and have not been revoked. */
export function useSavedCards(): SavedCards | null {
  const { userId, wallet } = useSavedCardsStore();
  const mayShow = useSession(
    ({ user, revoked }) => user?.id === userId && !revoked,
  );
  return mayShow ? wallet : null;
}

/** Asks the server for changes when the screen comes into view, or once `wait` turns false. */
export function useSavedCardsRefresh(refetchInterval?: number, wait = false) {
  const active = useSession(statusOf) === "active";
  return useQuery({
    ...savedCardsQuery(useCurrentSession()),
    enabled: active && !wait,
    refetchInterval,
    subscribed: useIsFocused(),
  });
}
