import { existsSync, readdirSync } from "node:fs";
import { constants, getPriority, setPriority } from "node:os";
import { runTask, type TaskRequest } from "./tasks";

// On one core, the server's requests go first. Linux keeps a priority for each thread.
const THREADS = "/proc/self/task";
const priority = Math.max(
  getPriority(),
  constants.priority.PRIORITY_BELOW_NORMAL,
);
for (const id of existsSync(THREADS) ? readdirSync(THREADS) : [0])
  setPriority(Number(id), priority);

export type WorkerAnswer = Awaited<ReturnType<typeof answer>>;

export default async function answer(request: TaskRequest) {
  return { result: await runTask(request), rss: process.memoryUsage.rss() };
}
