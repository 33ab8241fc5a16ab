import { decisionsBetween, postsBetween } from "@/core/announcements/inbox";
import { postPath } from "@/core/announcements/links";
import { listUnreadPosts } from "@/core/announcements/routes";
import type { Inbox } from "@/core/announcements/schemas";
import { listMyCommunities } from "@/core/communities/routes";
import { t } from "@/src/i18n";
import { notifier } from "@/src/platform/notifier";
import { statusOf, useSession } from "@/store/session";
import { api } from "../api/client";
import { savedCardsQuery } from "../cards/savedCards";
import { mineKey } from "../communities/mine";
import { openDevice } from "../device";
import { offlinePersister, queryClient } from "../queryClient";
import { reconcileReminders } from "../reminders/reconcile";
import { refreshCopies } from "./feeds";
import { refreshInbox } from "./inbox";
import { forSamePerson } from "./samePerson";
import { readInbox } from "./storedInbox";

/** Notifies of what happened since the app last looked, in the foreground or here. */
async function notifyOfChanges(after: Inbox): Promise<void> {
  const before = await readInbox();
  if (!before || (await notifier.access()) !== "granted") return;
  const { items } = await forSamePerson(api(listUnreadPosts));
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

/** Someone who is told of their approval may next open the app where there is no signal. */
async function keepMembershipAndCard(): Promise<void> {
  const mine = await forSamePerson(api(listMyCommunities));
  queryClient.setQueryData(mineKey, mine);
  await offlinePersister.persistQueryByKey(mineKey, queryClient);
  await reconcileReminders();
  await queryClient.fetchQuery(savedCardsQuery);
}

/** The periodic task's work. It may run with no screen, so it opens what it needs. */
export async function checkForNews(): Promise<void> {
  if (statusOf(useSession.getState()) !== "active") return;
  await openDevice();
  const before = await readInbox();
  await refreshInbox(notifyOfChanges);
  const after = await readInbox();
  if (before && after && decisionsBetween(before, after).length > 0)
    await keepMembershipAndCard();
  await refreshCopies();
}
