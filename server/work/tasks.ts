import { Problem, type ProblemCode, type ProblemParams } from "@/core/problems";

/** Each is a function of one plain value that returns another. They load when first asked for. */
const tasks = {
  printCards: async () =>
    (await import("../cards/print/sheets")).drawCardSheets,
  backUp: async () => (await import("../operations/backup")).backUp,
  planRoster: async () => (await import("../roster/planTask")).planRoster,
  snapshotTrip: async () => (await import("../stories/snapshot")).snapshotTrip,
  preparePicture: async () =>
    (await import("../media/pictures")).preparePicture,
};

export type TaskName = keyof typeof tasks;
type TaskOf<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;
export type TaskInput<Name extends TaskName> = Parameters<TaskOf<Name>>[0];
export type TaskOutput<Name extends TaskName> = Awaited<
  ReturnType<TaskOf<Name>>
>;

export interface TaskRequest {
  name: TaskName;
  input: unknown;
}

/** An error loses its class on the way between processes, so a refusal travels as a value. */
export type TaskResult =
  { output: unknown } | { code: ProblemCode; params: ProblemParams };

export async function runTask({
  name,
  input,
}: TaskRequest): Promise<TaskResult> {
  const task = (await tasks[name]()) as (input: unknown) => unknown;
  try {
    return { output: await task(input) };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return { code: error.code, params: error.params };
  }
}

export interface TaskRunner {
  run: (request: TaskRequest, signal?: AbortSignal) => Promise<TaskResult>;
  close: () => Promise<void>;
}
