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
}

export const useSyncStatus = create<SyncStatus>(() => ({
  waiting: 0,
  rejected: 0,
}));

const listeners = new Set<() => void>();

/** Called whenever a round has left device and server level. */
export function onSyncFinished(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const announceFinished = () => listeners.forEach((each) => each());
