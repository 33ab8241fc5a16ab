import { getAnnouncement, listNonReaders } from "@/core/announcements/routes";
import type { RealtimeEvent } from "@/core/realtime/events";
import { invalidate } from "../queryClient";
import type { RealtimeSignal } from "../realtime/socket";
import type { Session } from "../session/session";
import { addToFeed, POST_PATHS, settledRevision } from "./feeds";
import { changeInboxEntry, inboxQuery, readInbox, refreshInbox } from "./inbox";
import { notifyOfPosts } from "./notifications";

type PostEvent = Extract<RealtimeEvent, { revisions?: unknown }>;

/** Fetches only the post, where that brings this device up to date. Answers whether it did. */
async function applyEvent(
  session: Session,
  event: PostEvent,
): Promise<boolean> {
  const { type, communityId, id, revisions } = event;
  if (!revisions || type === "announcement.deleted") return false;
  const [previous, revision] = revisions;
  const followsOn = () => settledRevision(session, communityId) === previous;
  if (!followsOn()) return false;
  // Whatever went wrong, fetching everything again shows it.
  const post = await session
    .api(getAnnouncement, { params: { id } })
    .catch(() => undefined);
  if (!post || !followsOn()) return false;
  await addToFeed(session, post, revision);

  const canCount =
    type === "announcement.created" &&
    !session.queries.isFetching({ queryKey: inboxQuery(session).queryKey }) &&
    readInbox(session)?.communities.some(
      (each) => each.communityId === communityId && each.revision === previous,
    );
  if (canCount) {
    changeInboxEntry(session, communityId, ({ unread }) => ({
      revision,
      lastPosition: post.position,
      unread: unread + Number(post.isNew),
    }));
  } else
    await Promise.all([
      refreshInbox(session),
      invalidate(session, listNonReaders.path),
    ]);
  return true;
}

/** A new post costs each open app one small request. A burst or a missed event refetches the feed. */
export async function followPosts(
  session: Session,
  signals: RealtimeSignal[],
): Promise<void> {
  const before = readInbox(session);
  const [first, ...more] = signals;
  const applied =
    first &&
    more.length === 0 &&
    "revisions" in first &&
    (await applyEvent(session, first));
  if (!applied)
    await Promise.all([
      invalidate(session, ...POST_PATHS),
      refreshInbox(session),
    ]);

  // With the app open a badge is enough for a new post, but not for a changed plan.
  const after = readInbox(session);
  if (
    before &&
    after &&
    signals.some(({ type }) => type === "announcement.updated")
  )
    await notifyOfPosts(session, before, after, { onlyChanges: true });
}
