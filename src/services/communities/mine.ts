import { queryOptions } from "@tanstack/react-query";
import type { Community } from "@/core/communities/community";
import { listMyCommunities } from "@/core/communities/routes";
import {
  effectiveStatus,
  hasAccess,
  isAdmin,
  isAdmitted,
} from "@/core/communities/status";
import { dateInZone } from "@/core/dates";
import { serverNow } from "../clock";
import { keptOffline } from "../offline/cache";
import { clearLost } from "../offline/clear";
import type { Session } from "../session/session";

const todayIn = ({ timeZone }: Community) => dateInZone(serverNow(), timeZone);

/** This person's communities. Each answer also clears the device of those that they have lost. */
export const myCommunitiesQuery = (session: Session) =>
  queryOptions({
    // Spelled out, since naming the route would load its schemas before the first screen shows.
    queryKey: ["/me/communities", {}],
    async queryFn() {
      // Listed first: a community joined during the request is missing from the answer, but not lost.
      const keys = await session.storage.keys();
      const mine = await session.api(listMyCommunities);
      await clearLost(session, keys, (id, adminOnly) => {
        const found = mine.items.find((each) => each.id === id);
        return adminOnly
          ? !isAdmin(found?.membership)
          : !found || !hasAccess(found.membership, todayIn(found));
      });
      return mine;
    },
    ...keptOffline(),
  });

/** A saved copy may be weeks old, and its membership may have run out since. */
export function asOf(community: Community, today: string): Community {
  const { membership } = community;
  if (!membership) return community;
  const status = effectiveStatus(membership, today);
  return status === membership.status
    ? community
    : { ...community, membership: { ...membership, status } };
}

/** The last known list of this person's communities, with no network call. */
export const knownCommunities = (session: Session): Community[] =>
  session.queries
    .getQueryData(myCommunitiesQuery(session).queryKey)
    ?.items.map((each) => asOf(each, todayIn(each))) ?? [];

/** A membership runs out with no signal too. */
export async function clearExpired(session: Session): Promise<void> {
  await clearLost(session, await session.storage.keys(), (id) =>
    knownCommunities(session).some(
      (each) =>
        each.id === id &&
        each.membership &&
        isAdmitted(each.membership) &&
        !hasAccess(each.membership, todayIn(each)),
    ),
  );
}
