import { spreadMs } from "@/core/realtime/events";
import { POST_PATHS, refreshCopies } from "../announcements/feeds";
import { refreshInbox } from "../announcements/inbox";
import { followPosts } from "../announcements/live";
import { knownCommunities } from "../communities/mine";
import { CLUB_PATHS } from "../communities/paths";
import { invalidate } from "../queryClient";
import { reportFault } from "../reportFault";
import type { Session } from "../session/session";
import type { RealtimeSignal } from "./socket";

/** It gets the signals that asked for it since it last ran. */
type Fetch = (session: Session, signals: RealtimeSignal[]) => Promise<void>;

const refetch =
  (...prefixes: string[]): Fetch =>
  (session) =>
    invalidate(session, ...prefixes);

const JOBS = {
  inbox: (session) => refreshInbox(session),
  /** The copies kept for reading offline. They go by the inbox, so it comes first. */
  copies: (session) => refreshInbox(session).then(() => refreshCopies(session)),
  savedFeeds: refreshCopies,
  changedPosts: followPosts,
  posts: refetch(...POST_PATHS),
  checkIns: refetch("/announcements/:id/check-ins"),
  communities: refetch(...CLUB_PATHS, "/announcements"),
  cards: refetch("/cards"),
  stories: refetch("/stories"),
  profile: refetch("profile"),
  sync: refetch("sync"),
} satisfies Record<string, Fetch>;
type Job = keyof typeof JOBS;

// Each job waits a random time up to its limit. An event for a whole club is thereby not answered
// by all its phones in the same instant, and a burst of events costs one fetch.
const OWN_MS = 100;
const ON_SCREEN_MS = 1_500;
const UNSEEN_MS = 15_000;

/** These may find that a saved feed is old or lacks a poster. Nobody is waiting for that. */
const BEFORE_SAVED_FEEDS: Job[] = ["inbox", "changedPosts"];

const POST_CHANGED = { changedPosts: ON_SCREEN_MS };
const ACCESS_CHANGED = {
  communities: OWN_MS,
  cards: OWN_MS,
  copies: OWN_MS,
  stories: OWN_MS,
  // Joining gives an account with no name its name.
  profile: OWN_MS,
};

const PLAN: Record<RealtimeSignal["type"], Partial<Record<Job, number>>> = {
  // Connections are spread out already.
  connected: { ...ACCESS_CHANGED, sync: 0 },
  "membership.updated": ACCESS_CHANGED,
  "community.updated": {
    communities: ON_SCREEN_MS,
    cards: ON_SCREEN_MS,
    inbox: ON_SCREEN_MS,
  },
  "announcement.created": POST_CHANGED,
  "announcement.updated": POST_CHANGED,
  "announcement.deleted": POST_CHANGED,
  "announcement.answered": { posts: ON_SCREEN_MS, inbox: ON_SCREEN_MS },
  "announcement.read": { inbox: OWN_MS },
  "story.created": { stories: ON_SCREEN_MS },
  "account.updated": { profile: OWN_MS, cards: OWN_MS },
  "checkIns.changed": { checkIns: ON_SCREEN_MS },
  "sync.changed": { sync: 0 },
};

const TO_EVERY_MEMBER =
  /^(community\.|announcement\.(created|updated|deleted))/;

function spreadOf(session: Session, signal: RealtimeSignal): number {
  if (!("communityId" in signal) || !TO_EVERY_MEMBER.test(signal.type))
    return 0;
  const community = knownCommunities(session).find(
    ({ id }) => id === signal.communityId,
  );
  return spreadMs(community?.memberCount ?? 0);
}

/** Turns what the socket says into fetches. */
export function createRefresher(session: Session) {
  const waiting = new Map<
    Job,
    {
      signals: RealtimeSignal[];
      dueAt: number;
      timer: ReturnType<typeof setTimeout>;
    }
  >();
  let stopped = false;

  function schedule(job: Job, limitMs: number, signal?: RealtimeSignal): void {
    const earlier = waiting.get(job);
    const signals = earlier?.signals ?? [];
    if (signal) signals.push(signal);
    if (earlier && earlier.dueAt <= Date.now() + limitMs) return;
    clearTimeout(earlier?.timer);
    const delay = Math.random() * limitMs;
    const timer = setTimeout(() => {
      waiting.delete(job);
      const fetch: Fetch = JOBS[job];
      fetch(session, signals)
        .then(() => {
          if (BEFORE_SAVED_FEEDS.includes(job) && !stopped)
            schedule("savedFeeds", UNSEEN_MS);
        })
        .catch(reportFault);
    }, delay);
    waiting.set(job, { signals, dueAt: Date.now() + delay, timer });
  }

  return {
    handle(signal: RealtimeSignal): void {
      // A newer server may send events that this app does not know.
      for (const [job, limitMs] of Object.entries(PLAN[signal.type] ?? {}))
        schedule(
          job as Job,
          Math.max(limitMs, spreadOf(session, signal)),
          signal,
        );
    },
    /** For when there may be no socket to say `connected`. */
    pull: () => schedule("copies", ON_SCREEN_MS),
    stop(): void {
      stopped = true;
      waiting.forEach(({ timer }) => clearTimeout(timer));
    },
  };
}
