import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryClient, type QueryFilters } from "@tanstack/react-query";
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
export const invalidatePaths = (...prefixes: string[]): Promise<void> =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey: [path] }) =>
      prefixes.some((prefix) => String(path).startsWith(prefix)),
  });

export const localKey = (key: readonly unknown[]) => ["local", ...key] as const;

/** Reads again the local queries that name one of these entities in `meta.reads`. */
export async function invalidateEntities(
  entities: Iterable<Entity>,
): Promise<void> {
  const changed = new Set(entities);
  const filters: QueryFilters = {
    predicate: ({ meta }) =>
      Array.isArray(meta?.reads) &&
      meta.reads.some((entity: Entity) => changed.has(entity)),
  };
  // A first read that is still under way would otherwise pass for the fresh one.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
