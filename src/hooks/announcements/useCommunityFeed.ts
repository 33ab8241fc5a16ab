import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { postsIn } from "@/core/announcements/feed";
import { getAnnouncement } from "@/core/announcements/routes";
import {
  feedQuery,
  fetchPost,
  loadedPosts,
} from "@/src/services/announcements/feeds";
import { serverKey } from "@/src/services/queryClient";
import { useCurrentSession } from "@/store/currentSession";

/** A community's feed: the saved first page at once, then the server's pages. */
export function useCommunityFeed(communityId: string) {
  const feed = useInfiniteQuery({
    ...feedQuery(useCurrentSession(), communityId),
    subscribed: useIsFocused(),
  });
  return {
    data: feed.data?.pages,
    dataUpdatedAt: feed.dataUpdatedAt,
    error: feed.error,
    refetch: feed.refetch,
    hasNextPage: feed.hasNextPage,
    isFetching: feed.isFetching,
    isRefetching: feed.isRefetching,
    isFetchingNextPage: feed.isFetchingNextPage,
    // Asking for a page would cancel a refresh, and the newest post would be missed.
    fetchNextPage: () => feed.fetchNextPage({ cancelRefetch: false }),
  };
}

/** One post: as a list or the saved feed has it at once, then as the server does. */
export function usePost(communityId: string, id: string) {
  const session = useCurrentSession();
  const feed = useInfiniteQuery({
    ...feedQuery(session, communityId),
    enabled: false,
  });
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: serverKey(getAnnouncement, { params: { id } }),
    queryFn: () => fetchPost(session, communityId, id),
    subscribed: useIsFocused(),
  });
  const isThis = (post: { id: string }) => post.id === id;
  const inFeed = feed.data?.pages.flatMap(postsIn).find(isThis);
  return inFeed && feed.dataUpdatedAt > dataUpdatedAt
    ? { data: inFeed, dataUpdatedAt: feed.dataUpdatedAt, error, refetch }
    : {
        data: data ?? loadedPosts(session, communityId).find(isThis),
        dataUpdatedAt: dataUpdatedAt || feed.dataUpdatedAt,
        error,
        refetch,
      };
}
