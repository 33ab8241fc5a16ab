import { getHighlights } from "@/core/announcements/routes";
import type { Announcement } from "@/core/announcements/schemas";
import { DAY_MS, MINUTE_MS } from "@/core/dates";
import { serverNow } from "../clock";
import { jobQuery, keepFresh } from "../keepFresh";
import { invalidate } from "../queryClient";
import type { Session } from "../session/session";
import { attendanceQuery, sendingJob } from "./checkIns";
import { rosterQuery } from "./offlineRoster";
import { portraitsQuery } from "./portraits";

/** No event tells of a new picture on an account. */
const REFRESH_MS = 15 * MINUTE_MS;
const LISTS_AHEAD_MS = 3 * DAY_MS;

/** So that a gate has the answers of those who are going, even if it never opened the activity online. */
async function fetchListsDueSoon(session: Session, upcoming: Announcement[]) {
  const soon = new Date(serverNow() + LISTS_AHEAD_MS).toISOString();
  for (const activity of upcoming) {
    if (activity.eventAt && activity.eventAt < soon && !activity.cancelled)
      await session.queries.prefetchQuery(attendanceQuery(session, activity));
  }
}

/** Keeps one community's roster and portraits on the device, and sends its check-ins. Returns the way to stop. */
export function syncAsAdmin(session: Session, communityId: string): () => void {
  // Reading a large roster holds up a phone, so it stays in storage until a screen asks for it or
  // the server has answered.
  let reachedServer = false;
  const roster = {
    ...rosterQuery(session, communityId),
    enabled: () => reachedServer,
  };
  const lists = jobQuery(`listsDueSoon ${communityId}`, async () => {
    const { upcoming } = await session.api(getHighlights, {
      params: { id: communityId },
    });
    if (!reachedServer) {
      reachedServer = true;
      void session.queries.prefetchQuery(roster);
    }
    await fetchListsDueSoon(session, upcoming);
  });
  const stops = [
    keepFresh(session, lists, { everyMs: REFRESH_MS }),
    keepFresh(session, sendingJob(session, communityId)),
    keepFresh(session, portraitsQuery(session, communityId), {
      everyMs: REFRESH_MS,
    }),
    keepFresh(session, roster, {
      everyMs: REFRESH_MS,
      onData: () => void invalidate(session, "portraits"),
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
