import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import type { Community } from "@/core/communities/community";
import type { Membership } from "@/core/communities/membership";
import { getMembership } from "@/core/communities/routes";
import { useOfflineMember } from "@/src/hooks/attendance/useOfflineRoster";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { listedMember } from "@/src/services/communities/cache";
import { Screen } from "../../ui/Screen";
import { isRefused, Loaded, type QueryLike } from "../../ui/States";
import { WithCommunity } from "../WithCommunity";

/** Hands an admin's screen the member that its address names. One tapped in a list shows at once. */
export function WithMember({
  title,
  children,
}: {
  title: string;
  children: (
    community: Community,
    member: Membership,
    query: QueryLike<Membership>,
  ) => ReactNode;
}) {
  const { id: communityId, membershipId: id } = useLocalSearchParams<{
    id: string;
    membershipId: string;
  }>();
  const query = useServerQuery(getMembership, { params: { id } });
  const kept = useOfflineMember(communityId, id);
  const member = isRefused(query)
    ? undefined
    : (query.data ?? listedMember(id) ?? kept?.member);
  const { error, refetch } = query;
  // With no signal, the notice gives the age of the device's copy.
  const source =
    !query.data && kept
      ? { data: kept.member, dataUpdatedAt: kept.updatedAt, error, refetch }
      : query;
  return (
    <WithCommunity adminsOnly title={title}>
      {(community) =>
        member ? (
          children(community, member, source)
        ) : (
          <Screen title={title}>
            <Loaded query={query}>{() => null}</Loaded>
          </Screen>
        )
      }
    </WithCommunity>
  );
}
