import { Cron } from "croner";
import type { FastifyBaseLogger } from "fastify";
import type { Context } from "./context";
import type { Job } from "./feature";

/** Runs every feature's jobs on schedule. What it returns stops them and waits for those under way. */
export function startJobs(
  context: Context,
  log: FastifyBaseLogger,
): () => Promise<void> {
  const running = new Map<Job, Promise<unknown>>();

  function run(job: Job): void {
    if (running.has(job)) return;
    running.set(
      job,
      job
        .run(context)
        .catch((err: unknown) =>
          log.error({ err, job: job.name }, "job failed"),
        )
        .finally(() => running.delete(job)),
    );
  }

  const jobs = context.features.flatMap((feature) => feature.jobs ?? []);
  const schedules = jobs.map((job) => new Cron(job.cron, () => run(job)));
  // A machine that is switched off at a job's hour would otherwise never run it.
  jobs.forEach(run);

  return async () => {
    for (const schedule of schedules) schedule.stop();
    await Promise.all(running.values());
  };
}
