import { useWaitingCount } from "@/src/services/communities/waiting";

import { useUnreadCounts } from "../announcements/useInbox";

/** Requests that wait for this admin, plus unread posts. */
export const useCommunitiesBadge = (): number =>
  useWaitingCount() + useUnreadCounts().total;
