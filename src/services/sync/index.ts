import { isProblem, Problem } from "@/core/problems";
import { onRecordsChanged } from "@/src/database/changes";
import { countOutbox } from "@/src/database/outbox";
import { useSyncStatus } from "@/store/syncStatus";
import { noteServerTime } from "../clock";
import { jobQuery, keepFresh } from "../keepFresh";
import { invalidate } from "../queryClient";
import { oneAtATime } from "../queue";
import { reportFault } from "../reportFault";
import type { Session } from "../session/session";
import { syncRound, type SyncDeps } from "./round";

const JOB = "sync";
/** How often a device with a dead socket looks for changes. */
const POLL_MS = 300_000;
const SHORTEST_TIMEOUT_MS = 20_000;
const LONGEST_TIMEOUT_MS = 640_000;

let timeoutMs = SHORTEST_TIMEOUT_MS;

/** A long trip on a slow line needs more time at each try, or it would never pass. */
const withGrowingTimeout =
  ({ api }: Session): SyncDeps["call"] =>
  async (route, input) => {
    const started = Date.now();
    try {
      return await api(route, input, { timeoutMs });
    } catch (error) {
      if (Date.now() - started > timeoutMs * 0.9)
        timeoutMs = Math.min(timeoutMs * 2, LONGEST_TIMEOUT_MS);
      throw error;
    }
  };

const countsOf = async ({ database }: Session) =>
  countOutbox((await database.open()).db);

async function recount(session: Session): Promise<void> {
  const { sendable, rejected } = await countsOf(session);
  useSyncStatus.setState({ waiting: sendable, rejected });
}

/** Resolves after a round that began after this call, whether or not that reached the server. */
export const flush = oneAtATime(async (session) => {
  try {
    await syncRound({
      connection: await session.database.open(),
      call: withGrowingTimeout(session),
      noteServerTime,
      onProgress: (done) =>
        useSyncStatus.setState({ progress: done < 1 ? done : undefined }),
    });
    timeoutMs = SHORTEST_TIMEOUT_MS;
    useSyncStatus.setState(({ finished }) => ({
      failure: undefined,
      finished: finished + 1,
    }));
  } catch (error) {
    if (session.signal.aborted) return;
    reportFault(error);
    useSyncStatus.setState({
      failure: isProblem(error) ? error.code : "unexpected",
    });
  }
  await recount(session).catch(reportFault);
});

/** Changes that exist only on this device, rejected ones included. */
export const countPending = async (session: Session): Promise<number> =>
  (await countsOf(session)).all;

export function start(session: Session): () => void {
  const job = jobQuery(JOB, async () => {
    await flush(session);
    const { failure } = useSyncStatus.getState();
    if (failure) throw new Problem(failure);
  });
  const stops = [
    keepFresh(session, job, { everyMs: POLL_MS }),
    onRecordsChanged((_, origin) => {
      if (origin === "local")
        recount(session).then(() => invalidate(session, JOB), reportFault);
    }),
    () => useSyncStatus.setState(useSyncStatus.getInitialState(), true),
  ];
  recount(session).catch(reportFault);
  return () => stops.forEach((stop) => stop());
}
