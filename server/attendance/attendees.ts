import { setImmediate as nextTurn } from "node:timers/promises";
import { sql } from "kysely";
import { ALL_PARTS, type ChangedParts } from "@/core/attendance/parts";
import type { Attendee } from "@/core/attendance/schemas";
import { holderOf } from "@/core/cards/serial";
import type { PostRow } from "../announcements/tables";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";
import { changesOf, inPart } from "./parts";

type Activity = Pick<PostRow, "id" | "communityId">;

const checkedIn = (db: Database, { id }: Activity) =>
  db
    .selectFrom("checkIns")
    .innerJoin("memberships", "memberships.id", "checkIns.membershipId")
    .where("announcementId", "=", id)
    .where("undone", "=", 0);

const saidGoing = (db: Database, { id, communityId }: Activity) =>
  db
    .selectFrom("attendances")
    .innerJoin("memberships", "memberships.userId", "attendances.userId")
    .where("announcementId", "=", id)
    .where("going", "=", 1)
    .where("memberships.communityId", "=", communityId)
    .where(sql`"memberships"."status" || ''`, "=", "active");

const PERSON = [
  "memberships.id as membershipId",
  "memberships.name",
  "memberships.memberNo",
] as const;

const checkInsIn = prepared((db, values: Activity & { part: string }) =>
  checkedIn(db, values)
    .select([...PERSON, "at", "cameAt"])
    .where(inPart("checkIns.membershipId", values.part))
    .orderBy("cameAt"),
);

const goingIn = prepared((db, values: Activity & { part: string }) =>
  saidGoing(db, values)
    .select(PERSON)
    .where(inPart("memberships.id", values.part)),
);

async function attendeesIn(db: Database, values: Activity & { part: string }) {
  const attendees = new Map<string, Omit<Attendee, "holder">>();
  for (const person of await goingIn(db, values)) {
    attendees.set(person.membershipId, {
      ...person,
      going: true,
      cameAt: null,
      checkIns: [],
    });
  }
  for (const { at, cameAt, ...person } of await checkInsIn(db, values)) {
    const known = attendees.get(person.membershipId);
    attendees.set(person.membershipId, {
      ...person,
      going: known?.going ?? false,
      cameAt: known?.cameAt ?? new Date(cameAt).toISOString(),
      checkIns: [...(known?.checkIns ?? []), new Date(at).toISOString()],
    });
  }
  return [...attendees.values()].map((attendee) => ({
    ...attendee,
    holder: holderOf(attendee.membershipId),
  }));
}

export function attendanceChanges(
  db: Database,
  { id, communityId }: Activity,
  versions: Record<string, string>,
): Promise<ChangedParts<Attendee>> {
  const activity = { id, communityId };
  const stamps = checkedIn(db, activity)
    .select([
      "checkIns.membershipId as id",
      sql<string>`"memberships"."updatedAt" || "checkIns"."at"`.as("stamp"),
    ])
    .unionAll(
      saidGoing(db, activity).select([
        "memberships.id",
        "memberships.updatedAt as stamp",
      ]),
    );
  const read = (part: string) => attendeesIn(db, { ...activity, part });
  return changesOf(db, { stamps, read }, versions);
}

/** Reads part by part, and lets other requests in between. */
export async function allAttendees(
  db: Database,
  { id, communityId }: Activity,
): Promise<Attendee[]> {
  const attendees: Attendee[] = [];
  for (const part of ALL_PARTS) {
    attendees.push(...(await attendeesIn(db, { id, communityId, part })));
    await nextTurn();
  }
  return attendees;
}
