import type { InfiniteData } from "@tanstack/react-query";
import type { Community } from "@/core/communities/community";
import { isWaiting } from "@/core/communities/machine";
import type { Membership } from "@/core/communities/membership";
import * as routes from "@/core/communities/routes";
import type { Page, RouteInput } from "@/core/route";
import { currentSession } from "@/store/currentSession";
import { serverKey } from "../queryClient";

const communityKey = (id: string) =>
  serverKey(routes.getCommunity, { params: { id } });

export function showCommunity(community: Community): void {
  currentSession().queries.setQueryData(communityKey(community.id), community);
}

export function showOwnMembership(
  community: Community,
  membership: Membership,
): void {
  showCommunity({ ...community, membership });
}

const memberLists = () =>
  currentSession().queries.getQueriesData<InfiniteData<Page<Membership>>>({
    queryKey: [routes.listMembers.path],
  });

/** Puts an action's answer on screen at once, without waiting for the lists to load again. */
export function showMembers(changed: Membership[]): void {
  const byId = new Map(changed.map((member) => [member.id, member]));
  for (const member of changed)
    currentSession().queries.setQueryData<Membership>(
      serverKey(routes.getMembership, { params: { id: member.id } }),
      (shown) => shown && member,
    );

  for (const [key, list] of memberLists()) {
    if (!list) continue;
    const { query } = key[1] as RouteInput<typeof routes.listMembers>;
    const pages = list.pages.map((page) => ({
      ...page,
      items: page.items
        .map((member) => byId.get(member.id) ?? member)
        .filter((member) => query?.status !== "waiting" || isWaiting(member)),
    }));
    currentSession().queries.setQueryData(key, { ...list, pages });
  }
}

/** A member as some loaded list has them. */
export const listedMember = (id: string): Membership | undefined =>
  memberLists()
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((member) => member.id === id);
