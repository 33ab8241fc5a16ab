import {
  CancelledError,
  hashKey,
  queryOptions,
  skipToken,
} from "@tanstack/react-query";
import { syncParts, type Parts } from "@/core/attendance/parts";
import {
  indexRoster,
  type Roster,
  type RosterIndex,
  type RosterSummary,
} from "@/core/attendance/roster";
import { getRosterChanges } from "@/core/attendance/routes";
import type { RosterMember } from "@/core/attendance/schemas";
import { keepAnswer, keptOffline } from "../offline/cache";
import { serverKey } from "../queryClient";
import { perSession } from "../queue";
import type { Session } from "../session/session";

export interface SavedRoster {
  parts: Parts<RosterMember>;
  /** Null until the first download is complete. */
  summary: RosterSummary | null;
}

const NOT_DOWNLOADED: SavedRoster = { parts: {}, summary: null };

/** The roster that was saved as of `savedAsOf` was still current at `asOf`. */
interface Confirmation {
  savedAsOf: string;
  asOf: string;
}

/** Kept apart, so that a sync that finds no change does not write the whole roster again. */
export const confirmationQuery = (communityId: string) =>
  queryOptions<Confirmation>({
    queryKey: ["rosterConfirmed", communityId],
    queryFn: skipToken,
    ...keptOffline({ communityId, adminOnly: true }),
  });

/** What a download had got when it was cut off, by community. */
const unfinishedDownloads = perSession(
  () => new Map<string, Parts<RosterMember>>(),
);

export function rosterQuery(session: Session, communityId: string) {
  const params = { id: communityId };
  const queryKey = serverKey(getRosterChanges, { params });
  return queryOptions({
    queryKey,
    async queryFn({ signal }): Promise<SavedRoster> {
      const saved = session.queries.getQueryData<SavedRoster>(queryKey);
      // Screens wait for storage, but not for a first download.
      if (!saved) session.queries.setQueryData(queryKey, NOT_DOWNLOADED);

      const unfinished = unfinishedDownloads(session);
      const { parts, asOf, timeZone, acceptsPrinted, cardColor } =
        await syncParts(
          unfinished.get(communityId) ?? saved?.parts ?? {},
          (body) =>
            signal.aborted
              ? Promise.reject(new CancelledError())
              : session.api(getRosterChanges, { params, body }),
          (soFar) => unfinished.set(communityId, soFar),
        );
      unfinished.delete(communityId);

      const summary = { asOf, timeZone, acceptsPrinted, cardColor };
      if (
        parts !== saved?.parts ||
        !saved.summary ||
        hashKey([{ ...saved.summary, asOf }]) !== hashKey([summary])
      ) {
        return { parts, summary };
      }
      const confirmation: Confirmation = {
        savedAsOf: saved.summary.asOf,
        asOf,
      };
      await keepAnswer(session, confirmationQuery(communityId), confirmation);
      return saved;
    },
    ...keptOffline({ communityId, adminOnly: true, large: true }),
  });
}

const indexes = new WeakMap<Parts<RosterMember>, RosterIndex>();

export function toRoster(
  saved: SavedRoster | undefined,
  confirmation: Confirmation | undefined,
): Roster | undefined {
  if (!saved?.summary) return undefined;
  const { parts, summary } = saved;
  const index = indexes.get(parts) ?? indexRoster(parts);
  indexes.set(parts, index);
  const { asOf } =
    confirmation?.savedAsOf === summary.asOf ? confirmation : summary;
  return { ...summary, ...index, asOf };
}

/** What `rosterQuery` has loaded. Undefined on a member's phone. */
export const loadedRoster = (
  session: Session,
  communityId: string,
): Roster | undefined =>
  toRoster(
    session.queries.getQueryData(rosterQuery(session, communityId).queryKey),
    session.queries.getQueryData(confirmationQuery(communityId).queryKey),
  );
