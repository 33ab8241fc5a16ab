import PQueue from "p-queue";
import { MEGABYTE } from "@/core/media/limits";
import { Problem } from "@/core/problems";
import { createMemoryBudget } from "./memoryBudget";
import {
  runTask,
  type TaskInput,
  type TaskName,
  type TaskOutput,
  type TaskRunner,
} from "./tasks";

export const WORK_LIMITS = {
  taskMs: 30_000,
  /** A task counts as this much at least, which also limits how many can wait. */
  smallestTaskBytes: MEGABYTE / 4,
};

export type WorkQueue = ReturnType<typeof createWorkQueue>;

/** Of the file that is a task's input, or one of its fields. */
const fileBytes = (input: unknown): number =>
  (ArrayBuffer.isView(input) ? [input] : Object.values(input ?? {}))
    .filter((value) => ArrayBuffer.isView(value))
    .reduce((sum, file) => sum + file.byteLength, 0);

/** One task at a time, so that their memory never adds up. */
function createLane(runner: Pick<TaskRunner, "run">, taskMs: number) {
  const queue = new PQueue({ concurrency: 1 });
  const budget = createMemoryBudget();

  async function run<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    userId: string,
  ): Promise<TaskOutput<Name>> {
    // Whoever has the least waiting goes first, so one account cannot hold up the rest.
    const priority = -budget.heldBy(userId);
    const release = budget.hold(
      userId,
      Math.max(fileBytes(input), WORK_LIMITS.smallestTaskBytes),
    );
    const result = await queue
      .add(() => runner.run({ name, input }, AbortSignal.timeout(taskMs)), {
        priority,
      })
      .finally(release);
    if ("code" in result) throw new Problem(result.code, result.params);
    return result.output as TaskOutput<Name>;
  }
  return { run, queue };
}

export function createWorkQueue(
  createRunner: () => TaskRunner,
  taskMs = WORK_LIMITS.taskMs,
) {
  const runner = createRunner();
  const heavy = createLane(runner, taskMs);

  return {
    /** Input and output are copied between processes, where a `Buffer` becomes a `Uint8Array`. */
    run: heavy.run,
    /** For a brief task whose library has threads of its own. It stays in this process, and never waits for an import. */
    runLight: createLane({ run: runTask }, taskMs).run,
    /** For a job that takes minutes: it gets a process of its own, and no time limit. */
    async runApart<Name extends TaskName>(
      name: Name,
      input: TaskInput<Name>,
    ): Promise<void> {
      const own = createRunner();
      await own.run({ name, input }).finally(own.close);
    },
    async close(): Promise<void> {
      heavy.queue.clear();
      await runner.close();
    },
  };
}
