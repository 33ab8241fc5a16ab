import type { InfiniteData, Query, QueryKey } from "@tanstack/react-query";
import { mapPosts, postsIn, type FeedPage } from "@/core/announcements/board";
import {
  getAnnouncement,
  getHighlights,
  listAnnouncements,
  listPastActivities,
} from "@/core/announcements/routes";
import type { Announcement } from "@/core/announcements/schemas";
import { HOUR_MS } from "@/core/dates";
import { isProblem } from "@/core/problems";
import {
  removeStoredPosts,
  storedFeed,
  type FeedCopy,
} from "@/src/database/queries/posts";
import { api } from "../api/client";
import { forgetMedia, keepOffline } from "../media/files";
import { localKey, queryClient, serverKey } from "../queryClient";
import { forSamePerson } from "./samePerson";
import { readInbox } from "./storedInbox";

/** Counts of people going change without a new revision, so a copy also ages. */
const COPY_LIFE_MS = 6 * HOUR_MS;

const ofCommunity = (id: string) => ({ params: { id } });

export const feedKey = (communityId: string) =>
  serverKey(listAnnouncements, ofCommunity(communityId));
export const copyKey = (communityId: string) =>
  localKey(["board", communityId]);

const postersOf = (posts: Announcement[]) =>
  new Set(posts.flatMap(({ posterUrl }) => posterUrl ?? []));
const postersOfCopy = (copy: FeedCopy | null) =>
  postersOf(copy ? postsIn(copy) : []);

type Pages = InfiniteData<FeedPage>;

/** The queries in memory that hold posts of this community. */
function queriesOf(communityId: string) {
  const find = <Data>(queryKey: QueryKey) =>
    queryClient.getQueryCache().findAll({ queryKey }) as Query<Data>[];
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

/** The community's posts that screens have loaded lately. */
export function loadedPosts(communityId: string): Announcement[] {
  const { lists, singles } = queriesOf(communityId);
  return [
    ...lists.flatMap(({ state }) => state.data?.pages.flatMap(postsIn) ?? []),
    ...singles.flatMap(({ state }) => state.data ?? []),
  ];
}

async function changeCopy(
  communityId: string,
  change: (copy: FeedCopy | null) => FeedCopy | null,
): Promise<void> {
  const { before, after } = await storedFeed(communityId).change(change);
  queryClient.setQueryData(copyKey(communityId), after);
  const kept = postersOfCopy(after);
  for (const url of postersOfCopy(before))
    if (!kept.has(url)) await forgetMedia(url);
}

/** Removes all that this device has of a community's posts. */
export async function forgetFeed(communityId: string): Promise<void> {
  const posters = postersOf(loadedPosts(communityId));
  const { lists, singles } = queriesOf(communityId);
  // Emptied, not removed: a screen that is open keeps its query, to show the refusal.
  for (const query of [...lists, ...singles])
    query.setState({ data: undefined, dataUpdatedAt: 0 });
  await changeCopy(communityId, () => null);
  await removeStoredPosts(communityId);
  for (const url of posters) await forgetMedia(url);
}

/** Fetches the first page with the highlights, and keeps it for reading with no signal. */
export async function fetchFeed(communityId: string): Promise<FeedCopy> {
  // Read first: if a post lands during the fetch, the copy is taken for old, never for new.
  const { revision = 0 } =
    (await readInbox())?.communities.find(
      (entry) => entry.communityId === communityId,
    ) ?? {};
  try {
    const [page, highlights] = await forSamePerson(
      Promise.all([
        api(listAnnouncements, ofCommunity(communityId)),
        api(getHighlights, ofCommunity(communityId)),
      ]),
    );
    const copy = { ...page, ...highlights, revision, fetchedAt: Date.now() };
    await changeCopy(communityId, () => copy);
    return copy;
  } catch (error) {
    if (isProblem(error, "membersOnly", "notFound"))
      await forgetFeed(communityId);
    throw error;
  }
}

async function keepPosters(communityId: string): Promise<void> {
  const wanted = async () =>
    postersOfCopy(await storedFeed(communityId).read());
  for (const url of await wanted()) {
    await keepOffline(url, "full");
    // The post or the membership may have gone during the download.
    if (!(await wanted()).has(url)) await forgetMedia(url);
  }
}

/** Brings every community's copy and its posters up to the stored inbox. */
export async function refreshCopies(): Promise<void> {
  const { communities = [] } = (await readInbox()) ?? {};
  for (const { communityId, revision } of communities) {
    const copy = await storedFeed(communityId).read();
    const current =
      copy?.revision === revision && Date.now() - copy.fetchedAt < COPY_LIFE_MS;
    if (!current) await fetchFeed(communityId);
  }
  // All the text first: on a weak signal it matters more.
  for (const { communityId } of communities) await keepPosters(communityId);
}

/** Applies this device's own action to every place that holds the community's posts. */
export async function changePosts(
  communityId: string,
  change: (post: Announcement) => Announcement | null,
): Promise<void> {
  const { lists, singles } = queriesOf(communityId);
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
  await changeCopy(communityId, (copy) => copy && mapPosts(copy, change));
}
