import { markRead } from "@/core/announcements/routes";
import { POST_LIMITS, type Announcement } from "@/core/announcements/schemas";
import { storedCommunityIds, storedReads } from "@/src/database/queries/posts";
import { api, isTransient } from "../api/client";
import { changePosts } from "./feeds";
import { forSamePerson } from "./samePerson";
import { changeInboxEntry } from "./storedInbox";

async function sendReadsOf(id: string): Promise<void> {
  const waiting = (await storedReads(id).read()) ?? [];
  const ids = waiting.slice(0, POST_LIMITS.readsPerCall);
  if (ids.length === 0) return;
  const request = api(markRead, { params: { id }, body: { ids } });
  await forSamePerson(
    // A refusal means that the membership is gone, and the reads with it.
    request.catch((error: unknown) => {
      if (isTransient(error)) throw error;
    }),
  );
  await storedReads(id).change(
    (now) => now && now.filter((each) => !ids.includes(each)),
  );
  return sendReadsOf(id);
}

/** Tells the server of the posts that were read with no signal. */
export async function sendReads(): Promise<void> {
  for (const id of await storedCommunityIds()) await sendReadsOf(id);
}

/** Counts posts as read: on this device at once, and on the server as soon as it can be reached. */
export async function noteRead(
  communityId: string,
  seen: Announcement[],
): Promise<void> {
  const unread = seen.filter(({ read }) => !read);
  if (unread.length === 0) return;
  const ids = new Set(unread.map(({ id }) => id));
  const { before } = await storedReads(communityId).change((waiting) => [
    ...new Set([...(waiting ?? []), ...ids]),
  ]);
  const cleared = unread.filter(
    ({ id, isNew }) => isNew && !before?.includes(id),
  );
  await changePosts(communityId, (post) =>
    ids.has(post.id) ? { ...post, read: true, isNew: false } : post,
  );
  await changeInboxEntry(communityId, (entry) => ({
    unread: Math.max(0, entry.unread - cleared.length),
  }));
  // What fails here is sent before the next look at the inbox.
  await sendReadsOf(communityId).catch(() => {});
}
