import { useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useMemo } from "react";
import { INBOX_KEY, readInbox } from "@/src/services/announcements/storedInbox";

/** The device's copy of the inbox, which the realtime service keeps fresh. */
export const useInbox = () =>
  useQuery({ queryKey: INBOX_KEY, queryFn: readInbox, staleTime: Infinity })
    .data;

function pullInbox(): void {
  import("@/src/services/announcements/inbox")
    .then(({ refreshInbox }) => refreshInbox())
    // With no signal the last counts stand.
    .catch(() => {});
}

/** For a screen that shows unread counts: they are right even where no socket gets through. */
export const usePullInboxOnFocus = (): void => useFocusEffect(pullInbox);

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
