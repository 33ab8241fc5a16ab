import { QueryObserver } from "@tanstack/react-query";
import { isAdmin } from "@/core/communities/status";
import { startService } from "../background";
import { knownCommunities, myCommunitiesQuery } from "../communities/mine";
import type { Session } from "../session/session";

/** Only an admin's device loads this code. */
const startFor = (session: Session, communityId: string) =>
  startService(session, {
    async load() {
      const { syncAsAdmin } = await import("./adminSync");
      return { start: () => syncAsAdmin(session, communityId) };
    },
  });

/** Runs `syncAsAdmin` for each community of which this person is an admin, for as long as they are. */
export function start(session: Session): () => void {
  const running = new Map<string, () => void>();
  function runOnly(ids: string[]) {
    for (const [id, stop] of running) {
      if (ids.includes(id)) continue;
      stop();
      running.delete(id);
    }
    for (const id of ids)
      if (!running.has(id)) running.set(id, startFor(session, id));
  }
  const followRoles = () =>
    runOnly(
      knownCommunities(session).flatMap(({ id, membership }) =>
        isAdmin(membership) ? id : [],
      ),
    );

  const unsubscribe = new QueryObserver(session.queries, {
    ...myCommunitiesQuery(session),
    enabled: false,
  }).subscribe(followRoles);
  followRoles();
  return () => {
    unsubscribe();
    runOnly([]);
  };
}
