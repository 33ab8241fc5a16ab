import { create } from "zustand";
import type { ProblemCode } from "@/core/problems";

export interface SyncStatus {
  /** Changes on their way to the server. */
  waiting: number;
  /** Changes that it refused, which need the person. */
  rejected: number;
  /** From 0 to 1 during a first or a long pull. */
  progress?: number;
  /** Why the last round failed, until one succeeds. */
  failure?: ProblemCode;
  /** How many rounds have left device and server level. */
  finished: number;
}

export const useSyncStatus = create<SyncStatus>(() => ({
  waiting: 0,
  rejected: 0,
  finished: 0,
}));

/** Called whenever a round has left device and server level, and at once if one has already. */
export function onSyncFinished(listener: () => void): () => void {
  if (useSyncStatus.getState().finished > 0) listener();
  return useSyncStatus.subscribe(
    ({ finished }, before) => finished > before.finished && listener(),
  );
}
