import { like } from "drizzle-orm";
import type { FeedPage } from "@/core/announcements/board";
import type { Draft } from "@/core/announcements/draft";
import type { Inbox } from "@/core/announcements/schemas";
import { putCache, readCache, removeCacheByPrefix } from "../cache";
import { database, transaction, type Database } from "../client";
import { cache } from "../schema";

/** One JSON value in the device's cache. */
function slot<Value>(key: string) {
  async function read(db?: Database): Promise<Value | null> {
    return JSON.parse((await readCache(key, db)) ?? "null");
  }
  /** Answers with the value before and after. */
  const change = (next: (value: Value | null) => Value | null) =>
    transaction(async (tx) => {
      const before = await read(tx);
      const after = next(before);
      if (after !== before) await putCache(tx, key, JSON.stringify(after));
      return { before, after };
    });
  return {
    read: () => read(),
    change,
    write: (value: Value | null) => change(() => value),
  };
}

/** The first page of a community's feed, as last fetched. */
export interface FeedCopy extends FeedPage {
  revision: number;
  fetchedAt: number;
}

export interface SavedDraft {
  /** The id that the post will have. */
  id: string;
  values: Draft;
}

// All that belongs to one community shares a prefix, and goes together.
const prefixOf = (communityId: string) => `posts/${communityId}/`;

export const storedInbox = slot<Inbox>("inbox");

export const storedFeed = (communityId: string) =>
  slot<FeedCopy>(`${prefixOf(communityId)}board`);

/** The ids of posts that were read here, until the server has been told. */
export const storedReads = (communityId: string) =>
  slot<string[]>(`${prefixOf(communityId)}reads`);

export const storedDraft = (communityId: string, postId = "new") =>
  slot<SavedDraft>(`${prefixOf(communityId)}draft/${postId}`);

export async function storedCommunityIds(): Promise<string[]> {
  const rows = await database()
    .select({ key: cache.key })
    .from(cache)
    .where(like(cache.key, "posts/%"));
  return [...new Set(rows.flatMap(({ key }) => key.split("/")[1] ?? []))];
}

export const removeStoredPosts = (communityId: string): Promise<void> =>
  removeCacheByPrefix(prefixOf(communityId));
