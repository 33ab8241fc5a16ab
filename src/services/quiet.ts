import { localKey, queryClient } from "./queryClient";
import { useSyncStatus } from "./sync/status";

const PAUSE_MS = 50;
/** Several in a row, since an answer is drawn only after it has arrived. */
const CALM_PAUSES = 3;
const MOST_PAUSES = 20;

function isScreenWaiting(): boolean {
  const { progress, failure } = useSyncStatus.getState();
  const firstPageIsDue = progress === 0 && !failure;
  return (
    firstPageIsDue || queryClient.isFetching({ queryKey: localKey([]) }) > 0
  );
}

/** Resolves once no screen is waiting for its records, or after a second. */
export async function whenQuiet(): Promise<void> {
  for (
    let pauses = 0, calm = 0;
    pauses < MOST_PAUSES && calm < CALM_PAUSES;
    pauses++
  ) {
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    calm = isScreenWaiting() ? 0 : calm + 1;
  }
}

let lastTurn = Promise.resolve();

/** For work that can wait. Callers get a quiet moment each, in the order in which they asked. */
export const whenSettled = (): Promise<void> =>
  (lastTurn = lastTurn.then(whenQuiet));
