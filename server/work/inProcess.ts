import { runTask, type TaskRunner } from "./tasks";

/** For the demo and tests, which run from source. It copies values as the worker process does. */
export const inProcess: TaskRunner = {
  run: async (request) =>
    structuredClone(await runTask(structuredClone(request))),
  close: async () => {},
};
