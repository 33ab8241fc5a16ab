import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryClient, type Query } from "@tanstack/react-query";
import { MINUTE_MS } from "@/core/dates";
import { isProblem } from "@/core/problems";
import type { Entity } from "@/core/records";
import type { Route } from "@/core/route";
import { readCache, removeCache, writeCache } from "@/src/database/cache";

export const queryClient = new QueryClient({
  defaultOptions: {
    // The browser's and the phone's idea of "online" is only a hint, so requests always go out.
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failures, error) =>
        failures < 1 && isProblem(error, "unexpected"),
    },
    mutations: { networkMode: "always" },
  },
});

export const OFFLINE_QUERY_PREFIX = "query";

/** Keeps a server query's last answer in the device database, with no age limit. */
export const offlinePersister = experimental_createQueryPersister({
  storage: { getItem: readCache, setItem: writeCache, removeItem: removeCache },
  prefix: OFFLINE_QUERY_PREFIX,
  maxAge: Infinity,
  refetchOnRestore: "always",
});

export const serverKey = (
  route: Route,
  input: object = {},
): readonly unknown[] => [route.path, input];

/** Refetches the server queries whose route's path starts with one of these. */
export async function invalidatePaths(...prefixes: string[]): Promise<void> {
  const predicate = ({ queryKey: [path] }: Query) =>
    prefixes.some((prefix) => String(path).startsWith(prefix));
  // react-query starts a refetch again, but not a first fetch, whose answer may predate the change.
  for (const query of queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: "fetching" })) {
    if (query.state.data !== undefined) continue;
    const again = () =>
      void queryClient.invalidateQueries({
        predicate: (other) => other === query,
      });
    void query.promise?.then(again, again);
  }
  await queryClient.invalidateQueries({ predicate });
}

export const localKey = (key: readonly unknown[]) => ["local", ...key] as const;

/** The options of a read of the device database, which stays fresh until a record of one of `reads` changes. */
export const localQuery = (
  key: readonly unknown[],
  reads: readonly Entity[],
) => ({
  queryKey: localKey(key),
  meta: { reads },
  staleTime: Infinity,
  // A tab that is out of sight keeps its answer for this long.
  gcTime: 60 * MINUTE_MS,
});

/** Reads again the local queries that name one of these entities in `meta.reads`. */
export function invalidateEntities(entities: Iterable<Entity>): void {
  const changed = new Set(entities);
  // Reads take turns, and the newest query belongs to what the person is looking at.
  for (const query of queryClient.getQueryCache().getAll().reverse()) {
    const reads = query.meta?.reads;
    if (
      !Array.isArray(reads) ||
      !reads.some((entity: Entity) => changed.has(entity))
    )
      continue;
    const readAgain = () =>
      void queryClient.invalidateQueries(
        { predicate: (other) => other === query },
        { cancelRefetch: false },
      );
    // A read under way may have missed the change. It is left to finish, since the pages of a
    // long pull would cancel one read after another.
    if (query.state.fetchStatus === "fetching")
      void query.promise?.then(readAgain, readAgain);
    else readAgain();
  }
}
