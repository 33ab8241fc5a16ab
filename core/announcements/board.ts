import type { Page } from "../route";
import { isOver } from "./activities";
import type { Announcement, Highlights } from "./schemas";

/** A page of the feed. The first one also has the pinned posts and the upcoming activities. */
export type FeedPage = Page<Announcement> & Partial<Highlights>;

export const postsIn = (page: FeedPage): Announcement[] => [
  ...(page.pinned ?? []),
  ...(page.upcoming ?? []),
  ...page.items,
];

/** The page with each post replaced, or dropped where `change` gives null. */
export function mapPosts<Changed extends FeedPage>(
  page: Changed,
  change: (post: Announcement) => Announcement | null,
): Changed {
  const apply = (posts: Announcement[]) =>
    posts.flatMap((post) => change(post) ?? []);
  return {
    ...page,
    items: apply(page.items),
    pinned: page.pinned && apply(page.pinned),
    upcoming: page.upcoming && apply(page.upcoming),
  };
}

/** A season's calendar would otherwise push the newest post out of sight. */
const UPCOMING_AT_FIRST = 3;

/** Sorts the loaded posts into Community Detail's sections. No post shows twice. */
export function sectionsOf(
  pages: FeedPage[],
  now: number,
  allUpcoming: boolean,
) {
  const shown = new Set<string>();
  const show = (posts: Announcement[]) =>
    posts.filter(({ id }) => !shown.has(id) && shown.add(id));

  const pinned = show(pages[0]?.pinned ?? []);
  const ahead = (pages[0]?.upcoming ?? []).filter((post) => !isOver(post, now));
  const unpinned = ahead.filter(({ id }) => !shown.has(id));
  const upcoming = show(
    allUpcoming ? unpinned : unpinned.slice(0, UPCOMING_AT_FIRST),
  );
  return {
    pinned,
    upcoming,
    anyUpcoming: ahead.length > 0,
    foldedUpcoming: unpinned.length - upcoming.length,
    feed: show(pages.flatMap(({ items }) => items)),
  };
}
