import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import { postsIn, type FeedPage } from "@/core/announcements/board";
import {
  getAnnouncement,
  listAnnouncements,
} from "@/core/announcements/routes";
import { storedFeed } from "@/src/database/queries/posts";
import {
  feedKey,
  copyKey,
  fetchFeed,
  loadedPosts,
} from "@/src/services/announcements/feeds";
import { api } from "@/src/services/api/client";
import { useServerQuery } from "../useServerQuery";
import { useInbox } from "./useInbox";

function useCopy(communityId: string) {
  const { data } = useQuery({
    queryKey: copyKey(communityId),
    queryFn: () => storedFeed(communityId).read(),
    staleTime: Infinity,
  });
  // A validity can run out with no signal, before the copy has been cleared.
  const admitted = useInbox()?.communities.some(
    (entry) => entry.communityId === communityId,
  );
  return (admitted !== false && data) || undefined;
}

/** A community's feed: the device's copy at once, then the server's pages. */
export function useCommunityFeed(communityId: string) {
  const copy = useCopy(communityId);
  const live = useInfiniteQuery({
    queryKey: feedKey(communityId),
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor }): Promise<FeedPage> =>
      cursor
        ? api(listAnnouncements, {
            params: { id: communityId },
            query: { cursor },
          })
        : fetchFeed(communityId),
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    subscribed: useIsFocused(),
  });

  const copyIsBetter =
    copy && (!live.data || (live.error && copy.fetchedAt > live.dataUpdatedAt));
  const livePages = live.data?.pages;
  const pages = useMemo(
    () => (copyIsBetter ? [copy] : livePages),
    [copyIsBetter, copy, livePages],
  );
  return {
    data: pages,
    dataUpdatedAt: copyIsBetter ? copy.fetchedAt : live.dataUpdatedAt,
    error: live.error,
    refetch: live.refetch,
    hasNextPage: live.hasNextPage,
    isFetching: live.isFetching,
    isFetchingNextPage: live.isFetchingNextPage,
    // Asking for a page would cancel a refresh, and the newest post would be missed.
    fetchNextPage: () => live.fetchNextPage({ cancelRefetch: false }),
  };
}

/** One post: as a list or the device's copy has it at once, then as the server does. */
export function usePost(communityId: string, id: string) {
  const copy = useCopy(communityId);
  const live = useServerQuery(getAnnouncement, { params: { id } });
  const known =
    live.data ??
    [...(copy ? postsIn(copy) : []), ...loadedPosts(communityId)].find(
      (post) => post.id === id,
    );
  return {
    data: known,
    dataUpdatedAt: live.dataUpdatedAt || (copy?.fetchedAt ?? 0),
    error: live.error,
    refetch: live.refetch,
  };
}
