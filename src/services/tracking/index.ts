import { Problem } from "@/core/problems";
import { countPoints, thin, type Segments } from "@/core/trips/geometry";
import {
  pauseTracker,
  resumeTracker,
  segmentsOfPoints,
  startTracker,
  track,
  type Fix,
  type RoutePoint,
  type Tracker,
} from "@/core/trips/tracker";
import * as stored from "@/src/database/queries/recording";
import { t } from "@/src/i18n";
import { locator } from "@/src/platform/location";
import { newId } from "@/src/platform/random";
import { useRecorder } from "@/store/recorder";
import { useSession } from "@/store/session";
import type { Session } from "../session/session";

/** The live line stays under twice this, so drawing it costs the same all trip long. */
const LINE_POINTS = 250;

/** Whether this run of the app turned location on. If not, a running recording was cut short. */
let locating = false;

function extend(line: Segments, points: RoutePoint[]): Segments {
  if (points.length === 0) return line;
  const longer = line.map((segment) => [...segment]);
  for (const point of points) {
    if (point.startsSegment || longer.length === 0) longer.push([point]);
    else longer.at(-1)?.push(point);
  }
  return countPoints(longer) > 2 * LINE_POINTS
    ? thin(longer, LINE_POINTS)
    : longer;
}

async function change(next: (tracker: Tracker) => Tracker): Promise<void> {
  const changed = await stored.advanceRecording((tracker) => ({
    tracker: next(tracker),
  }));
  useRecorder.setState({ recording: changed?.recording ?? null });
}

function stopLocating(): Promise<void> {
  locating = false;
  return locator.stop();
}

/** Fixes that wait for the database. They share one commit, so a slow disk builds no backlog. */
let waiting: { fixes: Fix[]; done: Promise<void> } | undefined;

async function store(fixes: Fix[]): Promise<void> {
  const close = () => {
    if (waiting?.fixes === fixes) waiting = undefined;
  };
  try {
    const step = await stored.advanceRecording((tracker) => {
      close();
      return track(tracker, fixes, Date.now());
    });
    if (!step) return await stopLocating();
    useRecorder.setState(({ line }) => ({
      recording: step.recording,
      line: extend(line, step.points),
      error: undefined,
    }));
  } catch (error) {
    useRecorder.setState({ error });
  } finally {
    close();
  }
}

export function receiveFixes(arrived: Fix[]): Promise<void> {
  if (!useSession.getState().user) return stopLocating();
  if (waiting) waiting.fixes.push(...arrived);
  else {
    const fixes = [...arrived];
    waiting = { fixes, done: store(fixes) };
  }
  return waiting.done;
}

export async function pauseTrip(): Promise<void> {
  await change((tracker) => pauseTracker(tracker, Date.now()));
  await stopLocating();
}

export async function resumeTrip(): Promise<void> {
  locating = true;
  await change((tracker) => resumeTracker(tracker, Date.now()));
  try {
    await locator.start({
      title: t("trips.recording"),
      body: t("trips.noticeBody"),
    });
  } catch (cause) {
    await pauseTrip();
    throw new Problem("locationOff", {}, { cause });
  }
}

export async function startTrip(vehicle?: {
  id: string;
  currentOdometer: number;
}): Promise<void> {
  await stored.beginRecording({
    id: newId(),
    vehicleId: vehicle?.id ?? null,
    startOdometer: vehicle?.currentOdometer ?? null,
    tracker: startTracker(Date.now()),
  });
  await resumeTrip();
}

async function finish(writing: Promise<void>): Promise<void> {
  await writing;
  useRecorder.setState({ recording: null, line: [] }, true);
  await stopLocating();
}

export const discardTrip = () => finish(stored.discardRecording());

export const saveTrip = (details: stored.TripDetails) =>
  finish(stored.saveRecording(details, Date.now()));

/** Reads the unfinished trip, if any. One that a crash cut short is paused where it stopped. */
export async function restoreTrip(): Promise<void> {
  try {
    if (!(await stored.readRecording()))
      return useRecorder.setState({ recording: null, line: [] }, true);
    if (!locating) await locator.stop();
    const line = thin(
      segmentsOfPoints(await stored.readRecordedPoints()),
      LINE_POINTS,
    );
    await change((tracker) =>
      locating ? tracker : pauseTracker(tracker, tracker.aliveAt),
    );
    useRecorder.setState({ line, error: undefined });
  } catch (error) {
    useRecorder.setState({ error });
  }
}

function forgetTrip(): void {
  useRecorder.setState({ line: [] }, true);
  void stopLocating();
}

export function start(session: Session): void {
  void restoreTrip();
  // Not when the service stops: Android takes the screens down when the app is swiped away, and the trip goes on then.
  session.signal.addEventListener("abort", forgetTrip);
}
