import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryPersister,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import type { Page, Route, RouteAnswer, RouteInput } from "@/core/route";
import { api } from "@/src/services/api/client";
import { offlinePersister, serverKey } from "@/src/services/queryClient";

interface Options {
  enabled?: boolean;
  /** Keeps the last answer on the device, to show after a cold start with no signal. */
  offline?: boolean;
  /** Keeps showing the last answer while a changed input loads, as in a search. */
  keepPrevious?: boolean;
}

/** Reads a route, again whenever its screen comes into view or the signal returns. */
export function useServerQuery<R extends Route>(
  route: R,
  input?: RouteInput<R>,
  { enabled, offline, keepPrevious }: Options = {},
) {
  return useQuery({
    queryKey: serverKey(route, input),
    queryFn: () => api(route, input),
    enabled,
    persister: offline
      ? (offlinePersister.persisterFn as QueryPersister<RouteAnswer<R>>)
      : undefined,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
  });
}

type ItemOf<R extends Route> =
  RouteAnswer<R> extends Page<infer Item> ? Item : never;

/** The same for a route that answers in pages. Hand both results to a `List`. */
export function useServerPages<R extends Route>(
  route: R,
  input?: RouteInput<R>,
  { enabled, keepPrevious }: Omit<Options, "offline"> = {},
) {
  const query = useInfiniteQuery({
    queryKey: [...serverKey(route, input), "pages"],
    initialPageParam: undefined as string | undefined,
    queryFn: async ({ pageParam: cursor }) => {
      const { query: filters } = (input ?? {}) as { query?: object };
      return (await api(route, {
        ...input,
        query: { ...filters, cursor },
      } as RouteInput<R>)) as Page<ItemOf<R>>;
    },
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
  });
  const items = useMemo(
    () => query.data?.pages.flatMap((page) => page.items),
    [query.data],
  );
  return { query, items };
}
