import { getInbox } from "@/core/announcements/routes";
import type { Inbox } from "@/core/announcements/schemas";
import { storedCommunityIds, storedInbox } from "@/src/database/queries/posts";
import { api } from "../api/client";
import { reconcileReminders } from "../reminders/reconcile";
import { forgetFeed } from "./feeds";
import { sendReads } from "./reads";
import { forSamePerson } from "./samePerson";
import { changeInbox, readInbox } from "./storedInbox";

/** Clears the posts and reminders of those of these communities that the stored inbox does not admit to. */
async function forgetUnlessAdmitted(communityIds: string[]): Promise<void> {
  const { communities = [] } = (await readInbox()) ?? {};
  const admitted = new Set(communities.map((each) => each.communityId));
  for (const id of communityIds) if (!admitted.has(id)) await forgetFeed(id);
  await reconcileReminders();
}

/** A validity runs out with no signal too. */
export async function forgetExpiredFeeds(): Promise<void> {
  const { communities = [] } = (await storedInbox.read()) ?? {};
  await forgetUnlessAdmitted(communities.map((each) => each.communityId));
}

let last: Promise<unknown> = Promise.resolve();

/**
 * Fetches the inbox and makes it the device's. `beforeKeeping` can still compare it with the one
 * before. Fetches run one after another, so that a slow answer never replaces a newer one.
 */
export function refreshInbox(
  beforeKeeping?: (inbox: Inbox) => Promise<void>,
): Promise<void> {
  const turn = last.then(async () => {
    await sendReads();
    // Listed first: a community joined during the request is missing from the answer, but not lost.
    const stored = await storedCommunityIds();
    const inbox = await forSamePerson(api(getInbox));
    await beforeKeeping?.(inbox);
    await changeInbox(() => inbox);
    await forgetUnlessAdmitted(stored);
  });
  last = turn.catch(() => {});
  return turn;
}
