import { MINUTE_MS } from "@/core/dates";
import { keepFresh } from "../keepFresh";
import { invalidate } from "../queryClient";
import type { Session } from "../session/session";
import { sendingJob } from "./checkIns";
import { rosterQuery } from "./offlineRoster";
import { portraitsQuery } from "./portraits";

/** No event tells of a new picture on an account. */
const REFRESH_MS = 15 * MINUTE_MS;

/** Keeps one community's roster and portraits on the device, and sends its check-ins. Returns the way to stop. */
export function syncAsAdmin(session: Session, communityId: string): () => void {
  const stops = [
    keepFresh(session, sendingJob(session, communityId)),
    keepFresh(session, portraitsQuery(session, communityId), {
      everyMs: REFRESH_MS,
    }),
    keepFresh(session, rosterQuery(session, communityId), {
      everyMs: REFRESH_MS,
      onData: () => void invalidate(session, "portraits"),
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
