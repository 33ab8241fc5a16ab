import type { QueryClient } from "@tanstack/react-query";
import { isProblem, Problem } from "@/core/problems";
import { onRecordsChanged } from "@/src/database/changes";
import { userDatabase, type UserDatabase } from "@/src/database/userDatabase";
import { openKeyValueStore } from "@/src/platform/keyValue";
import type { KeyValueStore } from "@/src/platform/keyValue.types";
import { deletePhotoStores, openPhotoStore } from "@/src/platform/photoStore";
import type {
  PhotoStore,
  PhotoStoreKind,
} from "@/src/platform/photoStore.types";
import { createApiClient, type ApiClient } from "../api/request";
import { serverNow } from "../clock";
import { persistQueries, restoreQueries } from "../offline/cache";
import {
  createQueryClient,
  invalidateEntities,
  localKey,
} from "../queryClient";
import { reportFault } from "../reportFault";

/**
 * All that this device has of one person, from sign-in to sign-out. It stays open when their tokens
 * lapse. Once it is closed every part refuses, so late work cannot reach the next person.
 */
export interface Session extends ApiClient {
  userId: string;
  /** Aborted when the session closes. */
  signal: AbortSignal;
  queries: QueryClient;
  /** Resolves once `queries` holds what was kept offline. */
  restored: Promise<void>;
  storage: KeyValueStore;
  database: UserDatabase;
  photoStore: (kind: PhotoStoreKind, name: string) => PhotoStore;
  close: () => void;
  /** Removes the person's files. Close it first. */
  erase: () => Promise<void>;
}

/** The same store, whose methods refuse once `signal` is aborted. */
const whileOpen = <Store extends object>(signal: AbortSignal, store: Store) =>
  Object.fromEntries(
    Object.entries(store).map(([name, method]) => [
      name,
      async (...values: unknown[]) => {
        if (signal.aborted) throw new Problem("unauthorized");
        return method(...values);
      },
    ]),
  ) as Store;

interface Options {
  onDatabaseOpen?: () => void;
  /** Runs before the cache is restored. */
  prepare?: (session: Session) => Promise<void>;
}

export function openSession(
  userId: string,
  { onDatabaseOpen, prepare }: Options = {},
): Session {
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const values = openKeyValueStore(userId);
  const photoPrefix = `media-${userId}-`;
  const queries = createQueryClient();
  const database = userDatabase(userId, serverNow, () => {
    // These failed while it could not be opened.
    void queries.invalidateQueries({
      queryKey: localKey([]),
      predicate: ({ state }) => state.status === "error",
    });
    onDatabaseOpen?.();
  });

  const session: Session = {
    ...createApiClient(signal),
    userId,
    signal,
    queries,
    restored: Promise.resolve()
      .then(() => prepare?.(session).catch(reportFault))
      .then(() => restoreQueries(session))
      .catch(reportFault),
    storage: whileOpen(signal, values),
    database,
    photoStore: (kind, name) =>
      whileOpen(signal, openPhotoStore(kind, photoPrefix + name)),
    close() {
      lifetime.abort();
      stopFollowingRecords();
      queries.clear();
      database.close().catch(reportFault);
    },
    async erase() {
      await Promise.all([
        values.keys().then(values.remove),
        deletePhotoStores(photoPrefix),
        database.erase(),
      ]);
    },
  };
  const stopFollowingRecords = onRecordsChanged((entities) =>
    invalidateEntities(entities, session),
  );
  persistQueries(session);
  // Drizzle wraps every error, also the problem that says why the database would not open.
  queries.setQueryDefaults(localKey([]), {
    persister: (read, context) =>
      Promise.resolve(read(context)).catch((error: Error) => {
        throw !isProblem(error) && isProblem(error.cause) ? error.cause : error;
      }),
  });
  return session;
}
