import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

/** Android's shortest. Both systems take it as a floor, and often wait much longer. */
const INTERVAL_MINUTES = 15;

/** Call it at module scope. Returns the way to ask the system to run the task from now on. */
export function definePeriodicTask(
  name: string,
  work: () => Promise<void>,
): () => Promise<void> {
  defineTask(name, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return () => registerTaskAsync(name, { minimumInterval: INTERVAL_MINUTES });
}
