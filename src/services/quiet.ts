import { localKey, queryClient } from "./queryClient";

const PAUSE_MS = 50;
const MOST_PAUSES = 20;

/** Resolves once no screen is waiting for the device database, or after a second. */
export async function whenQuiet(): Promise<void> {
  for (let pauses = 0, calm = 0; pauses < MOST_PAUSES && calm < 2; pauses++) {
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    // Twice in a row, since an answer is drawn only after it has arrived.
    calm = queryClient.isFetching({ queryKey: localKey([]) }) ? 0 : calm + 1;
  }
}
