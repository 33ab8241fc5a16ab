import {
  QueryObserver,
  type QueryKey,
  type QueryObserverOptions,
} from "@tanstack/react-query";
import { backoffMs } from "./backoff";
import type { Session } from "./session/session";

interface Options<Data> {
  /** How often to fetch while all is well. */
  everyMs?: number;
  onData?: (data: Data) => void;
}

/**
 * Fetches a query whatever screen is open: now, when the app comes to the front or back online,
 * when an event invalidates it, and with backoff after a failure. Returns the way to stop.
 */
export function keepFresh<Data, Key extends QueryKey>(
  session: Session,
  query: QueryObserverOptions<Data, Error, Data, Data, Key>,
  { everyMs, onData }: Options<Data> = {},
): () => void {
  let earlierFailures = 0;
  let known: Data | undefined;
  const observer = new QueryObserver(session.queries, {
    ...query,
    refetchInterval({ state }) {
      if (state.errorUpdatedAt > state.dataUpdatedAt)
        return backoffMs(state.errorUpdateCount - earlierFailures);
      earlierFailures = state.errorUpdateCount;
      return everyMs;
    },
  });
  return observer.subscribe(({ data }) => {
    if (data === undefined || data === known) return;
    known = data;
    onData?.(data);
  });
}

/** A query for work that has no answer, so that `keepFresh` can schedule it. */
export const jobQuery = (name: string, work: () => Promise<void>) => ({
  queryKey: [name],
  queryFn: () => work().then(() => null),
  // Without data, a refetch would join the run under way, which may have missed its cause.
  initialData: null,
  initialDataUpdatedAt: 0,
  retry: false,
});
