import Tinypool from "tinypool";
import { MEGABYTE } from "@/core/media/limits";
import { Problem } from "@/core/problems";
import type { TaskName, TaskRunner } from "./tasks";
import type { WorkerAnswer } from "./worker";

const HEAP_MB = 140;
const REPLACE_OVER_MB = 140;
const KEEP_UNDER_MB = 230;
const IDLE_MS = 300_000;

/**
 * Runs tasks in a child process that starts when it is needed and ends when it is idle. Unlike a
 * thread, it can be stopped in the middle of a native library, and gives all its memory back.
 * The build puts the worker beside the program.
 */
export function createWorkerProcess(
  worker = new URL("worker.mjs", import.meta.url),
): TaskRunner {
  const pool = new Tinypool({
    filename: worker.href,
    runtime: "child_process",
    serialization: "advanced",
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    execArgv: [`--max-old-space-size=${HEAP_MB}`, "--max-semi-space-size=8"],
    // Otherwise glibc keeps what each of sharp's threads has freed.
    env: { MALLOC_ARENA_MAX: "1" },
  });
  // A worker that dies while idle is replaced at the next task. Unheard, this would end the server.
  pool.on("error", () => {});

  let grownBy: TaskName | undefined;

  return {
    async run(request, signal) {
      // A task reuses what its own kind left behind, but a workbook's heap would add to a picture's memory.
      if (grownBy && grownBy !== request.name) await pool.recycleWorkers();
      const { result, rss }: WorkerAnswer = await pool
        .run(request, { signal })
        .catch((cause: Error) => {
          const outOfMemory = cause.message === "Worker exited unexpectedly";
          throw signal?.aborted || outOfMemory
            ? new Problem("tooMuchWork", {}, { cause })
            : Object.assign(new Error(), cause);
        });
      grownBy = rss > REPLACE_OVER_MB * MEGABYTE ? request.name : undefined;
      if (rss > KEEP_UNDER_MB * MEGABYTE) await pool.recycleWorkers();
      return result;
    },
    close: () => pool.destroy(),
  };
}
