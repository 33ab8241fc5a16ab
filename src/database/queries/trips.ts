import { and, desc, eq, sql } from "drizzle-orm";
import { database } from "../client";
import { trips } from "../schema";

export type TripRow = typeof trips.$inferSelect;

/** Newest first, without their points. */
export const readTrips = (
  vehicleId: string | undefined,
  after: TripRow | null,
  limit: number,
): Promise<TripRow[]> =>
  database()
    .select()
    .from(trips)
    .where(
      and(
        vehicleId ? eq(trips.vehicleId, vehicleId) : undefined,
        after
          ? sql`(${trips.startedAt}, ${trips.id}) < (${after.startedAt}, ${after.id})`
          : undefined,
      ),
    )
    .orderBy(desc(trips.startedAt), desc(trips.id))
    .limit(limit);
