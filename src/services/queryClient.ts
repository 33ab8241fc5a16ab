import { focusManager, QueryClient, type Query } from "@tanstack/react-query";
import { MINUTE_MS } from "@/core/dates";
import { isProblem } from "@/core/problems";
import type { Entity } from "@/core/records";
import type { Route } from "@/core/route";
import { currentSession, useOpenSession } from "@/store/currentSession";
import type { Session } from "./session/session";

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // The browser's and the phone's idea of "online" is only a hint, so requests always go out.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        // A retry waits for the app to be in front, so a background task would never end.
        retry: (failures, error) =>
          failures < 1 &&
          focusManager.isFocused() &&
          isProblem(error, "unexpected"),
      },
      mutations: { networkMode: "always" },
    },
  });

export const serverKey = (
  route: Route,
  input: object = {},
): readonly unknown[] => [route.path, input];

/** Refetches the queries whose route's path, or whose name, starts with one of these. */
export async function invalidate(
  { queries }: Session,
  ...prefixes: string[]
): Promise<void> {
  const predicate = ({ queryKey: [path] }: Query) =>
    prefixes.some((prefix) => String(path).startsWith(prefix));
  // react-query starts a refetch again, but not a first fetch, whose answer may predate the change.
  for (const query of queries
    .getQueryCache()
    .findAll({ predicate, fetchStatus: "fetching" })) {
    if (query.state.data !== undefined) continue;
    const again = () =>
      void queries.invalidateQueries({
        predicate: (other) => other === query,
      });
    void query.promise?.then(again, again);
  }
  await queries.invalidateQueries({ predicate });
}

/** The same for screens. An action that ended the session leaves nothing to refetch. */
export async function invalidatePaths(...prefixes: string[]): Promise<void> {
  const { session } = useOpenSession.getState();
  if (session) await invalidate(session, ...prefixes);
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
export function invalidateEntities(
  entities: Iterable<Entity>,
  { queries } = currentSession(),
): void {
  const changed = new Set(entities);
  // Reads take turns, and the newest query belongs to what the person is looking at.
  for (const query of queries.getQueryCache().getAll().reverse()) {
    const reads = query.meta?.reads;
    if (
      !Array.isArray(reads) ||
      !reads.some((entity: Entity) => changed.has(entity))
    )
      continue;
    const readAgain = () =>
      void queries.invalidateQueries(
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
