import { and, desc, eq } from "drizzle-orm";
import { localDate } from "@/core/dates";
import type { RecordInput } from "@/core/records";
import { metresLeftOver } from "@/core/sync/derived";
import {
  finishTrip,
  type RoutePoint,
  type Tracker,
} from "@/core/trips/tracker";
import { putRows } from "../bulk";
import { database, transaction, type Database } from "../client";
import { writeRecords } from "../records";
import { odometerReadings, recording, recordingPoints, trips } from "../schema";

export interface Recording {
  id: string;
  vehicleId: string | null;
  startOdometer: number | null;
  tracker: Tracker;
}

const columnsOf = (tracker: Tracker) => ({
  tracker: JSON.stringify(tracker),
  state:
    tracker.resumedAt === null ? ("paused" as const) : ("recording" as const),
});

export async function readRecording(
  db = database(),
): Promise<Recording | null> {
  const [row] = await db.select().from(recording);
  return row ? { ...row, tracker: JSON.parse(row.tracker) } : null;
}

export const readRecordedPoints = (db = database()): Promise<RoutePoint[]> =>
  db.select().from(recordingPoints).orderBy(recordingPoints.seq);

/** There is one recording at a time, so a second tap on Start changes nothing. */
export const beginRecording = (fresh: Recording): Promise<Recording> =>
  transaction(async (tx) => {
    const current = await readRecording(tx);
    if (!current)
      await tx
        .insert(recording)
        .values({ ...fresh, ...columnsOf(fresh.tracker) });
    return current ?? fresh;
  });

type Step = { tracker: Tracker; points?: RoutePoint[] };

/** The state and its points commit together, so a crash never leaves one without the other. */
export const advanceRecording = (step: (tracker: Tracker) => Step) =>
  transaction(async (tx) => {
    const current = await readRecording(tx);
    if (!current) return null;
    const { tracker, points = [] } = step(current.tracker);
    await tx
      .update(recording)
      .set(columnsOf(tracker))
      .where(eq(recording.id, current.id));
    await putRows(tx, recordingPoints, points);
    return { recording: { ...current, tracker }, points };
  });

async function clear(tx: Database): Promise<void> {
  await tx.delete(recording);
  await tx.delete(recordingPoints);
}

export const discardRecording = (): Promise<void> => transaction(clear);

export type TripDetails = Pick<
  RecordInput<"trip">,
  "title" | "vehicleId" | "startOdometer" | "notes" | "photoUrls"
>;

/** A trip that starts from the reading of another goes on from where that one really ended. */
async function carriedOver(
  tx: Database,
  { vehicleId, startOdometer }: TripDetails,
): Promise<number | undefined> {
  if (!vehicleId || startOdometer == null) return undefined;
  const [before] = await tx
    .select({ distanceM: trips.distanceM, carriedM: trips.carriedM })
    .from(odometerReadings)
    .innerJoin(trips, eq(trips.id, odometerReadings.id))
    .where(
      and(
        eq(odometerReadings.vehicleId, vehicleId),
        eq(odometerReadings.km, startOdometer),
      ),
    )
    .orderBy(desc(trips.startedAt))
    .limit(1);
  return before && metresLeftOver(before);
}

export const saveRecording = (
  details: TripDetails,
  now: number,
): Promise<void> =>
  writeRecords(async (tx) => {
    const current = await readRecording(tx);
    if (!current) return [];
    const measured = finishTrip(
      current.tracker,
      await readRecordedPoints(tx),
      now,
    );
    await clear(tx);
    return [
      {
        entity: "trip",
        row: {
          id: current.id,
          ...details,
          ...measured,
          carriedM: await carriedOver(tx, details),
          date: localDate(Date.parse(measured.endedAt)),
        },
      },
    ];
  });
