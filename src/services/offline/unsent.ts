import { queryOptions } from "@tanstack/react-query";
import type { Session } from "../session/session";
import { readKey, storageKey, type Scope } from "./keys";

interface Stored<Value> {
  value: Value | null;
  count: number;
}

interface Options<Value> extends Scope {
  /** How many changes the question before a sign-out counts for it. None by default. */
  count?: (value: Value) => number;
}

/** Something made on this device that the server does not have yet. Unlike the cache, no new version discards it. */
export function unsentWork<Value>(
  session: Session,
  name: string,
  { count, ...scope }: Options<Value> = {},
) {
  const { storage, queries } = session;
  const key = storageKey(scope, "unsent", name);
  const queryKey = ["unsent", key];

  async function read(): Promise<Value | null> {
    await session.restored;
    return (await storage.get<Stored<Value>>(key))?.value ?? null;
  }

  /** Resolves with the new value once it is stored. Null is nothing. */
  async function update(change: (value: Value | null) => Value | null) {
    let value = null as Value | null;
    await storage.update<Stored<Value>>(key, (stored) => {
      value = change(stored?.value ?? null);
      return { value, count: value === null ? 0 : (count?.(value) ?? 0) };
    });
    if (queries.getQueryState(queryKey)) queries.setQueryData(queryKey, value);
    return value;
  }

  return {
    read,
    update,
    /** For `useQuery`. It follows every `update`. */
    query: queryOptions({ queryKey, queryFn: read, gcTime: 0 }),
  };
}

export async function countUnsent({ storage }: Session): Promise<number> {
  let total = 0;
  for (const key of await storage.keys())
    if (readKey(key).kind === "unsent")
      total += (await storage.get<Stored<unknown>>(key))?.count ?? 0;
  return total;
}
