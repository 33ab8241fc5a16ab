import { focusManager, onlineManager } from "@tanstack/react-query";
import { isProblem } from "@/core/problems";
import { onRecordsChanged } from "@/src/database/changes";
import { clearSharedFiles } from "@/src/platform/share";
import { onSyncFinished } from "../sync/status";
import { photoStoresOf } from "./photoStores";
import { fetchVehiclePhotos, removeUnusedFiles, resendMissing } from "./upkeep";
import { flush, retryRefused, stopRetrying } from "./uploads";

export { countPending, flush } from "./uploads";

const TIDY_AFTER_MS = 30_000;
const UPKEEP_EVERY_MS = 30_000;

/** Upkeep that a refusal or a lost signal cuts short is done at its next occasion. */
const attempt = (work: () => Promise<void>) =>
  void work().catch(
    (error: unknown) => isProblem(error) || console.warn(error),
  );

export function start(): () => void {
  const resume = (present: boolean) => present && void flush();
  const tidy = setTimeout(() => attempt(removeUnusedFiles), TIDY_AFTER_MS);
  let upkeep: ReturnType<typeof setTimeout> | undefined;
  let keptUpAt = 0;
  function keepUp() {
    upkeep = undefined;
    keptUpAt = Date.now();
    attempt(resendMissing);
    attempt(fetchVehiclePhotos);
  }
  const stops = [
    onlineManager.subscribe(resume),
    focusManager.subscribe(resume),
    // Once records are on the server, it knows which of their photos it lacks.
    onSyncFinished(() => {
      const wait = Math.max(0, keptUpAt + UPKEEP_EVERY_MS - Date.now());
      upkeep ??= setTimeout(keepUp, wait);
    }),
    onRecordsChanged((entities, origin) => {
      if (origin === "sync" && entities.includes("vehicle")) {
        attempt(fetchVehiclePhotos);
      }
    }),
    () => [tidy, upkeep].forEach(clearTimeout),
    stopRetrying,
  ];
  // Room may have been made since they were refused.
  attempt(retryRefused);
  return () => stops.forEach((stop) => stop());
}

/** Removes every file that the app keeps for this person. */
export async function clearMedia(userId: string): Promise<void> {
  for (const photoStore of Object.values(photoStoresOf(userId)))
    await photoStore.clear();
  clearSharedFiles();
}
