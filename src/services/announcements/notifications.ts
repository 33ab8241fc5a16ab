import { decisionsBetween, postsBetween } from "@/core/announcements/inbox";
import { postPath } from "@/core/announcements/links";
import { listUnreadPosts } from "@/core/announcements/routes";
import type { Inbox } from "@/core/announcements/schemas";
import { factLines, headline } from "@/core/announcements/words";
import { currentLanguage, t } from "@/src/i18n";
import { notifier } from "@/src/platform/notifier";
import type { Session } from "../session/session";

// The ids are stable, so a run that the system cut short is repeated without doubling.
function show(
  inbox: Inbox,
  communityId: string,
  note: { id: string; body: string; path: string },
) {
  const name = inbox.standings.find(
    (each) => each.communityId === communityId,
  )?.name;
  return notifier.schedule(
    note.id,
    Date.now(),
    name ?? "",
    note.body,
    note.path,
  );
}

const mayNotify = async () => (await notifier.access()) === "granted";

export async function notifyOfDecisions(
  before: Inbox,
  after: Inbox,
): Promise<void> {
  if (!(await mayNotify())) return;
  for (const { communityId, decision } of decisionsBetween(before, after))
    await show(after, communityId, {
      id: `decision:${communityId}`,
      body: t(`announcements.decision.${decision}`),
      path: `/community/${communityId}`,
    });
}

/** Notifies of what was posted or changed between two fetches of the inbox. */
export async function notifyOfPosts(
  session: Session,
  before: Inbox,
  after: Inbox,
  { onlyChanges = false } = {},
): Promise<void> {
  if (
    !after.communities.some(({ unread }) => unread > 0) ||
    !(await mayNotify())
  )
    return;
  const { items } = await session.api(listUnreadPosts);
  const language = currentLanguage();
  for (const post of postsBetween(before, after, items)) {
    if (onlyChanges && !post.previous) continue;
    const facts = post.previous ? factLines(post, language) : [];
    await show(after, post.communityId, {
      id: `post:${post.id}`,
      body: [headline(post, language), ...facts].join("\n"),
      path: postPath(post),
    });
  }
}
