import { Problem } from "@/core/problems";
import { useSyncStatus } from "@/store/syncStatus";
import { useAction } from "../useAction";

/** Rejects if the round did not get through. */
export async function syncNow(): Promise<void> {
  await (await import("@/src/services/sync")).flush();
  const { failure } = useSyncStatus.getState();
  if (failure) throw new Problem(failure);
}

export const useSyncNow = () => useAction(syncNow);
