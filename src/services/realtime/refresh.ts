import { isProblem } from "@/core/problems";
import { refreshCopies } from "../announcements/feeds";
import { refreshInbox } from "../announcements/inbox";
import { CLUB_PATHS } from "../communities/paths";
import { invalidatePaths } from "../queryClient";
import type { RealtimeSignal } from "./listeners";

const JOBS = {
  inbox: () => refreshInbox(),
  /** The copies kept for reading offline. They go by the inbox, so it comes first. */
  copies: () => refreshInbox().then(refreshCopies),
  posts: () =>
    invalidatePaths("/communities/:id/announcements", "/announcements"),
  communities: () => invalidatePaths(...CLUB_PATHS, "/announcements"),
  stories: () => invalidatePaths("/stories"),
};
type Job = keyof typeof JOBS;

// Each job waits a random time up to its limit. An event for a whole club is thereby not answered
// by all its phones in the same instant, and a burst of events costs one fetch.
const OWN_MS = 100;
const ON_SCREEN_MS = 1_500;
const UNSEEN_MS = 15_000;

const POST_CHANGED = {
  posts: ON_SCREEN_MS,
  inbox: ON_SCREEN_MS,
  copies: UNSEEN_MS,
};
const ACCESS_CHANGED = { communities: OWN_MS, copies: OWN_MS, stories: OWN_MS };

const PLAN: Record<RealtimeSignal["type"], Partial<Record<Job, number>>> = {
  // Connections are spread out already.
  connected: ACCESS_CHANGED,
  "membership.updated": ACCESS_CHANGED,
  "community.updated": { communities: ON_SCREEN_MS, inbox: ON_SCREEN_MS },
  "announcement.created": POST_CHANGED,
  "announcement.updated": POST_CHANGED,
  "announcement.deleted": POST_CHANGED,
  "announcement.answered": { posts: ON_SCREEN_MS, inbox: ON_SCREEN_MS },
  "announcement.read": { inbox: OWN_MS },
  "story.created": { stories: ON_SCREEN_MS },
  "account.updated": {},
  "checkIns.changed": {},
  "sync.changed": {},
};

/** A lost connection is mended by the next one. Anything else is a fault. */
export function reportFault(error: unknown): void {
  if (!isProblem(error)) console.error(error);
}

/** Turns what the socket says into fetches. */
export function createRefresher() {
  const waiting = new Map<
    Job,
    { dueAt: number; timer: ReturnType<typeof setTimeout> }
  >();

  function schedule(job: Job, limitMs: number): void {
    const earlier = waiting.get(job);
    if (earlier && earlier.dueAt <= Date.now() + limitMs) return;
    clearTimeout(earlier?.timer);
    const delay = Math.random() * limitMs;
    const timer = setTimeout(() => {
      waiting.delete(job);
      JOBS[job]().catch(reportFault);
    }, delay);
    waiting.set(job, { dueAt: Date.now() + delay, timer });
  }

  return {
    handle({ type }: RealtimeSignal): void {
      // A newer server may send events that this app does not know.
      for (const [job, limitMs] of Object.entries(PLAN[type] ?? {}))
        schedule(job as Job, limitMs);
    },
    /** For when there may be no socket to say `connected`. */
    pull: () => schedule("copies", ON_SCREEN_MS),
    stop: () => waiting.forEach(({ timer }) => clearTimeout(timer)),
  };
}
