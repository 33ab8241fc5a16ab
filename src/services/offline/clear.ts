import type { Query } from "@tanstack/react-query";
import { useSavedCardsStore } from "@/store/savedCards";
import { forgetMedia } from "../media/files";
import { adminPhotos, fileName, photoStores } from "../media/photoStores";
import type { Session } from "../session/session";
import { offlineOptionsOf } from "./cache";
import { readKey, type Scope } from "./keys";

const picturesIn = (data: unknown) =>
  new Set(JSON.stringify(data).match(/\/media\/[\w-]+/g));

/** Removes stored values, the queries that show them, and the pictures that they name. */
async function clear(
  session: Session,
  keys: string[],
  predicate: (query: Query) => boolean,
): Promise<void> {
  const queries = session.queries.getQueryCache().findAll({ predicate });
  const pictures = picturesIn([
    queries.map(({ state }) => state.data),
    await Promise.allSettled(keys.map((key) => session.storage.get(key))),
  ]);
  // Emptied, not removed: a screen that is open keeps its query, to show the refusal.
  for (const query of queries)
    query.setState({ data: undefined, dataUpdatedAt: 0 });

  const { pinned, seen } = photoStores(session);
  const files = [...(await pinned.list()), ...(await seen.list())];
  const onDevice = new Set(files.map(({ name }) => name));
  const onCards = picturesIn(useSavedCardsStore.getState());
  for (const url of pictures) {
    const names = [fileName(url, "full"), fileName(url, "thumb")];
    if (!onCards.has(url) && names.some((name) => onDevice.has(name)))
      await forgetMedia(session, url);
  }
  for (const { communityId, adminOnly } of keys.map(readKey))
    if (communityId && adminOnly)
      await adminPhotos(session, communityId).clear();
  // Last, so that a run that is cut short is made again.
  await session.storage.remove(keys);
}

/** The scope of a query, also of one that is only in memory. */
function scopeOf(query: Query): Scope {
  const [path, input] = query.queryKey as [
    string,
    { params?: { id: string } }?,
  ];
  const data = query.state.data as Scope | null | undefined;
  return (
    offlineOptionsOf(query) ?? {
      communityId: path.startsWith("/communities/:id/")
        ? input?.params?.id
        : data?.communityId,
    }
  );
}

/** Clears the data and the unsent work of each scope among `keys` that the person has lost. */
export async function clearLost(
  session: Session,
  keys: string[],
  isLost: (communityId: string, adminOnly?: boolean) => boolean,
): Promise<void> {
  const lost = keys.filter((key) => {
    const { communityId, adminOnly } = readKey(key);
    return communityId && isLost(communityId, adminOnly);
  });
  if (lost.length === 0) return;
  const communities = new Set(lost.map((key) => readKey(key).communityId));
  // The Stories feed mixes in those that are for members only.
  const stories = keys.filter((key) => key.includes("_stories_"));
  await clear(session, [...lost, ...stories], (query) => {
    const { communityId = "", adminOnly } = scopeOf(query);
    return communities.has(communityId) && isLost(communityId, adminOnly);
  });
  void session.queries.resetQueries({ queryKey: ["/stories"] });
}

/** Clears all that came from the server. Unsent work stays. */
export async function clearCache(session: Session): Promise<void> {
  const keys = await session.storage.keys();
  await clear(
    session,
    keys.filter((key) => readKey(key).kind !== "unsent"),
    (query) => offlineOptionsOf(query) !== undefined,
  );
}
