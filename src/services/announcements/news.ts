import { currentSession } from "@/store/currentSession";
import { statusOf, useSession } from "@/store/session";
import { savedCardsQuery } from "../cards/savedCards";
import { myCommunitiesQuery } from "../communities/mine";
import { keepAnswer } from "../offline/cache";
import { reconcileReminders } from "../reminders/reconcile";
import { refreshCopies } from "./feeds";
import { fetchInbox, inboxQuery, readInbox } from "./inbox";
import { notifyOfDecisions, notifyOfPosts } from "./notifications";

/** The periodic task's work. It may run with no screen. */
export async function checkForNews(): Promise<void> {
  if (statusOf(useSession.getState()) !== "active") return;
  const session = currentSession();
  await session.restored;
  const before = readInbox(session);
  const after = await fetchInbox(session);
  if (before) {
    await notifyOfDecisions(before, after);
    await notifyOfPosts(session, before, after);
  }
  await keepAnswer(session, inboxQuery(session), after);
  // Someone who is told of their approval may next open the app where there is no signal.
  if (JSON.stringify(before?.standings) !== JSON.stringify(after.standings)) {
    await session.queries.fetchQuery(myCommunitiesQuery(session));
    await session.queries.fetchQuery(savedCardsQuery(session));
  }
  await reconcileReminders(session);
  await refreshCopies(session);
}
