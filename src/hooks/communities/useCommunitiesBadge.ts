import { useQuery } from "@tanstack/react-query";
import { myCommunitiesQuery } from "@/src/services/communities/mine";
import { useCurrentSession } from "@/store/currentSession";
import { useUnreadCounts } from "../announcements/useInbox";

/** Requests that wait for this admin, plus unread posts. */
export function useCommunitiesBadge(): number {
  const { data: waiting = 0 } = useQuery({
    ...myCommunitiesQuery(useCurrentSession()),
    enabled: false,
    select: ({ items }) =>
      items.reduce((sum, { waitingCount }) => sum + waitingCount, 0),
  });
  return waiting + useUnreadCounts().total;
}
