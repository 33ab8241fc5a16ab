import {
  infiniteQueryOptions,
  type InfiniteData,
  type Query,
  type QueryKey,
} from "@tanstack/react-query";
import {
  mapPosts,
  placePost,
  postsIn,
  type FeedPage,
} from "@/core/announcements/feed";
import {
  getAnnouncement,
  getHighlights,
  listAnnouncements,
  listPastActivities,
} from "@/core/announcements/routes";
import type { Announcement } from "@/core/announcements/schemas";
import { HOUR_MS } from "@/core/dates";
import { isProblem } from "@/core/problems";
import { serverNow } from "../clock";
import { forgetMedia, keepOffline } from "../media/files";
import { keptOffline } from "../offline/cache";
import { serverKey } from "../queryClient";
import type { Session } from "../session/session";
import { readInbox } from "./inbox";

export const POST_PATHS = ["/communities/:id/announcements", "/announcements"];

/** Counts of people going change without a new revision, so a saved feed also ages. */
const COPY_LIFE_MS = 6 * HOUR_MS;

/** The first page notes the inbox's revision from just before it was fetched. */
type Page = FeedPage & { revision?: number };
type Pages = InfiniteData<Page>;

const ofCommunity = (id: string) => ({ params: { id } });
const feedKey = (id: string) => serverKey(listAnnouncements, ofCommunity(id));

const firstPage = ({ queries }: Session, communityId: string) =>
  queries.getQueryData<Pages>(feedKey(communityId))?.pages[0];

const postersOf = (page: Page | undefined) =>
  new Set(page && postsIn(page).flatMap(({ posterUrl }) => posterUrl ?? []));

async function forgetOldPosters(session: Session, before?: Page, after?: Page) {
  const wanted = postersOf(after);
  for (const url of postersOf(before))
    if (!wanted.has(url)) await forgetMedia(session, url);
}

async function fetchFirstPage(session: Session, communityId: string) {
  // Read first: if a post lands during the fetch, the page is taken for old, never for new.
  const revision = readInbox(session)?.communities.find(
    (entry) => entry.communityId === communityId,
  )?.revision;
  const [posts, highlights] = await Promise.all([
    session.api(listAnnouncements, ofCommunity(communityId)),
    session.api(getHighlights, ofCommunity(communityId)),
  ]);
  const page = { ...posts, ...highlights, revision };
  await forgetOldPosters(session, firstPage(session, communityId), page);
  return page;
}

/** A community's feed. Its first page, with the highlights, is kept for reading with no signal. */
export const feedQuery = (session: Session, communityId: string) =>
  infiniteQueryOptions({
    queryKey: feedKey(communityId),
    initialPageParam: null as string | null,
    queryFn: ({ pageParam: cursor }): Promise<Page> =>
      cursor
        ? session.api(listAnnouncements, {
            ...ofCommunity(communityId),
            query: { cursor },
          })
        : fetchFirstPage(session, communityId),
    getNextPageParam: (page) => page.nextCursor,
    ...keptOffline({ communityId }),
  });

/** The queries that hold posts of this community. */
function queriesOf({ queries }: Session, communityId: string) {
  const find = <Data>(queryKey: QueryKey) =>
    queries.getQueryCache().findAll({ queryKey }) as Query<Data>[];
  return {
    lists: [
      ...find<Pages>(feedKey(communityId)),
      ...find<Pages>(serverKey(listPastActivities, ofCommunity(communityId))),
    ],
    singles: find<Announcement>([getAnnouncement.path]).filter(
      ({ state }) => state.data?.communityId === communityId,
    ),
  };
}

/** The community's posts that the device has. */
export function loadedPosts(
  session: Session,
  communityId: string,
): Announcement[] {
  const { lists, singles } = queriesOf(session, communityId);
  return [
    ...lists.flatMap(({ state }) => state.data?.pages.flatMap(postsIn) ?? []),
    ...singles.flatMap(({ state }) => state.data ?? []),
  ];
}

/** Applies a change to every place that holds the community's posts, the saved feed included. */
export async function changePosts(
  session: Session,
  communityId: string,
  change: (post: Announcement) => Announcement | null,
): Promise<void> {
  const before = firstPage(session, communityId);
  const { lists, singles } = queriesOf(session, communityId);
  // `setQueryData` would hide that the last fetch failed, and how long ago it last worked.
  for (const query of lists) {
    const { data } = query.state;
    const pages = data?.pages.map((page) => mapPosts(page, change)) ?? [];
    if (data) query.setState({ data: { ...data, pages } });
  }
  for (const query of singles) {
    const { data } = query.state;
    if (data) query.setState({ data: change(data) ?? undefined });
  }
  await forgetOldPosters(session, before, firstPage(session, communityId));
}

/** The revision that the feed on this device is true to. None while a fetch may replace it. */
export function settledRevision(
  { queries }: Session,
  communityId: string,
): number | undefined {
  const state = queries.getQueryState<Pages>(feedKey(communityId));
  return state?.fetchStatus === "idle"
    ? state.data?.pages[0]?.revision
    : undefined;
}

/** Takes the feed to the revision that this post's making or change gave it. */
export async function addToFeed(
  session: Session,
  post: Announcement,
  revision: number,
): Promise<void> {
  const { id, communityId } = post;
  const replaced = changePosts(session, communityId, (old) =>
    old.id === id ? post : old,
  );
  session.queries.setQueryData<Pages>(
    feedKey(communityId),
    (data) =>
      data && {
        ...data,
        pages: placePost(data.pages, post, serverNow()).map((page, index) =>
          index === 0 ? { ...page, revision } : page,
        ),
      },
  );
  await replaced;
}

/** Fetches one post into the feed as well, so that what was last read is what shows after a restart. */
export async function fetchPost(
  session: Session,
  communityId: string,
  id: string,
): Promise<Announcement> {
  await session.restored;
  const replaceWith = (fetched: Announcement | null) =>
    changePosts(session, communityId, (post) =>
      post.id === id ? fetched : post,
    );
  try {
    const post = await session.api(getAnnouncement, { params: { id } });
    await replaceWith(post);
    return post;
  } catch (error) {
    if (isProblem(error, "notFound")) await replaceWith(null);
    throw error;
  }
}

async function keepPosters(session: Session, communityId: string) {
  const wanted = () => postersOf(firstPage(session, communityId));
  for (const url of wanted()) {
    await keepOffline(session, url, "thumb");
    // The post or the membership may have gone during the download.
    if (!wanted().has(url)) await forgetMedia(session, url);
  }
}

/** Brings every community's saved feed and its posters up to the inbox. */
export async function refreshCopies(session: Session): Promise<void> {
  const { communities = [] } = readInbox(session) ?? {};
  for (const { communityId, revision } of communities) {
    const current = firstPage(session, communityId)?.revision === revision;
    await session.queries.fetchInfiniteQuery({
      ...feedQuery(session, communityId),
      staleTime: current ? COPY_LIFE_MS : 0,
    });
  }
  // All the text first: on a weak signal it matters more.
  for (const { communityId } of communities)
    await keepPosters(session, communityId);
}
