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

const byStart = (a: Announcement, b: Announcement) =>
  Date.parse(a.eventAt ?? "") - Date.parse(b.eventAt ?? "") ||
  a.position - b.position;

/** The loaded pages with a new or changed post where the server would list it. */
export function placePost<Placed extends FeedPage>(
  pages: Placed[],
  post: Announcement,
  now: number,
): Placed[] {
  const newest = post.position > (pages[0]?.items[0]?.position ?? 0);
  const others = (posts: Announcement[] = []) =>
    posts.filter(({ id }) => id !== post.id);
  return pages.map((loaded, index) => {
    const page = mapPosts(loaded, (old) => (old.id === post.id ? post : old));
    const items = newest ? others(page.items) : page.items;
    if (index > 0) return { ...page, items };
    const pinned = page.pinned?.includes(post)
      ? page.pinned
      : [post, ...others(page.pinned)];
    const ahead = post.eventAt && !isOver(post, now) ? [post] : [];
    return {
      ...page,
      items: newest ? [post, ...items] : items,
      pinned: pinned.filter((each) => each.pinned),
      upcoming: [...others(page.upcoming), ...ahead].sort(byStart),
    };
  });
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
