import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import type { Page, Route, RouteAnswer, RouteInput } from "@/core/route";
import { api } from "@/src/services/api/client";
import { keptOffline } from "@/src/services/offline/cache";
import type { Scope } from "@/src/services/offline/keys";
import { serverKey } from "@/src/services/queryClient";

interface Options {
  enabled?: boolean;
  /** Keeps the last answer on the device, to show after a cold start with no signal. Name the community whose data it is. */
  offline?: true | Scope;
  /** Keeps showing the last answer while a changed input loads, as in a search. */
  keepPrevious?: boolean;
}

const useShared = ({ enabled, offline, keepPrevious }: Options) => ({
  ...(offline && keptOffline(offline === true ? {} : offline)),
  enabled,
  placeholderData: keepPrevious ? keepPreviousData : undefined,
  subscribed: useIsFocused(),
});

/** Reads a route, again whenever its screen comes into view or the signal returns. */
export function useServerQuery<R extends Route>(
  route: R,
  input?: RouteInput<R>,
  options: Options = {},
) {
  return useQuery({
    queryKey: serverKey(route, input),
    queryFn: () => api(route, input),
    ...useShared(options),
  });
}

type ItemOf<R extends Route> =
  RouteAnswer<R> extends Page<infer Item> ? Item : never;

/** The same for a route that answers in pages. Offline it keeps the first. Hand both results to a `List`. */
export function useServerPages<R extends Route>(
  route: R,
  input?: RouteInput<R>,
  options: Options = {},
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
    ...useShared(options),
  });
  const items = useMemo(
    () => query.data?.pages.flatMap((page) => page.items),
    [query.data],
  );
  return { query, items };
}
