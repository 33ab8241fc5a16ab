import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import type { Entity } from "@/core/records";
import { localKey } from "@/src/services/queryClient";

interface Options {
  enabled?: boolean;
  /** Keeps showing the last answer while a changed key loads. */
  keepPrevious?: boolean;
}

function useShared(
  key: readonly unknown[],
  reads: readonly Entity[],
  { enabled, keepPrevious }: Options,
) {
  return {
    queryKey: localKey(key),
    meta: { reads },
    staleTime: Infinity,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    // A screen that is out of sight catches up when it is shown, so a save pays for one screen.
    subscribed: useIsFocused(),
  };
}

/** Reads the device database, and reads again whenever a record of one of `reads` changes. */
export function useLocalQuery<Data>(
  key: readonly unknown[],
  reads: readonly Entity[],
  read: () => Promise<Data>,
  options: Options = {},
) {
  return useQuery({ ...useShared(key, reads, options), queryFn: read });
}

export const LOCAL_PAGE_SIZE = 40;

/** The same for a long list. `read` gets the last row so far, and returns up to `limit` rows after it. */
export function useLocalPages<Item>(
  key: readonly unknown[],
  reads: readonly Entity[],
  read: (after: Item | null, limit: number) => Promise<Item[]>,
  options: Options = {},
) {
  const query = useInfiniteQuery({
    ...useShared(key, reads, options),
    initialPageParam: null as Item | null,
    queryFn: ({ pageParam }) => read(pageParam as Item | null, LOCAL_PAGE_SIZE),
    getNextPageParam: (page: Item[]) =>
      page.length < LOCAL_PAGE_SIZE ? undefined : page.at(-1),
  });
  const items = useMemo(() => query.data?.pages.flat(), [query.data]);
  return { query, items };
}
