import { useWaitingCount } from "@/src/services/communities/waiting";

/** Requests that wait for this admin, plus unread posts. */
export const useClubsBadge = (): number => useWaitingCount();
