import type { Announcement } from "@/core/announcements/schemas";
import { currentSession } from "@/store/currentSession";
import { changePosts } from "./feeds";
import { changeInboxEntry } from "./inbox";
import { sendReads, unsentReads } from "./unsentReads";

/** Counts posts as read: on this device at once, and on the server as soon as it can be reached. */
export async function noteRead(
  communityId: string,
  seen: Announcement[],
): Promise<void> {
  const unread = seen.filter(({ read }) => !read);
  if (unread.length === 0) return;
  const session = currentSession();
  const positions = new Set(unread.map(({ position }) => position));
  let cleared = 0;
  await unsentReads(session, communityId).update((waiting) => {
    cleared = unread.filter(
      ({ position, isNew }) => isNew && !waiting?.includes(position),
    ).length;
    return [...new Set([...(waiting ?? []), ...positions])];
  });
  await changePosts(session, communityId, (post) =>
    positions.has(post.position) ? { ...post, read: true, isNew: false } : post,
  );
  changeInboxEntry(session, communityId, (entry) => ({
    unread: Math.max(0, entry.unread - cleared),
  }));
  // What fails here is sent before the inbox is next fetched.
  await sendReads(session, communityId).catch(() => {});
}
