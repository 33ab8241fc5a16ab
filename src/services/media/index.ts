import { onRecordsChanged } from "@/src/database/changes";
import { onSyncFinished } from "@/store/syncStatus";
import { reportFault } from "../reportFault";
import type { Session } from "../session/session";
import { fetchVehiclePhotos, removeUnusedFiles, resendMissing } from "./upkeep";

const TIDY_AFTER_MS = 30_000;
const UPKEEP_EVERY_MS = 30_000;

/** Looks after the photos of the person's records. */
export function start(session: Session): () => void {
  const attempt = (work: (session: Session) => Promise<void>) =>
    void work(session).catch(reportFault);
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
  ];
  return () => stops.forEach((stop) => stop());
}
