import { decisionsBetween, postsBetween } from "@/core/announcements/inbox";
import { postPath } from "@/core/announcements/links";
import { listUnreadPosts } from "@/core/announcements/routes";
import type { Inbox } from "@/core/announcements/schemas";
import { t } from "@/src/i18n";
import { notifier } from "@/src/platform/notifier";
import { currentSession } from "@/store/currentSession";
import { statusOf, useSession } from "@/store/session";
import { savedCardsQuery } from "../cards/savedCards";
import { myCommunitiesQuery } from "../communities/mine";
import { keepAnswer } from "../offline/cache";
import { reconcileReminders } from "../reminders/reconcile";
import type { Session } from "../session/session";
import { refreshCopies } from "./feeds";
import { fetchInbox, inboxQuery, readInbox } from "./inbox";

/** Notifies of what happened since the app last looked, in the foreground or here. */
async function notifyOfChanges(session: Session, before: Inbox, after: Inbox) {
  if ((await notifier.access()) !== "granted") return;
  const { items } = await session.api(listUnreadPosts);
  const names = new Map(
    after.standings.map(({ communityId, name }) => [communityId, name]),
  );
  const show = (id: string, communityId: string, body: string, path: string) =>
    notifier.schedule(id, Date.now(), names.get(communityId) ?? "", body, path);

  // The ids are stable, so a run that the system cut short is repeated without doubling.
  for (const { communityId, decision } of decisionsBetween(before, after)) {
    const words = t(`announcements.decision.${decision}`);
    const path = `/community/${communityId}`;
    await show(`decision:${communityId}`, communityId, words, path);
  }
  for (const post of postsBetween(before, after, items))
    await show(`post:${post.id}`, post.communityId, post.title, postPath(post));
}

/** The periodic task's work. It may run with no screen. */
export async function checkForNews(): Promise<void> {
  if (statusOf(useSession.getState()) !== "active") return;
  const session = currentSession();
  await session.restored;
  const before = readInbox(session);
  const after = await fetchInbox(session);
  if (before) await notifyOfChanges(session, before, after);
  await keepAnswer(session, inboxQuery(session), after);
  // Someone who is told of their approval may next open the app where there is no signal.
  if (JSON.stringify(before?.standings) !== JSON.stringify(after.standings)) {
    await session.queries.fetchQuery(myCommunitiesQuery(session));
    await session.queries.fetchQuery(savedCardsQuery(session));
  }
  await reconcileReminders(session);
  await refreshCopies(session);
}
