import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import { inboxQuery, inForce } from "@/src/services/announcements/inbox";
import { useCurrentSession } from "@/store/currentSession";

/** The device's copy of the inbox, which the realtime service keeps fresh. */
export const useInbox = () =>
  useQuery({
    ...inboxQuery(useCurrentSession()),
    enabled: false,
    select: inForce,
  }).data;

/** For a screen that shows unread counts: they are right even where no socket gets through. */
export function usePullInboxOnFocus(): void {
  useQuery({
    ...inboxQuery(useCurrentSession()),
    subscribed: useIsFocused(),
    notifyOnChangeProps: [],
  });
}

export function useUnreadCounts() {
  const communities = useInbox()?.communities;
  return useMemo(() => {
    const byCommunity: Record<string, number> = {};
    let total = 0;
    for (const { communityId, unread } of communities ?? []) {
      byCommunity[communityId] = unread;
      total += unread;
    }
    return { total, byCommunity };
  }, [communities]);
}
