import { queryOptions } from "@tanstack/react-query";
import { getVerificationData } from "@/core/cards/routes";
import type { SyncedVerificationData, SavedCards } from "@/core/cards/schemas";
import { currentSession } from "@/store/currentSession";
import { useSavedCardsStore } from "@/store/savedCards";
import { keptOffline } from "../offline/cache";
import type { Session } from "../session/session";

const keyOf = (communityId: string) => ["verificationData", communityId];

const loaded = ({ queries }: Session, communityId: string) =>
  queries.getQueryData<SyncedVerificationData | null>(keyOf(communityId));

/**
 * A community's keys and revocations. They are downloaded only when the saved cards name another
 * version. Null where this person may check no cards.
 */
export const verificationQuery = (session: Session, id: string) =>
  queryOptions({
    queryKey: keyOf(id),
    async queryFn(): Promise<SyncedVerificationData | null> {
      const version = useSavedCardsStore.getState().wallet?.checkable[id];
      if (!version) return null;
      const known = loaded(session, id);
      return known?.version === version
        ? known
        : session.api(getVerificationData, { params: { id } });
    },
    ...keptOffline({ communityId: id, large: true }),
  });

/** The lists are as fresh as the last contact that found them unchanged. */
export function freshened(
  id: string,
  data: SyncedVerificationData | null | undefined,
  saved: SavedCards | null,
): SyncedVerificationData | null {
  if (!data) return null;
  return saved?.checkable[id] === data.version && saved.updatedAt > data.asOf
    ? { ...data, asOf: saved.updatedAt }
    : data;
}

/** What `verificationQuery` has loaded. */
export const currentVerificationData = (
  id: string,
): SyncedVerificationData | null =>
  freshened(
    id,
    loaded(currentSession(), id),
    useSavedCardsStore.getState().wallet,
  );
