import { reconcile } from "@/core/notifications";
import { notifier } from "@/src/platform/notifier";
import { planners } from "./planners";

let last: Promise<unknown> = Promise.resolve();
let waiting: Promise<void> | undefined;

function inTurn(work: () => Promise<void>): Promise<void> {
  const turn = last.then(work);
  last = turn.catch(() => {});
  return turn;
}

async function applyPlan() {
  waiting = undefined;
  if ((await notifier.access()) !== "granted") return;
  const now = Date.now();
  const plans = await Promise.all(planners.map((plan) => plan(now)));
  const { cancel, schedule } = reconcile(
    await notifier.scheduled(),
    plans.flat(),
    now,
  );
  for (const id of cancel) await notifier.cancel(id);
  for (const { id, at, title, body, path } of schedule)
    await notifier.schedule(id, at, title, body, path);
}

/** Brings the scheduled notifications in line with the planners. Calls made during a run share the next. */
export const reconcileReminders = (): Promise<void> =>
  (waiting ??= inTurn(applyPlan));

/** For sign-out: the next person on this phone sees nothing of the last. */
export const clearReminders = (): Promise<void> =>
  inTurn(() => notifier.clear());
