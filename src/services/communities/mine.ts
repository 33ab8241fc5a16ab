import { hashKey } from "@tanstack/react-query";
import type { Community } from "@/core/communities/community";
import { listMyCommunities } from "@/core/communities/routes";
import { effectiveStatus } from "@/core/communities/status";
import { dateInZone } from "@/core/dates";
import type { Page } from "@/core/route";
import { serverNow } from "../clock";
import { offlinePersister, queryClient, serverKey } from "../queryClient";

export const mineKey = serverKey(listMyCommunities);

/** A kept copy may be weeks old, and its membership may have run out since. */
export function asOf(community: Community, today: string): Community {
  const { membership } = community;
  if (!membership) return community;
  const status = effectiveStatus(membership, today);
  return status === membership.status
    ? community
    : { ...community, membership: { ...membership, status } };
}

/** The last known list of this person's communities, with no network call. */
export async function loadMyCommunities(): Promise<Community[]> {
  const page =
    queryClient.getQueryData<Page<Community>>(mineKey) ??
    (await offlinePersister.retrieveQuery<Page<Community>>(hashKey(mineKey)));
  return (
    page?.items.map((each) =>
      asOf(each, dateInZone(serverNow(), each.timeZone)),
    ) ?? []
  );
}
