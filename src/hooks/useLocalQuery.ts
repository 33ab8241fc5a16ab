import {
  keepPreviousData,
  replaceEqualDeep,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from "@tanstack/react-query";
import { useMemo } from "react";
import type { Entity } from "@/core/records";
import { localQuery } from "@/src/services/queryClient";
import { useWatched } from "./useWatched";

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
    ...localQuery(key, reads),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    subscribed: useWatched(),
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

type Pages = InfiniteData<{ id: string }[]>;

/** Unchanged rows stay the same objects even when a new one moves them down, so only it is drawn. */
function keepRows(before: unknown, after: unknown) {
  if (replaceEqualDeep(before, after) === before) return before;
  const known = new Map(
    (before as Pages | undefined)?.pages.flat().map((row) => [row.id, row]),
  );
  const { pages, pageParams } = after as Pages;
  return {
    pageParams,
    pages: pages.map((page) =>
      page.map((row) => replaceEqualDeep(known.get(row.id), row)),
    ),
  };
}

/** The same for a long list. `read` gets the last row so far, and returns up to `limit` rows after it. */
export function useLocalPages<Item extends { id: string }>(
  key: readonly unknown[],
  reads: readonly Entity[],
  read: (after: Item | null, limit: number) => Promise<Item[]>,
  options: Options = {},
) {
  const query = useInfiniteQuery({
    ...useShared(key, reads, options),
    structuralSharing: keepRows,
    initialPageParam: null as Item | null,
    queryFn: ({ pageParam }) => read(pageParam as Item | null, LOCAL_PAGE_SIZE),
    getNextPageParam: (page: Item[]) =>
      page.length < LOCAL_PAGE_SIZE ? undefined : page.at(-1),
  });
  const items = useMemo(() => query.data?.pages.flat(), [query.data]);
  return { query, items };
}
