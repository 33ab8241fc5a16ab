import { queryOptions } from "@tanstack/react-query";
import { withoutExpired } from "@/core/announcements/inbox";
import { getInbox } from "@/core/announcements/routes";
import type { Inbox } from "@/core/announcements/schemas";
import { serverNow } from "../clock";
import { keptOffline } from "../offline/cache";
import { oneAtATime } from "../queue";
import { reconcileReminders } from "../reminders/reconcile";
import type { Session } from "../session/session";
import { sendReads } from "./unsentReads";

// Spelled out, since naming the route would load its schemas before the first screen shows.
const INBOX_KEY = ["/me/inbox"];

export const inForce = (inbox: Inbox) => withoutExpired(inbox, serverNow());

/** Undefined until this device has fetched one. */
export function readInbox(session: Session): Inbox | undefined {
  const inbox = session.queries.getQueryData<Inbox>(INBOX_KEY);
  return inbox && inForce(inbox);
}

/** Tells the server of the posts that were read with no signal first, so that its counts are right. */
export async function fetchInbox(session: Session): Promise<Inbox> {
  for (const { communityId } of readInbox(session)?.communities ?? [])
    await sendReads(session, communityId);
  return session.api(getInbox);
}

export const inboxQuery = (session: Session) =>
  queryOptions({
    queryKey: INBOX_KEY,
    queryFn: () => fetchInbox(session),
    ...keptOffline(),
  });

/** Fetches the inbox anew, and the reminders follow it. */
export const refreshInbox = oneAtATime(async (session) => {
  // A screen's fetch that is under way may predate the change.
  await session.queries.cancelQueries({ queryKey: INBOX_KEY });
  await session.queries.fetchQuery(inboxQuery(session));
  await reconcileReminders(session);
});

type Entry = Inbox["communities"][number];

/** Shows the effect of this device's own action without waiting for the server's count. */
export function changeInboxEntry(
  session: Session,
  communityId: string,
  change: (entry: Entry) => Partial<Entry>,
): void {
  session.queries.setQueryData<Inbox>(
    INBOX_KEY,
    (inbox) =>
      inbox && {
        ...inbox,
        communities: inbox.communities.map((entry) =>
          entry.communityId === communityId
            ? { ...entry, ...change(entry) }
            : entry,
        ),
      },
  );
}
