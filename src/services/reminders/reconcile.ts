import { reconcile } from "@/core/notifications";
import { notifier } from "@/src/platform/notifier";
import { oneAtATime } from "../queue";

/** Brings the scheduled notifications in line with the planners. */
export const reconcileReminders = oneAtATime(async (session): Promise<void> => {
  if ((await notifier.access()) !== "granted") return;
  // Loaded only now, since the garage's planner needs the database.
  const { planners } = await import("./planners");
  await session.restored;
  const now = Date.now();
  const plans = await Promise.all(planners.map((plan) => plan(session, now)));
  const { cancel, schedule } = reconcile(
    await notifier.scheduled(),
    plans.flat(),
    now,
  );
  for (const id of cancel) await notifier.cancel(id);
  for (const { id, at, title, body, path } of schedule)
    if (!session.signal.aborted)
      await notifier.schedule(id, at, title, body, path);
});
