import { constants, getPriority, setPriority } from "node:os";
import { runTask, type TaskRequest } from "./tasks";

// On one core, the server's requests go first.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

export type WorkerAnswer = Awaited<ReturnType<typeof answer>>;

export default async function answer(request: TaskRequest) {
  return { result: await runTask(request), rss: process.memoryUsage.rss() };
}
