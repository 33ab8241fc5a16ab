import type { FetchQueryOptions } from "@tanstack/react-query";
import { create } from "zustand";
import { onRecordsChanged } from "@/src/database/changes";
import { closeDatabase, openDatabase } from "@/src/database/client";
import { watchPresence } from "@/src/platform/presence";
import { useSession } from "@/store/session";
import { serverNow } from "./clock";
import { garageQueries } from "./garageQueries";
import { invalidateEntities, queryClient } from "./queryClient";

/** Whose database is open, or why it could not be opened. */
export const useDevice = create<{ openFor?: string; error?: unknown }>(
  () => ({}),
);

/** Opens the database of whoever the session names. Background tasks call it too. */
export async function openDevice(): Promise<void> {
  const userId = useSession.getState().user?.id;
  const isCurrent = () => useSession.getState().user?.id === userId;
  try {
    await (userId ? openDatabase(userId, serverNow) : closeDatabase());
    if (!isCurrent() || (userId && useDevice.getState().openFor === userId))
      return;
    // With these at hand the first screen is drawn once, not once for each answer.
    if (userId)
      await Promise.all(
        Object.values(garageQueries).map((query: FetchQueryOptions) =>
          queryClient.prefetchQuery(query),
        ),
      );
    if (isCurrent()) useDevice.setState({ openFor: userId }, true);
  } catch (error) {
    if (isCurrent()) useDevice.setState({ error }, true);
  }
}

/** Ties the database and the query cache to the session, for the life of the app. */
export function watchDevice(): void {
  watchPresence();
  onRecordsChanged(invalidateEntities);
  useSession.subscribe((now, before) => {
    if (now.user?.id === before.user?.id) return;
    // Nothing of one person may show to the next.
    useDevice.setState({}, true);
    queryClient.clear();
    void openDevice();
  });
  void openDevice();
}
