import { QueryObserver } from "@tanstack/react-query";
import { isProblem, Problem } from "@/core/problems";
import { onRecordsChanged } from "@/src/database/changes";
import { connection, database } from "@/src/database/client";
import { countOutbox } from "@/src/database/outbox";
import { useSession } from "@/store/session";
import { api } from "../api/client";
import { noteServerTime } from "../clock";
import { useDevice } from "../device";
import { queryClient } from "../queryClient";
import { whenQuiet } from "../quiet";
import { onRealtime } from "../realtime/listeners";
import { syncRound, type SyncDeps } from "./round";
import { useSyncStatus, type SyncStatus } from "./status";

const FIRST_RETRY_MS = 1000;
/** Also how often a device with a dead socket looks for changes. */
const LONGEST_WAIT_MS = 300_000;
const SHORTEST_TIMEOUT_MS = 20_000;
const LONGEST_TIMEOUT_MS = 640_000;

let failures = 0;
let timeoutMs = SHORTEST_TIMEOUT_MS;

/** Calls as the owner of the records only, even if another signs in during the round. */
const callAs =
  (userId: string): SyncDeps["call"] =>
  async (route, input) => {
    if (useSession.getState().user?.id !== userId)
      throw new Problem("unauthorized");
    const started = Date.now();
    try {
      return await api(route, input, { timeoutMs });
    } catch (error) {
      // A long trip on a slow line needs more time at each try, or it would never pass.
      if (Date.now() - started > timeoutMs * 0.9)
        timeoutMs = Math.min(timeoutMs * 2, LONGEST_TIMEOUT_MS);
      throw error;
    }
  };

async function recount(userId = useDevice.getState().openFor): Promise<void> {
  const isOpen = () => userId && useDevice.getState().openFor === userId;
  if (!isOpen()) return;
  const { sendable, rejected } = await countOutbox(database());
  if (isOpen()) useSyncStatus.setState({ waiting: sendable, rejected });
}

async function runRound(): Promise<void> {
  const userId = useDevice.getState().openFor;
  if (!userId) return;
  const report = (status: Partial<SyncStatus>) => {
    if (useDevice.getState().openFor === userId) useSyncStatus.setState(status);
  };
  try {
    await syncRound({
      connection: connection(),
      call: callAs(userId),
      noteServerTime,
      onProgress: (done) => report({ progress: done < 1 ? done : undefined }),
    });
    failures = 0;
    timeoutMs = SHORTEST_TIMEOUT_MS;
    report({
      failure: undefined,
      finished: useSyncStatus.getState().finished + 1,
    });
  } catch (error) {
    failures++;
    if (!isProblem(error)) console.warn(error);
    report({ failure: isProblem(error) ? error.code : "unexpected" });
  }
  await recount(userId).catch(console.warn);
}

let running = Promise.resolve();
let upcoming: Promise<void> | undefined;

/** Resolves after a round that began after this call, whether or not that reached the server. */
export function flush(): Promise<void> {
  return (upcoming ??= running.then(() => {
    upcoming = undefined;
    return (running = runRound());
  }));
}

/** Changes that exist only on this device, rejected ones included. */
export const countPending = async (): Promise<number> =>
  (await countOutbox(database())).all;

/** Doubles with each failure, and is spread so that devices do not return to a server together. */
const nextWait = () =>
  failures === 0
    ? LONGEST_WAIT_MS
    : Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_WAIT_MS) *
      (0.5 + Math.random() / 2);

export function start(): () => void {
  failures = 0;
  const schedule = new QueryObserver(queryClient, {
    queryKey: ["sync"],
    queryFn: () => flush().then(() => null),
    // Without data, a refetch would join the round under way, which may have pulled already.
    initialData: null,
    gcTime: 0,
    refetchOnMount: "always",
    refetchOnWindowFocus: "always",
    refetchOnReconnect: "always",
    refetchInterval: nextWait,
  });
  const syncNow = () => void schedule.refetch();
  const stops = [
    schedule.subscribe(() => {}),
    onRecordsChanged((_, origin) => {
      if (origin !== "local") return;
      // The screen's reads of what was saved go first in the database's queue.
      void whenQuiet().then(() => {
        recount().catch(console.warn);
        syncNow();
      });
    }),
    onRealtime(({ type }) => {
      if (type === "sync.changed" || type === "connected") syncNow();
    }),
    () => useSyncStatus.setState(useSyncStatus.getInitialState(), true),
  ];
  recount().catch(console.warn);
  return () => stops.forEach((stop) => stop());
}
