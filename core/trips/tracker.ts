import type { TripPoint } from "../records";
import { metresBetween, segmentsOf, storedRoute } from "./geometry";

export interface Fix extends TripPoint {
  /** In metres, where the platform gives it. */
  accuracy?: number | null;
}

export interface RoutePoint extends TripPoint {
  startsSegment: boolean;
}

/** All that the next fix needs, so a fix costs the same however long the trip is. */
export interface Tracker {
  startedAt: number;
  /** When the clock last started; null while paused. */
  resumedAt: number | null;
  /** The time recorded before that. */
  earlierMs: number;
  /** The last moment at which it was known to be recording. */
  aliveAt: number;
  distanceM: number;
  movingMs: number;
  /** The newest point of the open segment, and the time of the newest fix that agreed with it. */
  anchor: (TripPoint & { seenAt: number }) | null;
  /** A fix that the next one will confirm or rule out. */
  doubtful: TripPoint | null;
  /** Since when every fix has been too coarse to count. */
  coarseSince?: number;
}

const WORST_ACCURACY_M = 50;
const TOP_SPEED_MS = 250 / 3.6;
const STEP_M = 10;
const STEP_MS = 5000;
/** A receiver at rest wanders by this much, or by its stated accuracy if that is worse. */
const WANDER_M = 5;
const SLOWEST_MS = 0.5;
const FRESH_MS = 10_000;
const SETTLING_MS = 5000;

export const startTracker = (now: number): Tracker => ({
  startedAt: now,
  resumedAt: now,
  earlierMs: 0,
  aliveAt: now,
  distanceM: 0,
  movingMs: 0,
  anchor: null,
  doubtful: null,
});

export const elapsedMs = (
  { earlierMs, resumedAt }: Tracker,
  now: number,
): number =>
  earlierMs + (resumedAt === null ? 0 : Math.max(0, now - resumedAt));

export const pauseTracker = (tracker: Tracker, now: number): Tracker =>
  tracker.resumedAt === null
    ? tracker
    : {
        ...tracker,
        earlierMs: elapsedMs(tracker, now),
        resumedAt: null,
        aliveAt: now,
        anchor: null,
        doubtful: null,
        coarseSince: undefined,
      };

export const resumeTracker = (tracker: Tracker, now: number): Tracker => ({
  ...pauseTracker(tracker, now),
  resumedAt: now,
  aliveAt: now,
});

const isReachable = (from: TripPoint, since: number, to: TripPoint) =>
  to.t > since &&
  metresBetween(from, to) <= (TOP_SPEED_MS * (to.t - since)) / 1000;

/** Takes fixes in order. Answers with the new state and the points that join the route. */
export function track(
  before: Tracker,
  fixes: Fix[],
  now: number,
): { tracker: Tracker; points: RoutePoint[] } {
  const { resumedAt } = before;
  if (resumedAt === null) return { tracker: before, points: [] };
  const tracker = { ...before, aliveAt: now };
  const points: RoutePoint[] = [];

  function add(point: TripPoint, startsSegment: boolean) {
    points.push({ ...point, startsSegment });
    return (tracker.anchor = { ...point, seenAt: point.t });
  }

  for (const { accuracy, ...fix } of fixes) {
    if ((accuracy ?? 0) > WORST_ACCURACY_M) {
      tracker.coarseSince ??= now;
      continue;
    }
    tracker.coarseSince = undefined;
    const point = {
      lat: Number(fix.lat.toFixed(6)),
      lng: Number(fix.lng.toFixed(6)),
      t: Math.round(fix.t),
    };
    const { doubtful } = tracker;
    let { anchor } = tracker;
    if (anchor && point.t <= anchor.seenAt) continue;
    tracker.doubtful = null;

    if (!anchor) {
      // A phone's first fix may be where it was an hour ago. A run of old ones is only a wrong clock.
      const fresh =
        point.t > resumedAt - FRESH_MS ||
        (doubtful && point.t - doubtful.t < FRESH_MS);
      if (fresh) add(point, true);
      else tracker.doubtful = point;
      continue;
    }
    if (!isReachable(anchor, anchor.seenAt, point)) {
      if (!doubtful || !isReachable(doubtful, doubtful.t, point)) {
        tracker.doubtful = point;
        continue;
      }
      anchor = add(doubtful, true);
    }

    const metres = metresBetween(anchor, point);
    const ms = point.t - anchor.t;
    if (
      metres >= Math.max(WANDER_M, accuracy ?? 0) &&
      (metres >= STEP_M || ms >= STEP_MS)
    ) {
      tracker.distanceM += metres;
      tracker.movingMs += Math.min(ms, (metres / SLOWEST_MS) * 1000);
      add(point, false);
    } else tracker.anchor = { ...anchor, seenAt: point.t };
  }
  return { tracker, points };
}

/** A receiver's first fixes are often coarse, so it gets a moment to settle. */
export const isTooCoarse = ({ coarseSince }: Tracker, now: number): boolean =>
  coarseSince !== undefined && now - coarseSince >= SETTLING_MS;

export const isTooShort = (tracker: Tracker, now: number): boolean =>
  tracker.distanceM < 100 || elapsedMs(tracker, now) < 60_000;

export const segmentsOfPoints = (points: RoutePoint[]) =>
  segmentsOf({
    points: points.map(({ lat, lng, t }) => ({ lat, lng, t })),
    breaks: points.flatMap(({ startsSegment }, index) =>
      startsSegment ? index : [],
    ),
  });

/** The measured part of a trip's record. */
export function finishTrip(
  running: Tracker,
  recorded: RoutePoint[],
  now: number,
) {
  const tracker = pauseTracker(running, now);
  const durationS = Math.round(tracker.earlierMs / 1000);
  return {
    startedAt: new Date(tracker.startedAt).toISOString(),
    endedAt: new Date(tracker.aliveAt).toISOString(),
    distanceM: Math.round(tracker.distanceM),
    durationS,
    movingS: Math.min(durationS, Math.round(tracker.movingMs / 1000)),
    ...storedRoute(segmentsOfPoints(recorded)),
  };
}

export const averageKmh = ({
  distanceM,
  durationS,
}: {
  distanceM: number;
  durationS: number;
}): number => (durationS > 0 ? (distanceM / durationS) * 3.6 : 0);
