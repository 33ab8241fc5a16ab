import { inArray, like, or } from "drizzle-orm";
import { mapPosts } from "@/core/announcements/feed";
import { DEFAULT_SETTINGS } from "@/core/communities/community";
import { cache, mediaUploads } from "@/src/database/schema";
import { unsentDraft } from "../announcements/drafts";
import { feedQuery } from "../announcements/feeds";
import { inboxQuery } from "../announcements/inbox";
import { unsentReads } from "../announcements/unsentReads";
import { verificationQuery } from "../cards/verificationData";
import { myCommunitiesQuery } from "../communities/mine";
import { queueUpload } from "../media/uploads";
import { keepAnswer, type OfflineQuery } from "../offline/cache";
import { reportFault } from "../reportFault";
import type { Session } from "./session";

const OLD_KEYS = ["query-%", "inbox", "posts/%", "cardTrust:%"];

const NEW_POST_FIELDS = {
  endsAt: null,
  changedAt: null,
  previous: null,
  mailed: null,
};

async function moveValue(session: Session, key: string, text: string) {
  const value = JSON.parse(text);
  if (value === null) return;
  // Dated long ago where 0.1.0 noted no time, so that it replaces nothing newer.
  const keep = (query: OfflineQuery, data: unknown, updatedAt = 1) =>
    keepAnswer(session, query, data, updatedAt);
  const [family, id = "", kind, postId] = key.split(/[/:]/);

  if (key === 'query-["/me/communities",{}]') {
    const { data, dataUpdatedAt } = value.state;
    const items = data.items.map((old: object) => ({
      ...DEFAULT_SETTINGS,
      ...old,
    }));
    await keep(myCommunitiesQuery(session), { ...data, items }, dataUpdatedAt);
  } else if (family === "inbox") await keep(inboxQuery(session), value);
  else if (family === "cardTrust")
    await keep(verificationQuery(session, id), value);
  else if (kind === "board") {
    const { fetchedAt, ...old } = value;
    const page = mapPosts(old, (post) => ({ ...NEW_POST_FIELDS, ...post }));
    const pages = { pages: [page], pageParams: [null] };
    await keep(feedQuery(session, id), pages, fetchedAt);
  } else if (kind === "reads")
    await unsentReads(session, id).update((ids) => [...(ids ?? []), ...value]);
  else if (kind === "draft")
    await unsentDraft(session, id, postId).update((newer) => newer ?? value);
}

/** 0.1.0 kept server data, drafts, unsent reads and the upload queue in SQLite. It is safe to cut this short and run it again. */
export async function moveOutOfDatabase(session: Session): Promise<void> {
  const { db, transaction } = await session.database.open();
  const rows = await db
    .select()
    .from(cache)
    .where(or(...OLD_KEYS.map((pattern) => like(cache.key, pattern))));
  const uploads = await db.select().from(mediaUploads);
  if (rows.length + uploads.length === 0) return;

  for (const { key, value } of rows)
    if (!key.endsWith(":version")) await moveValue(session, key, value);
  for (const { id } of uploads) await queueUpload(session, id);
  await transaction(async (tx) => {
    const moved = rows.map(({ key }) => key);
    await tx.delete(cache).where(inArray(cache.key, moved));
    await tx.delete(mediaUploads);
  });
}

/** For a database that could not be opened at the first launch, or whose owner signs in later. */
export function start(session: Session): void {
  moveOutOfDatabase(session).catch(reportFault);
}
