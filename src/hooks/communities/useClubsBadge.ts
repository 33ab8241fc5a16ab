import { useWaitingCount } from "@/src/services/communities/waiting";

export const useClubsBadge = (): number => useWaitingCount();
