import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { Membership } from "@/core/communities/membership";
import { effectiveStatus, isAdmin } from "@/core/communities/status";
import { MINUTE_MS } from "@/core/dates";
import {
  confirmationQuery,
  rosterQuery,
  toRoster,
} from "@/src/services/attendance/offlineRoster";
import { myCommunitiesQuery } from "@/src/services/communities/mine";
import { useCurrentSession } from "@/store/currentSession";
import { useTodayIn } from "../communities/useTodayIn";

/** The members that an admin's device keeps. On anyone else's there is no roster, and nothing to wait for. */
export function useOfflineRoster(
  communityId: string,
  refetchInterval?: number,
) {
  const session = useCurrentSession();
  const subscribed = useIsFocused();
  const mine = useQuery({
    ...myCommunitiesQuery(session),
    staleTime: Infinity,
  });
  const keepsRoster = isAdmin(
    mine.data?.items.find(({ id }) => id === communityId)?.membership,
  );
  const { data, error, isPending } = useQuery({
    ...rosterQuery(session, communityId),
    enabled: keepsRoster,
    staleTime: MINUTE_MS,
    refetchInterval,
    subscribed,
  });
  const confirmation = useQuery({
    ...confirmationQuery(communityId),
    subscribed,
  });
  return {
    keepsRoster,
    roster: toRoster(data, confirmation.data),
    isLoading: mine.isPending || (keepsRoster && isPending),
    error,
  };
}

/** A member's page with no signal. `updatedAt` is when the copy was last known to be current. */
export function useOfflineMember(
  communityId: string,
  membershipId: string,
): { member: Membership; updatedAt: number } | undefined {
  const { roster } = useOfflineRoster(communityId);
  const todayIn = useTodayIn();
  const member = roster?.byKey.get(membershipId);
  if (!roster || !member) return undefined;
  return {
    member: { ...member, status: effectiveStatus(member, todayIn(roster)) },
    updatedAt: Date.parse(roster.asOf),
  };
}
