import { getInbox } from "@/core/announcements/routes";
import type { Inbox } from "@/core/announcements/schemas";
import { storedCommunityIds } from "@/src/database/queries/posts";
import { api } from "../api/client";
import { reconcileReminders } from "../reminders/reconcile";
import { forgetBoard } from "./boards";
import { sendReads } from "./reads";
import { forSamePerson } from "./samePerson";
import { changeInbox, readInbox } from "./storedInbox";

/** Clears the posts and reminders of communities that the stored inbox no longer admits to. */
export async function forgetLostBoards(): Promise<void> {
  const inbox = await readInbox();
  if (!inbox) return;
  const kept = new Set(inbox.communities.map((each) => each.communityId));
  for (const id of await storedCommunityIds())
    if (!kept.has(id)) await forgetBoard(id);
  await reconcileReminders();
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
    const inbox = await forSamePerson(api(getInbox));
    await beforeKeeping?.(inbox);
    await changeInbox(() => inbox);
    await forgetLostBoards();
  });
  last = turn.catch(() => {});
  return turn;
}
