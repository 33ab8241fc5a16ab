import type { InfiniteData, Query, QueryKey } from "@tanstack/react-query";
import { reportFault } from "../reportFault";
import type { Session } from "../session/session";
import { readKey, storageKey, type Scope } from "./keys";

/** Raise it when this build cannot show the answers that an earlier one saved. They are then fetched anew. */
const VERSION = 1;

export interface OfflineOptions extends Scope {
  /** Read from storage when it is first fetched, not at launch, and written only when its data changes. */
  large?: boolean;
}

/** Spread into a query's options. Whatever the query holds, fetched or set, then outlasts a restart. */
export const keptOffline = (offline: OfflineOptions = {}) => ({
  meta: { offline },
  gcTime: Infinity,
  structuralSharing: !offline.large,
});

export interface OfflineQuery {
  queryKey: QueryKey;
  meta?: Record<string, unknown>;
}

interface Saved {
  version: number;
  queryKey: QueryKey;
  offline: OfflineOptions;
  data: unknown;
  updatedAt: number;
}

export const offlineOptionsOf = (query: Pick<OfflineQuery, "meta">) =>
  query.meta?.offline as OfflineOptions | undefined;

const keyOf = (query: Query, offline: OfflineOptions) =>
  storageKey(offline, offline.large ? "large" : "query", query.queryHash);

/** What storage is known to hold of each query. */
const inStorage = new WeakMap<Query, Pick<Saved, "data" | "updatedAt">>();

function firstPageOnly(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

async function save({ storage }: Session, query: Query): Promise<void> {
  const offline = offlineOptionsOf(query);
  const { data, dataUpdatedAt: updatedAt } = query.state;
  if (!offline || data === undefined) return;
  const known = inStorage.get(query);
  if (known?.data === data && (offline.large || known.updatedAt === updatedAt))
    return;
  inStorage.set(query, { data, updatedAt });
  await storage.set(keyOf(query, offline), {
    version: VERSION,
    queryKey: query.queryKey,
    offline,
    data: firstPageOnly(data),
    updatedAt,
  } satisfies Saved);
}

const findOrAdd = ({ queries }: Session, options: OfflineQuery) =>
  queries
    .getQueryCache()
    .build(queries, queries.defaultQueryOptions(options)) as Query;

async function restore(session: Session, key: string): Promise<void> {
  const saved = await session.storage.get<Saved>(key).catch(reportFault);
  if (!saved || saved.version !== VERSION) return;
  const { queryKey, offline, data, updatedAt } = saved;
  const query = findOrAdd(session, { queryKey, ...keptOffline(offline) });
  if (query.state.data !== undefined) return;
  inStorage.set(query, saved);
  session.queries.setQueryData(queryKey, data, { updatedAt });
}

export async function restoreQueries(session: Session): Promise<void> {
  const keys = await session.storage.keys();
  await Promise.all(
    keys
      .filter((key) => readKey(key).kind === "query")
      .map((key) => restore(session, key)),
  );
}

/** Saves each query under a key of its own, so that tabs never undo each other's saves. */
export function persistQueries(session: Session): void {
  const { queries } = session;
  queries.getQueryCache().subscribe(({ type, query }) => {
    if (type === "updated") save(session, query).catch(reportFault);
  });
  // The saved answer shows while the fetch is under way, and stays if that fails.
  queries.setQueryDefaults([], {
    persister(fetch, context, query) {
      const offline = offlineOptionsOf(query);
      if (!offline || query.state.data !== undefined) return fetch(context);
      return session.restored
        .then(() => restore(session, keyOf(query, offline)))
        .then(() => fetch(context));
    },
  });
}

/** Saves an answer that did not come from the query's own fetch, unless the query has a newer one. */
export async function keepAnswer(
  session: Session,
  options: OfflineQuery,
  data: unknown,
  updatedAt?: number,
): Promise<void> {
  const query = findOrAdd(session, options);
  if (updatedAt && query.state.dataUpdatedAt > updatedAt) return;
  session.queries.setQueryData(options.queryKey, data, { updatedAt });
  // Written again here, so that the caller learns of a failure.
  inStorage.delete(query);
  await save(session, query);
}
