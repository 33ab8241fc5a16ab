import type { FetchQueryOptions } from "@tanstack/react-query";
import { watchPresence } from "@/src/platform/presence";
import {
  isNeededAtLaunch,
  mayHaveDatabases,
} from "@/src/platform/sqliteStorage";
import { useOpenSession } from "@/store/currentSession";
import { useSession } from "@/store/session";
import { reportFault } from "../reportFault";
import { openSession, type Session } from "./session";

/** At the first launch after 0.1.0, what was kept offline is still in SQLite. */
async function upgradeIfDue(session: Session): Promise<void> {
  if ((await session.storage.keys()).length === 0 && (await mayHaveDatabases()))
    await (await import("./upgrade")).moveOutOfDatabase(session);
}

/** While the first screen is still loading. That screen shows a failure. */
async function readGarage({ database, queries }: Session): Promise<void> {
  const [{ garageQueries }] = await Promise.all([
    import("../garageQueries"),
    database.open(),
  ]);
  for (const query of Object.values<FetchQueryOptions>(garageQueries))
    void queries.prefetchQuery(query);
}

function open(userId: string | undefined, prepare?: typeof upgradeIfDue): void {
  const onDatabaseOpen = () => useOpenSession.setState({ databaseOpen: true });
  useOpenSession.setState({
    session: userId ? openSession(userId, { onDatabaseOpen, prepare }) : null,
    databaseOpen: false,
  });
}

/** Keeps a session open for whoever is signed in, for the life of the app. */
export function watchSession(): void {
  watchPresence();
  open(useSession.getState().user?.id, upgradeIfDue);
  const { session: atLaunch } = useOpenSession.getState();
  if (atLaunch && isNeededAtLaunch()) readGarage(atLaunch).catch(() => {});
  useSession.subscribe(({ user, revoked }, before) => {
    const { session } = useOpenSession.getState();
    if (user?.id !== session?.userId) {
      session?.close();
      open(user?.id);
    }
    if (!session) return;
    // Someone who signs in over a lapsed session erases nothing of it.
    if (!user) session.erase().catch(reportFault);
    if (!user || (revoked && !before.revoked))
      import("../account/signOut")
        .then(({ afterSignOut, afterRevocation }) =>
          user ? afterRevocation(session) : afterSignOut(),
        )
        .catch(reportFault);
  });
}
